import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldLabel } from '../../components/FieldText';
import { layout } from '../../components/layout';
import { formatWon } from '../../formatting';
import { maxFontScales } from '../../theme';
import type { RootNavigation } from '../../types/routes';
import type { MonthlySummary } from '../monthlySummary';
import { AverageBars } from './AverageBars';

export function SavingCard({
  summary,
}: {
  summary: MonthlySummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { saving } = summary;

  if (saving === null) {
    const needsHomeMeal = summary.home.count === 0;
    return (
      <Card testID="saving-card">
        <EmptyState
          icon="stats-chart-outline"
          message={t('compare.needsBothSides')}
        >
          <Button
            label={t(needsHomeMeal ? 'meal.newHome' : 'meal.newOutside')}
            onPress={() =>
              navigation.navigate(
                needsHomeMeal ? 'HomeMeal' : 'OutsideMeal',
                {},
              )
            }
          />
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card testID="saving-card" style={layout.stack}>
      {saving < 0 ? (
        <AppText variant="title" color="accentDark">
          {t('compare.outsideCheaper', { amount: formatWon(t, -saving) })}
        </AppText>
      ) : (
        <View accessible>
          <FieldLabel text={t('compare.saving')} />
          <AppText
            variant="headline"
            color="primary"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {formatWon(t, saving)}
          </AppText>
        </View>
      )}
      <AverageBars summary={summary} />
    </Card>
  );
}
