import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '@/lib/device/systemSettings';

const ANDROID_12_API_LEVEL = 31;

export const createSystemSettings = (): SystemSettings => ({
  hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
  openAppSettings: openSettings,
  openExactAlarmSettings: async () => {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  },
});
