import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldHint } from '../../components/FieldText';
import { Icon, RoundIcon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { SummaryLine } from '../../components/SummaryLine';
import { Touchable } from '../../components/Touchable';
import { formatWon, joinCaption } from '../../formatting';
import { colors, spacing } from '../../theme';
import { OUTSIDE_MEAL_KINDS } from '../../types/entities';
import type { RootNavigation } from '../../types/routes';
import type { MealGroup, MonthlySummary } from '../monthlySummary';
import type { Side } from '../sides';

interface Props {
  side: Side;
  summary: MonthlySummary;
}

export function SideCard({ side, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { count, total, average } = summary[side.group];

  const openMeals = (group: MealGroup): void =>
    navigation.navigate('MonthMeals', { month: summary.month, group });

  return (
    <Card testID={`${side.group}-card`}>
      <Touchable onPress={() => openMeals(side.group)} style={layout.row}>
        <RoundIcon name={side.icon} tone={side.color} />
        <SummaryLine
          title={t(`mealGroups.${side.group}`)}
          value={formatWon(t, total)}
          caption={t('units.meals', { count })}
        >
          {average !== null && (
            <FieldHint
              text={t('compare.perMeal', { amount: formatWon(t, average) })}
            />
          )}
        </SummaryLine>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
      {side.group === 'outside' && (
        <View style={styles.breakdown}>
          {OUTSIDE_MEAL_KINDS.map(kind => (
            <Touchable
              key={kind}
              onPress={() => openMeals(kind)}
              style={layout.row}
            >
              <View style={[layout.fill, layout.splitRow]}>
                <AppText variant="small">
                  {joinCaption(
                    t(`mealGroups.${kind}`),
                    t('units.meals', { count: summary[kind].count }),
                  )}
                </AppText>
                <AppText variant="smallStrong">
                  {formatWon(t, summary[kind].total)}
                </AppText>
              </View>
              <Icon name="chevron-forward" size={16} />
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  breakdown: {
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
