import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useDatabase } from '../context/DatabaseContext';
import { reconcileReminders } from '../services/reminderService';

/** Returns a function that starts a reconciliation and never throws. Runs are serialized. */
export function useReminderSync(): () => void {
  const { t } = useTranslation();
  const database = useDatabase();
  const { reminderScheduler } = useAdapters();
  return useMutation({
    scope: { id: 'reminders' },
    mutationFn: () =>
      reconcileReminders(database, reminderScheduler, name => ({
        title: t('reminder.title', { name }),
        body: t('reminder.body'),
        channelName: t('settings.reminders'),
      })),
  }).mutate;
}
