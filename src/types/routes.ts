import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { MealFilter } from '../services/mealQueries';
import type { Month } from './entities';

export type TabParamList = {
  Fridge: undefined;
  Meals: undefined;
  Compare: undefined;
  Cook: undefined;
  Settings: undefined;
};

/** The saved meal that a meal form edits or repeats. */
export interface MealSource {
  mode: 'edit' | 'repeat';
  mealId: string;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `nameForMeal` opens manual entry and returns the new ingredients to HomeMeal. */
  AddPurchase: { nameForMeal: string } | undefined;
  IngredientEdit: { ingredientId: string };
  HomeMeal: { source?: MealSource; addedIngredientIds?: string[] };
  OutsideMeal: { source?: MealSource };
  MealDetail: { mealId: string };
  MonthMeals: MealFilter;
  MonthPurchases: { month: Month };
  PurchaseDetail: { purchaseId: string };
  DishDetail: { recipeId: string };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
