import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AddMealSheet } from '../components/AddMealSheet';
import { MealList } from '../components/MealList';

export function MealsScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = useCallback(() => setIsSheetVisible(true), []);
  // Opening and closing the sheet does not render the list again.
  const mealList = useMemo(
    () => (
      <MealList filter={null}>
        <EmptyState icon="restaurant-outline" message={t('meal.empty')}>
          <Button label={t('meal.logFirst')} onPress={openSheet} />
        </EmptyState>
      </MealList>
    ),
    [t, openSheet],
  );
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Meals')} />
      {mealList}
      <FloatingButton label={t('meal.log')} onPress={openSheet} />
      <AddMealSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
