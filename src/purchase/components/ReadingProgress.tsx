import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ReadProgress } from '../../services/receiptService';
import { colors } from '../../theme';

interface Props extends ReadProgress {
  onCancel(): void;
}

export function ReadingProgress({
  imageNumber,
  imageCount,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const message =
    imageCount === 1
      ? t('purchase.reading')
      : t('purchase.readingMany', { imageNumber, imageCount });
  return (
    <EmptyState icon="scan-outline" message={message}>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={colors.primary}
      />
      <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
    </EmptyState>
  );
}
