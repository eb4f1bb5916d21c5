import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export function BowlInput(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      unit={t('units.bowlUnit')}
      {...props}
    />
  );
}
