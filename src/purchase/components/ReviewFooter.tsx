import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../components/ActionFooter';
import { Notice } from '../../components/Notice';
import { formatWon } from '../../formatting';
import {
  calculateDraftTotal,
  calculateTotalDifference,
} from '../purchaseDraft';
import { isSavedRow } from '../reviewRow';
import type { PurchaseForm } from '../usePurchaseForm';

function TotalCheck({
  total,
  printedTotal,
}: {
  total: number;
  printedTotal: number | null;
}): ReactElement {
  const { t } = useTranslation();
  if (printedTotal === null) {
    return <Notice message={t('totalCheck.unread')} />;
  }
  const difference = calculateTotalDifference(total, printedTotal);
  const amounts = {
    total: formatWon(t, printedTotal),
    difference: formatWon(t, Math.abs(difference)),
  };
  return difference === 0 ? (
    <Notice tone="success" message={t('totalCheck.match', amounts)} />
  ) : (
    <Notice
      tone="warning"
      message={t(
        difference > 0 ? 'totalCheck.over' : 'totalCheck.under',
        amounts,
      )}
    />
  );
}

type Props = PropsWithChildren<{
  form: PurchaseForm;
  errorMessage: string | null;
}>;

export function ReviewFooter({
  form,
  errorMessage,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { draft } = form;
  const total = calculateDraftTotal(draft);
  const label = t('units.items', {
    count: draft.rows.filter(isSavedRow).length,
  });
  return (
    <ActionFooter
      total={{ label, amount: total }}
      errorMessage={form.error ? t(form.error) : errorMessage}
      onAction={form.submitForm}
    >
      {children}
      {draft.receipt && (
        <TotalCheck total={total} printedTotal={draft.receipt.paidTotal} />
      )}
    </ActionFooter>
  );
}
