import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompareScreen } from '../compare/screens/CompareScreen';
import { Icon } from '../components/Icon';
import { CookScreen } from '../cook/screens/CookScreen';
import { FridgeScreen } from '../fridge/screens/FridgeScreen';
import { MealsScreen } from '../meals/screens/MealsScreen';
import { SettingsScreen } from '../settings/screens/SettingsScreen';
import { colors, typography } from '../theme';
import type { TabParamList } from '../types/routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Fridge: 'basket',
  Meals: 'restaurant',
  Compare: 'stats-chart',
  Cook: 'flame',
  Settings: 'settings',
} as const;

const BOUNCE_ANIMATION = {
  0: { transform: [{ scale: 0.8 }] },
  0.6: { transform: [{ scale: 1.15 }] },
  1: { transform: [{ scale: 1 }] },
};

/** The tab bar mounts both variants of an icon; `isSelected` tells which one is visible. */
function createIconRenderer(
  tab: keyof TabParamList,
  isSelected: boolean,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ focused }) =>
    focused && isSelected ? (
      <AnimatableView
        animation={BOUNCE_ANIMATION}
        duration={240}
        useNativeDriver
      >
        <Icon name={TAB_ICONS[tab]} size={24} color="primary" />
      </AnimatableView>
    ) : (
      <Icon name={`${TAB_ICONS[tab]}-outline`} size={24} />
    );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route, navigation }) => {
        const { routes, index } = navigation.getState();
        return {
          headerShown: false,
          title: t(`tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`tabs.${route.name}`),
          tabBarIcon: createIconRenderer(
            route.name,
            routes[index].key === route.key,
          ),
          tabBarActiveTintColor: colors.primaryDark,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        };
      }}
    >
      <Tab.Screen name="Fridge" component={FridgeScreen} />
      <Tab.Screen name="Meals" component={MealsScreen} />
      <Tab.Screen name="Compare" component={CompareScreen} />
      <Tab.Screen name="Cook" component={CookScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The font file carries the weight; another one would be synthesized on top.
  label: { ...typography.captionStrong, fontWeight: 'normal' },
});
