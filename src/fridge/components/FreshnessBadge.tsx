import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const WARNING_DAY_COUNT = 2;

export function FreshnessBadge({
  daysLeft,
}: {
  daysLeft: number | null;
}): ReactElement {
  const { t } = useTranslation();
  if (daysLeft === null) {
    return <Badge tone="neutral" label={t('freshness.none')} />;
  }
  if (daysLeft <= 0) {
    return (
      <Badge tone="danger" icon="alert-circle" label={t('freshness.past')} />
    );
  }
  const isNearEnd = daysLeft <= WARNING_DAY_COUNT;
  return (
    <Badge
      tone={isNearEnd ? 'warning' : 'success'}
      icon={isNearEnd ? 'time' : 'leaf'}
      label={t('freshness.daysLeft', { count: daysLeft })}
    />
  );
}
