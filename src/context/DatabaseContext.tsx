import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { LoadingIndicator } from '../components/QueryContent';
import {
  migrateDatabase,
  NewerDatabaseError,
} from '../database/migrateDatabase';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { deleteTemporaryFiles } from '../services/backupService';
import type { Adapters, Database } from '../types/adapters';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

const DatabaseContext = createContext<Database | null>(null);

async function prepareStorage(adapters: Adapters): Promise<Database> {
  const [database] = await Promise.all([
    adapters.openDatabase(),
    deleteTemporaryFiles(adapters),
  ]);
  await migrateDatabase(database);
  return database;
}

export function DatabaseProvider({
  children,
}: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const {
    data: database,
    error,
    refetch,
  } = useQuery({
    queryKey: ['database'],
    queryFn: () => prepareStorage(adapters),
    // A static query is exempt from the invalidation that follows each write.
    staleTime: 'static',
  });
  if (error) {
    return (
      <RecoveryScreen
        cause={
          error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed'
        }
        onRetry={refetch}
      />
    );
  }
  return database ? (
    <DatabaseContext value={database}>{children}</DatabaseContext>
  ) : (
    <LoadingIndicator />
  );
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
