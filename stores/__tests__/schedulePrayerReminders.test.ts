import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerDailyReminderTask } from '@/stores/schedulePrayerReminders';
import { createFakeNotifications } from '@/test/fakes/notifications';
import { createPrayerSettings } from '@/test/support/prayerSettings';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));

describe('registerDailyReminderTask', () => {
  it('schedules from storage, in the language of the device, with nothing mounted', async () => {
    const value = createPrayerSettings({ minutesBefore: { fajr: 0 } });
    await AsyncStorage.setItem('prayerSettings', JSON.stringify({ version: 1, value }));
    const notifications = createFakeNotifications();
    notifications.permission = 'granted';

    await registerDailyReminderTask({ registerDailyTask: (_name, run) => run() }, notifications);

    expect(notifications.pending.prayer.map(({ title }) => title)).toEqual(
      Array(7).fill('İmsak vakti girdi'),
    );
  });
});
