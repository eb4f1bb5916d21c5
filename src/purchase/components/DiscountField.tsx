import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountInput } from '../../components/AmountInput';
import { AppText } from '../../components/AppText';
import { FieldLabel } from '../../components/FieldText';
import { layout } from '../../components/layout';
import { formatFieldError, formatWon } from '../../formatting';
import type { FieldError } from '../../validation/typedInput';

interface Props {
  value: string;
  netAmount: number;
  error: FieldError | undefined;
  onChange(text: string): void;
}

export function DiscountField({
  value,
  netAmount,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.splitRow}>
      <View style={layout.shrink}>
        <FieldLabel text={t('purchase.discount')} />
        <AppText variant="smallStrong" color="success">
          {t('purchase.netAmount', { amount: formatWon(t, netAmount) })}
        </AppText>
      </View>
      <AmountInput
        label={t('purchase.discount')}
        placeholder="0"
        isLabelHidden
        value={value}
        errorMessage={formatFieldError(t, error)}
        onChangeText={onChange}
      />
    </View>
  );
}
