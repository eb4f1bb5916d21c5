import { useAppState } from '@react-native-community/hooks';
import { getToday } from '../dates';
import type { PlainDate } from '../types/entities';

/** Renders again when the app returns to the foreground, possibly on a later day. */
export function useToday(): PlainDate {
  useAppState();
  return getToday();
}
