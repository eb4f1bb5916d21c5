import { useAppState } from '@react-native-community/hooks';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FieldErrorText } from '../../components/FieldText';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { SystemSettingsButton } from '../../components/SystemSettingsButton';
import { useAdapters } from '../../context/AdaptersContext';
import { useSettings } from '../../context/SettingsContext';
import { useWrite } from '../../hooks/useWrite';
import { updateSettings } from '../../services/settingsService';

export function ReminderCard(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const { remindersOn } = useSettings();
  const { runWrite, errorMessage } = useWrite();
  const [wasRefused, setWasRefused] = useState(false);
  // The native switch reverts unless `value` follows the tap in the same render.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  if (pendingValue === remindersOn) {
    setPendingValue(null);
  }
  // Access can also be missing while the toggle is on: it was revoked, or a backup switched it on.
  const { data: isGranted } = useQuery({
    queryKey: [
      'notificationPermission',
      useAppState(),
      wasRefused,
      remindersOn,
    ],
    queryFn: () => permissions.checkNotifications(),
  });

  const handleChange = async (isOn: boolean): Promise<void> => {
    setPendingValue(isOn);
    const isRefused =
      isOn && !(await permissions.requestNotifications().catch(() => false));
    setWasRefused(isRefused);
    const isSaved =
      !isRefused &&
      (await runWrite(database =>
        updateSettings(database, { remindersOn: isOn }),
      ));
    if (!isSaved) {
      setPendingValue(null);
    }
  };

  return (
    <Card>
      <SwitchRow
        label={t('settings.reminders')}
        hint={t('settings.remindersHint')}
        value={pendingValue ?? remindersOn}
        onChange={handleChange}
      />
      {isGranted === false && (wasRefused || remindersOn) && (
        <>
          <Notice tone="warning" message={t('settings.notificationsDenied')} />
          <SystemSettingsButton />
        </>
      )}
      <FieldErrorText text={errorMessage} />
    </Card>
  );
}
