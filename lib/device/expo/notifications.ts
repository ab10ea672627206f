import * as ExpoNotifications from 'expo-notifications';

import type {
  NotificationGroup,
  NotificationPermission,
  Notifications,
  PlannedNotification,
} from '@/lib/device/notifications';
import { selectSchedulable } from '@/lib/reminders/selectSchedulable';

const toPermission = ({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

const getPermission = async (): Promise<NotificationPermission> =>
  toPermission(await ExpoNotifications.getPermissionsAsync());

/** Does nothing on iOS. */
const createChannel = async ({ id, name }: NotificationGroup): Promise<void> => {
  await ExpoNotifications.setNotificationChannelAsync(id, {
    name,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
};

const writeGroup = async (
  group: NotificationGroup,
  planned: readonly PlannedNotification[],
): Promise<void> => {
  const prefix = `${group.id}:`;
  const isGranted = (await getPermission()) === 'granted';
  const selected = isGranted ? selectSchedulable(group.id, planned, Date.now()) : [];
  const selectedIdentifiers = new Set(selected.map(({ key }) => prefix + key));

  // Only stale requests are cancelled, so a process killed midway leaves the others in place.
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix) && !selectedIdentifiers.has(identifier)) {
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (selected.length === 0) return;

  await createChannel(group);
  // Unchanged requests are written too: that is what turns an inexact Android alarm into an exact
  // one after the user allows it. A repeated identifier replaces the pending request.
  for (const { key, title, body, triggerAt, path } of selected) {
    // iOS rejects a trigger that passed while the earlier requests were being written.
    if (triggerAt <= Date.now()) continue;
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: prefix + key,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: group.id,
      },
    });
  }
};

const subscribeToTaps = (listener: (path: string) => void): (() => void) => {
  const reportTap = (response: ExpoNotifications.NotificationResponse): void => {
    // Cleared so that the next subscriber does not take this tap for the launching one.
    ExpoNotifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  };
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
};

export const createNotifications = (): Notifications => {
  // Without a handler, a notification that arrives while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastWrite = Promise.resolve();

  return {
    getPermission,
    subscribeToTaps,
    requestPermission: async (group) => {
      await createChannel(group);
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    replaceGroup: (group, planned) => {
      const write = (): Promise<void> => writeGroup(group, planned);
      // A failed write rejects for its own caller and does not block the next one.
      lastWrite = lastWrite.then(write, write);
      return lastWrite;
    },
  };
};
