import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { SummaryLine } from '../../components/SummaryLine';
import { formatDate, formatWon, type DateStyle } from '../../formatting';
import type { MealSummary } from '../../services/mealQueries';
import { MealKindBadge } from './MealKindBadge';

interface Props {
  meal: MealSummary;
  dateStyle: DateStyle;
}

export const MealSummaryLine = memo(
  ({ meal, dateStyle }: Props): ReactElement => {
    const { t } = useTranslation();
    return (
      <SummaryLine
        title={
          meal.title ?? meal.ingredientNames ?? t(`untitledMeals.${meal.kind}`)
        }
        titleLineCount={meal.title ? undefined : 2}
        value={formatWon(t, meal.total)}
      >
        <View style={layout.wrapRow}>
          <MealKindBadge kind={meal.kind} />
          <AppText variant="caption" color="textSecondary">
            {formatDate(t, meal.eatenAt, dateStyle)}
          </AppText>
        </View>
      </SummaryLine>
    );
  },
);
