import { PERMISSION_STORAGE_KEY } from '@/dev/standIns/notifications';
import type { SystemSettings } from '@/lib/device/systemSettings';

/** A browser dialog replaces each settings page. Closing it counts as returning to the app. */
export const createSystemSettingsStandIn = (): SystemSettings => ({
  hasExactAlarmSetting: localStorage.getItem('previewExactAlarmSetting') === 'true',
  openAppSettings: async () => {
    const isGranted = window.confirm('System settings stand-in: allow notifications?');
    localStorage.setItem(PERMISSION_STORAGE_KEY, isGranted ? 'granted' : 'denied');
    document.dispatchEvent(new Event('visibilitychange'));
  },
  openExactAlarmSettings: async () => {
    window.alert('System settings stand-in: "Alarms & reminders" opens here.');
    document.dispatchEvent(new Event('visibilitychange'));
  },
});
