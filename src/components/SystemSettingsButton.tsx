import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { Button } from './Button';
import { FieldErrorText } from './FieldText';

/** Opens the phone's settings, where a refused permission can be granted. */
export function SystemSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const { mutate, isError } = useMutation({
    mutationFn: () => permissions.openSettings(),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('common.openSettings')}
        onPress={mutate}
      />
      {isError && <FieldErrorText text={t('errors.settingsFailed')} />}
    </>
  );
}
