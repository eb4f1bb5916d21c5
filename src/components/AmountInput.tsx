import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../formatting';
import {
  isBlank,
  parseAmountText,
  validateAmountText,
} from '../validation/typedInput';
import { TextField, type TextFieldProps } from './TextField';

/** A won amount. On blur it shows how the text was understood. */
export function AmountInput(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText } = props;

  const handleBlur = (): void => {
    const formattedValue = formatNumber(parseAmountText(value));
    if (
      !isBlank(value) &&
      !validateAmountText(value) &&
      formattedValue !== value
    ) {
      onChangeText(formattedValue);
    }
  };

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      unit={t('units.wonUnit')}
      onBlur={handleBlur}
      {...props}
    />
  );
}
