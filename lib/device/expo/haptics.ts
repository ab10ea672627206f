import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '@/lib/device/haptics';

export const createHaptics = (): Haptics => ({
  playCount: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
});
