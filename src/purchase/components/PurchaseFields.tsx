import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { getMonth } from '../../dates';
import { formatDate, formatFieldError } from '../../formatting';
import { useToday } from '../../hooks/useToday';
import type { PlainDate } from '../../types/entities';
import { validateOptionalNameText } from '../../validation/typedInput';
import type { PurchaseDraft } from '../purchaseDraft';

interface Props {
  store: string;
  purchasedAt: PlainDate;
  onChange(changes: Partial<PurchaseDraft>): void;
}

export const PurchaseFields = memo(
  ({ store, purchasedAt, onChange }: Props): ReactElement => {
    const { t } = useTranslation();
    const isEarlierMonth = getMonth(purchasedAt) < getMonth(useToday());
    return (
      <Card style={[layout.stack, layout.listItem]}>
        <TextField
          label={t('purchase.store')}
          placeholder={t('common.optional')}
          isWrapping
          value={store}
          errorMessage={formatFieldError(t, validateOptionalNameText(store))}
          onChangeText={text => onChange({ store: text })}
        />
        <DateField
          label={t('purchase.date')}
          mode="date"
          value={purchasedAt}
          onChange={date => onChange({ purchasedAt: date })}
        />
        {isEarlierMonth && (
          <Notice
            tone="warning"
            message={t('purchase.earlierMonth', {
              month: formatDate(t, purchasedAt, 'month'),
            })}
          />
        )}
      </Card>
    );
  },
);
