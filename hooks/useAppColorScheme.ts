import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { useProfileStore } from '@/stores/profileStore';

/** The scheme chosen in Settings, or the device's. */
export const useAppColorScheme = (): ColorScheme => {
  const appearance = useProfileStore((profile) => profile.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? deviceScheme : appearance;
};
