import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from '@/lib/device/expo/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const PRAYER_GROUP = { id: 'prayer', name: 'Prayer reminders' };
const TRIGGER_AT = Date.parse('2099-02-08T15:26Z');
const pendingRequests = new Map();
const removeListener = jest.fn();

const createPlanned = (key) => ({
  key,
  title: 'Maghrib',
  body: '18:36',
  triggerAt: TRIGGER_AT,
  path: '/adhan',
});
const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const getFirstCallOrder = (mock) => mock.mock.invocationCallOrder[0];

beforeEach(() => {
  jest.resetAllMocks();
  pendingRequests.clear();
  expo.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  expo.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  expo.scheduleNotificationAsync.mockImplementation(async (request) => {
    pendingRequests.set(request.identifier, request);
  });
  expo.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingRequests.delete(identifier);
  });
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: false }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (status, expected) => {
    expo.getPermissionsAsync.mockResolvedValue(status);
    expect(await createNotifications().getPermission()).toBe(expected);
  });

  it('creates the channel before the prompt', async () => {
    expo.requestPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await createNotifications().requestPermission(PRAYER_GROUP)).toBe('granted');
    expect(getFirstCallOrder(expo.setNotificationChannelAsync)).toBeLessThan(
      getFirstCallOrder(expo.requestPermissionsAsync),
    );
  });
});

describe('replaceGroup', () => {
  it("schedules a date trigger on the group's channel", async () => {
    await createNotifications().replaceGroup(PRAYER_GROUP, [createPlanned('a')]);
    expect([...pendingRequests.values()]).toEqual([
      {
        identifier: 'prayer:a',
        content: { title: 'Maghrib', body: '18:36', sound: true, data: { path: '/adhan' } },
        trigger: { type: 'date', date: TRIGGER_AT, channelId: 'prayer' },
      },
    ]);
  });

  it('creates a high-importance channel before scheduling', async () => {
    await createNotifications().replaceGroup(PRAYER_GROUP, [createPlanned('a')]);
    expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith('prayer', {
      name: 'Prayer reminders',
      importance: 6,
    });
    expect(getFirstCallOrder(expo.setNotificationChannelAsync)).toBeLessThan(
      getFirstCallOrder(expo.scheduleNotificationAsync),
    );
  });

  it('leaves only the last of overlapping calls', async () => {
    const notifications = createNotifications();
    await Promise.all([
      notifications.replaceGroup(PRAYER_GROUP, [createPlanned('a'), createPlanned('b')]),
      notifications.replaceGroup(PRAYER_GROUP, [createPlanned('b'), createPlanned('c')]),
    ]);
    expect([...pendingRequests.keys()]).toEqual(['prayer:b', 'prayer:c']);
  });

  it('leaves the other group alone', async () => {
    const notifications = createNotifications();
    await notifications.replaceGroup({ id: 'dua', name: 'Dua' }, [createPlanned('a')]);
    await notifications.replaceGroup(PRAYER_GROUP, []);
    expect([...pendingRequests.keys()]).toEqual(['dua:a']);
  });

  it('empties the group once permission is withdrawn', async () => {
    const notifications = createNotifications();
    await notifications.replaceGroup(PRAYER_GROUP, [createPlanned('a')]);
    expo.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    await notifications.replaceGroup(PRAYER_GROUP, [createPlanned('a')]);
    expect(pendingRequests.size).toBe(0);
  });

  it('reports a failure and still runs the next call', async () => {
    const notifications = createNotifications();
    expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error('alarm limit'));
    const failed = notifications.replaceGroup(PRAYER_GROUP, [createPlanned('a')]);
    const retried = notifications.replaceGroup(PRAYER_GROUP, [createPlanned('a')]);
    await expect(failed).rejects.toThrow('alarm limit');
    await retried;
    expect([...pendingRequests.keys()]).toEqual(['prayer:a']);
  });
});

describe('delivery', () => {
  it('shows a notification that arrives in the foreground', async () => {
    createNotifications();
    const [{ handleNotification }] = expo.setNotificationHandler.mock.calls[0];
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('reports and clears the tap that launched the app', () => {
    expo.getLastNotificationResponse.mockReturnValue(createResponse({ path: '/adhan' }));
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['/adhan']]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports later taps that carry a path', () => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);
    const [reportTap] = expo.addNotificationResponseReceivedListener.mock.calls[0];
    reportTap(createResponse({}));
    reportTap(createResponse({ path: '/rooms/1' }));
    expect(listener.mock.calls).toEqual([['/rooms/1']]);
  });

  it('removes its listener on unsubscribe', () => {
    createNotifications().subscribeToTaps(jest.fn())();
    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
