import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';

/**
 * Returns a function that shows a tab's first screen. `router.navigate` would push a second copy
 * of that screen onto whatever the tab has open.
 */
export const useOpenTab = (tab: 'adhan' | 'rooms' | 'reflect'): (() => void) => {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return () => navigation.navigate(`(${tab})`, { screen: `${tab}/index`, pop: true });
};
