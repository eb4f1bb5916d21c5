import { useState, type ReactElement } from 'react';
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
  const openSheet = (): void => setIsSheetVisible(true);
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Meals')} />
      <MealList filter={null}>
        <EmptyState icon="restaurant-outline" message={t('meal.empty')}>
          <Button label={t('meal.logFirst')} onPress={openSheet} />
        </EmptyState>
      </MealList>
      <FloatingButton label={t('meal.log')} onPress={openSheet} />
      <AddMealSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
