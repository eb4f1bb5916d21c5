import type { Meal } from '../types/entities';
import type { MealSource, RootNavigation } from '../types/routes';

export function openMealForm(
  navigation: Pick<RootNavigation, 'navigate'>,
  meal: Meal,
  mode: MealSource['mode'],
): void {
  const params = { source: { mode, mealId: meal.id } };
  if (meal.kind === 'home') {
    navigation.navigate('HomeMeal', params);
  } else {
    navigation.navigate('OutsideMeal', params);
  }
}

/** An edit returns to the meal. A new meal returns to the tab, not to the meal that it repeats. */
export function closeMealForm(
  navigation: Pick<RootNavigation, 'goBack' | 'popToTop'>,
  isEditing: boolean,
): void {
  if (isEditing) {
    navigation.goBack();
  } else {
    navigation.popToTop();
  }
}
