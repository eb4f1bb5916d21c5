import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import type { ReadProgress } from '../../services/receiptService';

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
      <Spinner />
      <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
    </EmptyState>
  );
}
