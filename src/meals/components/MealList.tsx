import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { QueryContent } from '../../components/QueryContent';
import { SectionHeading } from '../../components/SectionHeading';
import { addDays, getPlainDate } from '../../dates';
import { formatDate, joinCaption } from '../../formatting';
import { loadNextPage, usePagedQuery } from '../../hooks/useDatabaseQuery';
import { useToday } from '../../hooks/useToday';
import {
  listMeals,
  type MealFilter,
  type MealSummary,
} from '../../services/mealQueries';
import type { PlainDate } from '../../types/entities';
import type { RootNavigation } from '../../types/routes';
import { MealSummaryLine } from './MealSummaryLine';

function DayHeading({ date }: { date: PlainDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <SectionHeading
      text={joinCaption(
        date === today && t('common.today'),
        date === addDays(today, -1) && t('common.yesterday'),
        formatDate(t, date, 'date'),
      )}
    />
  );
}

// The meal's fields are separate props, so a reloaded but equal meal does not render again.
const MealListItem = memo(
  ({
    isFirstOfDay,
    ...meal
  }: MealSummary & { isFirstOfDay: boolean }): ReactElement => {
    const navigation = useNavigation<RootNavigation>();
    return (
      <>
        {isFirstOfDay && <DayHeading date={getPlainDate(meal.eatenAt)} />}
        <Card
          testID="meal-card"
          style={[layout.row, layout.listItem]}
          onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
        >
          <MealSummaryLine meal={meal} dateStyle="time" />
        </Card>
      </>
    );
  },
);

/** Meals grouped by day, newest first. `children` is the empty state. */
export function MealList({
  filter,
  children,
}: {
  filter: MealFilter | null;
  children: ReactElement;
}): ReactElement {
  const query = usePagedQuery(['meals', filter], (database, offset) =>
    listMeals(database, filter, offset),
  );
  return (
    <QueryContent query={query}>
      {meals => (
        <FlatList
          data={meals}
          renderItem={({ item, index }) => (
            <MealListItem
              {...item}
              isFirstOfDay={
                index === 0 ||
                getPlainDate(meals[index - 1].eatenAt) !==
                  getPlainDate(item.eatenAt)
              }
            />
          )}
          ListEmptyComponent={children}
          onEndReached={() => loadNextPage(query)}
          initialNumToRender={8}
          windowSize={5}
          contentContainerStyle={[
            layout.list,
            layout.sectionedList,
            layout.aboveFloatingButton,
          ]}
        />
      )}
    </QueryContent>
  );
}
