import { useAppState } from '@react-native-community/hooks';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { DishDetailScreen } from '../cook/screens/DishDetailScreen';
import { IngredientEditScreen } from '../fridge/screens/IngredientEditScreen';
import { useReminderSync } from '../hooks/useReminderSync';
import { HomeMealScreen } from '../meals/screens/HomeMealScreen';
import { MealDetailScreen } from '../meals/screens/MealDetailScreen';
import { MonthMealsScreen } from '../meals/screens/MonthMealsScreen';
import { OutsideMealScreen } from '../meals/screens/OutsideMealScreen';
import { AddPurchaseScreen } from '../purchase/screens/AddPurchaseScreen';
import { MonthPurchasesScreen } from '../purchase/screens/MonthPurchasesScreen';
import { PurchaseDetailScreen } from '../purchase/screens/PurchaseDetailScreen';
import { colors } from '../theme';
import type { RootStackParamList } from '../types/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    border: colors.border,
  },
};

export function RootNavigator(): ReactElement {
  const syncReminders = useReminderSync();
  const appState = useAppState();
  // Runs at startup, and again after the time zone may have changed.
  useEffect(() => syncReminders(), [appState, syncReminders]);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddPurchase" component={AddPurchaseScreen} />
        <Stack.Screen name="IngredientEdit" component={IngredientEditScreen} />
        <Stack.Screen name="HomeMeal" component={HomeMealScreen} />
        <Stack.Screen name="OutsideMeal" component={OutsideMealScreen} />
        <Stack.Screen name="MealDetail" component={MealDetailScreen} />
        <Stack.Screen name="MonthMeals" component={MonthMealsScreen} />
        <Stack.Screen name="MonthPurchases" component={MonthPurchasesScreen} />
        <Stack.Screen name="PurchaseDetail" component={PurchaseDetailScreen} />
        <Stack.Screen name="DishDetail" component={DishDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
