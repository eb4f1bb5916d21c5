import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../context/DatabaseContext';
import { formatShortage } from '../formatting';
import { ShareExceededError } from '../services/mealService';
import type { Database } from '../types/adapters';
import { useReminderSync } from './useReminderSync';

export type Write<Result> = (database: Database) => Promise<Result>;

interface Writer {
  /** Resolves to false when `write` fails; `errorMessage` then gives the cause. */
  runWrite<Result>(
    write: Write<Result>,
    onSuccess?: (result: Result) => void,
  ): Promise<boolean>;
  errorMessage: string | null;
}

/** Runs a service write, then refreshes every mounted query and the reminders. */
export function useWrite(): Writer {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const syncReminders = useReminderSync();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runWrite: Writer['runWrite'] = async (write, onSuccess) => {
    setErrorMessage(null);
    let result;
    try {
      result = await write(database);
    } catch (error) {
      setErrorMessage(
        error instanceof ShareExceededError
          ? formatShortage(t, error.isRice, error.availableShare)
          : t('errors.saveFailed'),
      );
      return false;
    }
    onSuccess?.(result);
    queryClient.invalidateQueries();
    syncReminders();
    return true;
  };

  return { runWrite, errorMessage };
}
