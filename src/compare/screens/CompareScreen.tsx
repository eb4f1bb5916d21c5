import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldHint } from '../../components/FieldText';
import { Icon, RoundIcon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SummaryLine } from '../../components/SummaryLine';
import { addMonths, getMonth } from '../../dates';
import { formatWon } from '../../formatting';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useToday } from '../../hooks/useToday';
import {
  getComparison,
  TREND_MONTH_COUNT,
  type Comparison,
} from '../../services/compareService';
import type { Month } from '../../types/entities';
import type { RootNavigation } from '../../types/routes';
import { MonthPicker } from '../components/MonthPicker';
import { SavingCard } from '../components/SavingCard';
import { SideCard } from '../components/SideCard';
import { TrendChart } from '../components/TrendChart';
import { SIDES } from '../sides';

interface ReportProps {
  comparison: Comparison;
  onSelectMonth(month: Month): void;
}

const ComparisonReport = memo(
  ({ comparison, onSelectMonth }: ReportProps): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation<RootNavigation>();
    const { month, unpricedMealCount } = comparison;
    return (
      <ScrollContent>
        <SavingCard summary={comparison} />
        {unpricedMealCount > 0 && (
          <Notice
            tone="warning"
            message={t('compare.unpriced', { count: unpricedMealCount })}
            onPress={() =>
              navigation.navigate('MonthMeals', { month, group: 'unpriced' })
            }
          />
        )}
        {SIDES.map(side => (
          <SideCard key={side.group} side={side} summary={comparison} />
        ))}
        <TrendChart
          trend={comparison.trend}
          selectedMonth={month}
          onSelect={onSelectMonth}
        />
        <Card
          testID="grocery-card"
          onPress={() => navigation.navigate('MonthPurchases', { month })}
        >
          <View style={layout.row}>
            <RoundIcon name="receipt" tone="neutral" />
            <SummaryLine
              title={t('compare.groceries')}
              caption={t('units.purchases', {
                count: comparison.purchaseCount,
              })}
              value={formatWon(t, comparison.groceryTotal)}
            />
            <Icon name="chevron-forward" size={16} />
          </View>
          <FieldHint text={t('compare.groceryNote')} />
        </Card>
        <Notice message={t('compare.estimateNote')} />
      </ScrollContent>
    );
  },
);

interface MonthSelection {
  month: Month;
  lastTrendMonth: Month;
}

/** Moves the trend only as far as it takes to include `month`, so that a tapped bar stays where it is. */
function selectMonth(month: Month, lastTrendMonth: Month): MonthSelection {
  const [, median] = [
    month,
    lastTrendMonth,
    addMonths(month, TREND_MONTH_COUNT - 1),
  ].sort();
  return { month, lastTrendMonth: median };
}

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  // Null follows the calendar.
  const [selection, setSelection] = useState<MonthSelection | null>(null);
  const { month, lastTrendMonth } =
    selection ?? selectMonth(currentMonth, currentMonth);
  const query = useDatabaseQuery(
    ['comparison', month, lastTrendMonth],
    database => getComparison(database, month, lastTrendMonth),
  );

  const handleSelectMonth = useLatestCallback((nextMonth: Month) =>
    setSelection(
      nextMonth === currentMonth
        ? null
        : selectMonth(nextMonth, lastTrendMonth),
    ),
  );

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Compare')}>
        <MonthPicker
          month={month}
          maximumMonth={currentMonth}
          onChange={handleSelectMonth}
        />
      </ScreenHeader>
      <QueryContent query={query}>
        {comparison => (
          <ComparisonReport
            comparison={comparison}
            onSelectMonth={handleSelectMonth}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
