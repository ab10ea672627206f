import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

export const Separator = (): ReactElement => {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.separator }} />;
};
