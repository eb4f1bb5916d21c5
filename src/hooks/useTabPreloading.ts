import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabParamList } from '../types/routes';

const PRELOADED_TABS = ['Meals', 'Compare', 'Cook', 'Settings'] as const;
const PRELOAD_INTERVAL_MS = 100;

/** Mounts the other tabs one at a time, so that a first visit only has to show them. */
export function useTabPreloading(isEnabled: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [tabIndex, setTabIndex] = useState(0);
  useEffect(() => {
    if (!isEnabled || tabIndex === PRELOADED_TABS.length) {
      return;
    }
    const timer = setTimeout(() => {
      navigation.preload(PRELOADED_TABS[tabIndex]);
      setTabIndex(tabIndex + 1);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, navigation, tabIndex]);
}
