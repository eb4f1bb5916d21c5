import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BowlInput } from '../../components/BowlInput';
import { Button } from '../../components/Button';
import { FieldLabel } from '../../components/FieldText';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { formatFieldError, formatShare, formatWon } from '../../formatting';
import { calculateLineCost } from '../../meals/mealCost';
import {
  parseBowlText,
  validateBowlText,
  type FieldError,
} from '../../validation/typedInput';
import type { RiceState } from '../reviewRow';

interface Props extends RiceState {
  price: number;
  error: FieldError | undefined;
  onChange(bowlText: string): void;
}

export function RiceField({
  bowlText,
  isFallback,
  suggestedBowlCount,
  price,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const bowlsPerUnit = parseBowlText(bowlText);
  return (
    <>
      <View style={layout.splitRow}>
        <View style={layout.shrink}>
          <FieldLabel text={t('rice.bowlsPerUnit')} />
          {price > 0 && !validateBowlText(bowlText) && (
            <AppText variant="smallStrong" color="primaryDark">
              {t('rice.bowlPrice', {
                amount: formatWon(
                  t,
                  calculateLineCost({ price, bowlsPerUnit }, 1),
                ),
              })}
            </AppText>
          )}
        </View>
        <BowlInput
          label={t('rice.bowlsPerUnit')}
          isLabelHidden
          value={bowlText}
          errorMessage={formatFieldError(t, error)}
          onChangeText={onChange}
        />
      </View>
      {isFallback && <Notice tone="warning" message={t('rice.fallback')} />}
      {suggestedBowlCount !== null && suggestedBowlCount !== bowlsPerUnit && (
        <Button
          variant="secondary"
          label={t('rice.suggestion', {
            share: formatShare(t, true, suggestedBowlCount),
          })}
          onPress={() => onChange(String(suggestedBowlCount))}
        />
      )}
    </>
  );
}
