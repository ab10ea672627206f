import type {
  NotificationGroupId,
  NotificationPermission,
  Notifications,
  PlannedNotification,
} from '@/lib/device/notifications';
import { selectSchedulable } from '@/lib/reminders/selectSchedulable';

export interface FakeNotifications extends Notifications {
  /** A prompt turns `undetermined` into `granted` and leaves the other values. */
  permission: NotificationPermission;
  pending: Record<NotificationGroupId, PlannedNotification[]>;
  emitTap(path: string): void;
}

export const createFakeNotifications = (): FakeNotifications => {
  const tapListeners = new Set<(path: string) => void>();
  const fake: FakeNotifications = {
    permission: 'undetermined',
    pending: { prayer: [], dua: [] },
    emitTap: (path) => tapListeners.forEach((listener) => listener(path)),
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    replaceGroup: async ({ id }, planned) => {
      fake.pending[id] =
        fake.permission === 'granted' ? selectSchedulable(id, planned, Date.now()) : [];
    },
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return fake;
};
