import type { SystemSettings } from '@/lib/device/systemSettings';

export interface FakeSystemSettings extends SystemSettings {
  openedPages: ('app' | 'exactAlarm')[];
}

export const createFakeSystemSettings = (): FakeSystemSettings => {
  const openedPages: FakeSystemSettings['openedPages'] = [];
  return {
    openedPages,
    hasExactAlarmSetting: false,
    openAppSettings: async () => {
      openedPages.push('app');
    },
    openExactAlarmSettings: async () => {
      openedPages.push('exactAlarm');
    },
  };
};
