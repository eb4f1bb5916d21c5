import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BowlInput } from '../../components/BowlInput';
import { Card } from '../../components/Card';
import { FieldHint, FieldLabel } from '../../components/FieldText';
import { layout } from '../../components/layout';
import { PercentControl } from '../../components/PercentControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings } from '../../context/SettingsContext';
import { formatShare } from '../../formatting';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import { estimateBowlCount } from '../../purchase/riceDetection';
import type { IngredientDetail } from '../../services/ingredientQueries';
import {
  toIngredientPayload,
  type IngredientFormValues,
} from '../ingredientForm';
import { convertRemainingShare, sumLineShares } from '../ingredientShares';
import { validateBowlText } from '../../validation/typedInput';

interface Props extends IngredientDetail {
  form: ValidatedForm<IngredientFormValues>;
}

export function QuantityFields({
  form,
  ingredient,
  mealLines,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { riceBowlsPerKg } = useSettings();
  const { values } = form;
  const payload = toIngredientPayload(values);
  const derivedShare = convertRemainingShare(ingredient, payload.bowlsPerUnit);
  const derivedText = validateBowlText(values.bowlsPerUnitText)
    ? ''
    : String(derivedShare);
  const isUsed = mealLines.length > 0;

  const handleRiceChange = (isRice: boolean): void =>
    form.updateValues({
      isRice,
      remainingText: null,
      bowlsPerUnitText: String(
        ingredient.bowlsPerUnit ??
          (isRice
            ? estimateBowlCount(values.name, 1, riceBowlsPerKg).bowlCount
            : ''),
      ),
    });

  return (
    <Card style={layout.stack}>
      <SwitchRow
        label={t('rice.toggle')}
        hint={
          isUsed
            ? t('rice.locked', { count: mealLines.length })
            : t('rice.toggleHint')
        }
        value={values.isRice}
        isDisabled={isUsed}
        onChange={handleRiceChange}
      />
      {values.isRice ? (
        <>
          <BowlInput
            label={t('rice.bowlsPerUnit')}
            {...form.bindTextField('bowlsPerUnitText')}
          />
          <BowlInput
            label={t('rice.remainingBowls')}
            {...form.bindTextField('remainingText')}
            value={values.remainingText ?? derivedText}
          />
          {isUsed && (
            <FieldHint
              text={t('rice.eaten', {
                share: formatShare(t, true, sumLineShares(mealLines)),
              })}
            />
          )}
        </>
      ) : (
        <PercentControl
          label={t('ingredient.remaining')}
          value={payload.remainingShare ?? derivedShare}
          minimum={0}
          onChange={pct => form.updateValues({ remainingText: String(pct) })}
        >
          <FieldLabel text={t('ingredient.remaining')} />
        </PercentControl>
      )}
    </Card>
  );
}
