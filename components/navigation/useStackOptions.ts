import type { ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** Screens draw their own header, on the page's background. */
export const useStackOptions = (): { headerShown: false; contentStyle: ViewStyle } => ({
  headerShown: false,
  contentStyle: { backgroundColor: useTheme().colors.background },
});
