import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { BottomInset, Screen, ScrollContent } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

interface Props {
  cause: 'openFailed' | 'newerDatabase' | 'renderFailed';
  onRetry(): void;
}

export function RecoveryScreen({ cause, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <ScrollContent>
        <EmptyState icon="construct-outline" message={t(`recovery.${cause}`)}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
      <BottomInset />
    </Screen>
  );
}
