import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { formatDate, formatWon, joinCaption } from '../../formatting';
import { colors, maxFontScales, radii, spacing } from '../../theme';
import type { Month } from '../../types/entities';
import { getChartMaximum, type MonthlySummary } from '../monthlySummary';
import { SIDES } from '../sides';

interface Props {
  trend: MonthlySummary[];
  selectedMonth: Month;
  onSelect(month: Month): void;
}

const CHART_HEIGHT = 104;

export function TrendChart({
  trend,
  selectedMonth,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const chartMaximum = getChartMaximum(trend);

  const describeMonth = (summary: MonthlySummary): string =>
    joinCaption(
      formatDate(t, summary.month, 'month'),
      ...SIDES.map(({ group }) => {
        const { average } = summary[group];
        return `${t(`compare.averageOf.${group}`)} ${average === null ? t('compare.noMeals') : formatWon(t, average)}`;
      }),
    );

  return (
    <Card testID="trend-chart">
      <AppText role="heading" variant="bodyStrong">
        {t('compare.trend')}
      </AppText>
      <View style={layout.wrapRow}>
        {SIDES.map(({ group }) => (
          <View key={group} style={styles.legendItem}>
            <View style={[styles.swatch, styles[group]]} />
            <AppText variant="caption" color="textSecondary">
              {t(`mealGroups.${group}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View role="radiogroup" style={styles.columns}>
        {trend.map(summary => {
          const isSelected = summary.month === selectedMonth;
          return (
            <Touchable
              key={summary.month}
              role="radio"
              aria-checked={isSelected}
              aria-label={describeMonth(summary)}
              onPress={() => onSelect(summary.month)}
              style={[styles.column, isSelected && styles.selectedColumn]}
            >
              <View style={styles.bars}>
                {SIDES.map(({ group }) => {
                  const { average } = summary[group];
                  const height = ((average ?? 0) / chartMaximum) * CHART_HEIGHT;
                  return (
                    <View
                      key={group}
                      style={[
                        styles.bar,
                        average !== null && styles[group],
                        { height },
                      ]}
                    />
                  );
                })}
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={maxFontScales.compact}
                isCentered
              >
                {formatDate(t, summary.month, 'shortMonth')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.sm,
  },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  columns: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  column: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  selectedColumn: { backgroundColor: colors.neutralTint },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    height: CHART_HEIGHT,
  },
  bar: {
    width: 14,
    minHeight: 2,
    borderRadius: 4,
    backgroundColor: colors.border,
  },
  // Solid against outlined, so that the sides differ without colour.
  home: { backgroundColor: colors.primary },
  outside: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
});
