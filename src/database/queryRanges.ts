import { addMonths } from '../dates';
import type { Month } from '../types/entities';

export const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/**
 * Returns the parameters of `column >= ? AND column < ?`. Comparing the stored
 * text keeps a record in its local month; `strftime` would convert it to UTC.
 */
export function getMonthRange(
  firstMonth: Month,
  lastMonth: Month = firstMonth,
): [Month, Month] {
  return [firstMonth, addMonths(lastMonth, 1)];
}
