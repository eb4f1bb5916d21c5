import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { formatDate, joinCaption } from '../../formatting';
import type { RootScreenProps } from '../../types/routes';
import { MealList } from '../components/MealList';

export function MonthMealsScreen({
  navigation,
  route,
}: RootScreenProps<'MonthMeals'>): ReactElement {
  const { t } = useTranslation();
  const { month, group } = route.params;
  return (
    <StackScreen
      title={joinCaption(
        t(`mealGroups.${group}`),
        formatDate(t, month, 'shortMonth'),
      )}
    >
      <MealList filter={{ month, group }}>
        <EmptyState icon="restaurant-outline" message={t('meal.emptyMonth')}>
          <Button
            label={t('compare.backToCompare')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </MealList>
    </StackScreen>
  );
}
