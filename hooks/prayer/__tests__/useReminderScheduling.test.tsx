import { act, renderHook, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { useReminderScheduling } from '@/hooks/prayer/useReminderScheduling';
import { applyLanguage } from '@/stores/applyLanguage';
import {
  setPrayerCity,
  setPrayerMethod,
  usePrayerSettingsStore,
} from '@/stores/prayerSettingsStore';
import { useProfileStore } from '@/stores/profileStore';
import { mockAppState } from '@/test/support/appState';
import { getBundledCity } from '@/test/support/cities';
import { createPrayerSettings } from '@/test/support/prayerSettings';
import { createFakeServices, createWrapper } from '@/test/support/renderWithServices';

const mountScheduling = async (
  settings = createPrayerSettings({ minutesBefore: { maghrib: 10 } }),
) => {
  usePrayerSettingsStore.setState(settings);
  const services = createFakeServices();
  services.notifications.permission = 'granted';
  const loadPack = jest.spyOn(services.content, 'loadPack');
  renderHook(useReminderScheduling, { wrapper: createWrapper(services) });
  await waitFor(() => expect(services.notifications.pending.prayer).not.toEqual([]));
  return { notifications: services.notifications, loadPack };
};

let returnToForeground;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-02-08T12:00+03:00') });
  returnToForeground = mockAppState();
  await Promise.all([usePrayerSettingsStore.hydrate(), useProfileStore.hydrate()]);
  applyLanguage();
});

afterEach(() => jest.useRealTimers());

describe('useReminderScheduling', () => {
  it('schedules the stored reminders on launch', async () => {
    const { notifications } = await mountScheduling();
    expect(notifications.pending.prayer[0]).toEqual({
      key: '2027-02-08-maghrib',
      title: 'Maghrib in 10 minutes',
      body: '18:36 · İstanbul',
      triggerAt: Date.parse('2027-02-08T15:26Z'),
      path: '/adhan',
    });
  });

  it('plans the next week when the app returns on day 8', async () => {
    const { notifications } = await mountScheduling();
    jest.setSystemTime(Date.parse('2027-02-15T12:00+03:00'));
    await returnToForeground();
    const keys = notifications.pending.prayer.map(({ key }) => key);
    expect([keys.length, keys[0]]).toEqual([7, '2027-02-15-maghrib']);
  });

  it.each([
    ['city', () => setPrayerCity(getBundledCity('Ankara')), '18:22 · Ankara'],
    ['method', () => setPrayerMethod('standard'), '18:29 · İstanbul'],
  ])('reschedules after a change of %s', async (_setting, changeSetting, expectedBody) => {
    const { notifications } = await mountScheduling();
    await act(async () => changeSetting());
    expect(notifications.pending.prayer[0].body).toBe(expectedBody);
  });

  it('rewords the reminders after a change of language', async () => {
    const { notifications } = await mountScheduling();
    await act(async () => {
      useProfileStore.setState({ language: 'tr' });
      applyLanguage();
    });
    expect(notifications.pending.prayer[0].title).toBe('Akşam vaktine 10 dakika kaldı');
  });

  it('tells the user when the system refuses', async () => {
    const { notifications } = await mountScheduling();
    const showToast = jest.spyOn(Toast, 'show');
    jest.spyOn(notifications, 'replaceGroup').mockRejectedValue(new Error('alarm limit'));
    await returnToForeground();
    expect(showToast).toHaveBeenCalledWith(
      expect.objectContaining({ text1: expect.stringContaining('refused to set the reminders') }),
    );
  });

  it('loads no pack while the stored city is current', async () => {
    const { loadPack } = await mountScheduling();
    expect(loadPack).not.toHaveBeenCalled();
  });

  it('takes corrected zone offsets from a newer cities pack', async () => {
    const settings = createPrayerSettings({ minutesBefore: { maghrib: 10 } });
    const timeZone = { initialOffsetMinutes: 120, transitions: [] };
    const { notifications } = await mountScheduling({
      ...settings,
      city: { ...settings.city, timeZone, packVersion: 0 },
    });
    await waitFor(() => expect(notifications.pending.prayer[0].body).toBe('18:36 · İstanbul'));
  });
});
