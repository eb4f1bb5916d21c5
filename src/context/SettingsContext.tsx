import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { QueryContent } from '../components/QueryContent';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { getSettings } from '../services/settingsService';
import type { Settings } from '../types/entities';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({
  children,
}: PropsWithChildren): ReactElement {
  const query = useDatabaseQuery(['settings'], getSettings);
  return (
    <QueryContent query={query}>
      {settings => (
        <SettingsContext value={settings}>{children}</SettingsContext>
      )}
    </QueryContent>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
