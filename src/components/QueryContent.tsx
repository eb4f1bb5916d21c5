import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { layout } from './layout';

interface Props<Data> {
  /** `data` is undefined until it loads, and null for a record that was deleted. */
  query: {
    data: Data | null | undefined;
    isError: boolean;
    refetch(): unknown;
  };
  children(data: Data): ReactNode;
}

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={layout.fill}
    />
  );
}

/** Renders the loading, error and missing states of a query, or `children`. */
export function QueryContent<Data>({
  query,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState icon="alert-circle-outline" message={t('errors.loadFailed')}>
        <Button label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.data === null) {
    return (
      <EmptyState icon="trash-outline" message={t('errors.recordDeleted')} />
    );
  }
  return query.data === undefined ? <LoadingIndicator /> : children(query.data);
}
