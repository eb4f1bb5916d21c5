import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { layout } from './layout';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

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
  return <Spinner style={layout.fill} />;
}

/** Renders the loading, error and missing states of a query, or `children`. */
export function QueryContent<Data>({
  query,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError && query.data === undefined) {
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
  if (query.data === undefined) {
    return <LoadingIndicator />;
  }
  // A failed refetch keeps its data, so that an open form stays mounted.
  return (
    <>
      {query.isError && (
        <Notice
          tone="warning"
          message={t('errors.refreshFailed')}
          actionIcon="refresh"
          onPress={() => query.refetch()}
        />
      )}
      {children(query.data)}
    </>
  );
}
