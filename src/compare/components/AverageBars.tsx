import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { formatWon } from '../../formatting';
import type { RootNavigation } from '../../types/routes';
import { getChartMaximum, type MonthlySummary } from '../monthlySummary';
import { SIDES } from '../sides';

export function AverageBars({
  summary,
}: {
  summary: MonthlySummary;
}): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const chartMaximum = getChartMaximum([summary]);
  return SIDES.map(({ group, color }) => {
    const average = summary[group].average ?? 0;
    return (
      <Touchable
        key={group}
        onPress={() =>
          navigation.navigate('MonthMeals', { month: summary.month, group })
        }
        style={layout.tightStack}
      >
        <View style={layout.splitRow}>
          <AppText variant="small">{t(`compare.averageOf.${group}`)}</AppText>
          <AppText variant="bodyStrong">{formatWon(t, average)}</AppText>
        </View>
        <ProgressBar ratio={average / chartMaximum} color={color} height={14} />
      </Touchable>
    );
  });
}
