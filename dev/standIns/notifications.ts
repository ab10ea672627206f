import type { NotificationPermission, Notifications } from '@/lib/device/notifications';
import { selectSchedulable } from '@/lib/reminders/selectSchedulable';

/**
 * Driven from the browser console or an end-to-end test:
 * - `localStorage.previewNotificationPermission = 'denied'` (or 'granted') sets the permission;
 * - `localStorage['previewNotifications.prayer']` (or `.dua`) holds the pending ones as JSON;
 * - `dispatchEvent(new CustomEvent('previewNotificationTap', { detail: '/adhan' }))` is a tap.
 */
export const PERMISSION_STORAGE_KEY = 'previewNotificationPermission';
const TAP_EVENT = 'previewNotificationTap';

const readPermission = (): NotificationPermission => {
  const stored = localStorage.getItem(PERMISSION_STORAGE_KEY);
  return stored === 'granted' || stored === 'denied' ? stored : 'undetermined';
};

export const createNotificationsStandIn = (): Notifications => ({
  getPermission: async () => readPermission(),
  requestPermission: async () => {
    if (readPermission() === 'undetermined') {
      localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
    }
    return readPermission();
  },
  replaceGroup: async ({ id }, planned) => {
    const pending =
      readPermission() === 'granted' ? selectSchedulable(id, planned, Date.now()) : [];
    localStorage.setItem(`previewNotifications.${id}`, JSON.stringify(pending));
  },
  subscribeToTaps: (listener) => {
    const reportTap = (event: Event): void => listener((event as CustomEvent<string>).detail);
    window.addEventListener(TAP_EVENT, reportTap);
    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },
});
