import { waitForAnimations } from '@/test/e2e/support/scene';
import { createPrayerSettings } from '@/test/support/prayerSettings';

const SETTINGS = { minutesBefore: { fajr: 30, maghrib: 10, isha: 0 } };

const openAdhan = (openDevice, { path = '/adhan', settings = SETTINGS, localStorage = {} } = {}) =>
  openDevice({
    path,
    time: '2027-01-15T16:42:00+03:00',
    stores: { prayerSettings: createPrayerSettings(settings) },
    localStorage: { previewNotificationPermission: 'granted', ...localStorage },
  });

const openSheet = async (openDevice, getButtonName, options) => {
  const device = await openAdhan(openDevice, options);
  await device.page.getByRole('button', { name: getButtonName(device) }).click();
  await device.page.getByRole('dialog').waitFor();
  return device;
};

const createCitySearchScene = (query, getExpectedText) => async (openDevice) => {
  const device = await openSheet(openDevice, () => 'İstanbul');
  // Focusing a field that is still sliding in makes the browser scroll the whole sheet.
  await waitForAnimations(device);
  await device.page.getByRole('searchbox').fill(query);
  await device.getText(getExpectedText(device)).waitFor();
  return device;
};

const createQiblaScene = (previewCompass, messageKey) => async (openDevice) => {
  const device = await openAdhan(openDevice, {
    path: '/adhan/qibla',
    localStorage: { previewCompass },
  });
  const bearing = device.t('prayer.qibla.bearing', { bearing: 151.6 });
  await device.getText(device.t(`prayer.qibla.${messageKey}`, { degrees: 24, bearing })).waitFor();
  return device;
};

export const scenes = {
  today: async (openDevice) => {
    const device = await openAdhan(openDevice);
    await device.page.getByRole('timer').waitFor();
    return device;
  },
  night: async (openDevice) => {
    const device = await openDevice({
      path: '/adhan',
      time: '2027-01-15T20:00:00+03:00',
      stores: { prayerSettings: createPrayerSettings({ method: 'standard' }) },
    });
    await device.getButton(device.t('prayer.nextDay')).click();
    await device.getButton(device.t('prayer.backToToday')).waitFor();
    return device;
  },
  'permission-denied': async (openDevice) => {
    const device = await openAdhan(openDevice, {
      localStorage: { previewNotificationPermission: 'denied' },
    });
    await device.getButton(device.t('prayer.reminders.openSettings')).waitFor();
    return device;
  },
  shortcuts: async (openDevice) => {
    const device = await openAdhan(openDevice);
    await device.getText(device.t('prayer.method.title')).scrollIntoViewIfNeeded();
    return device;
  },
  'no-city': async (openDevice) => {
    const device = await openDevice({
      path: '/adhan',
      stores: { prayerSettings: { ...createPrayerSettings(), city: null } },
    });
    await device.getText(device.t('prayer.city.missingTitle')).waitFor();
    return device;
  },
  month: async (openDevice) => {
    const device = await openAdhan(openDevice, { path: '/adhan/month' });
    await device.getText(device.t('prayer.religiousDays.names.baraat')).waitFor();
    return device;
  },
  'city-search': createCitySearchScene('ere', () => 'Zonguldak, Türkiye'),
  'city-not-found': createCitySearchScene('qqq', ({ t }) => t('prayer.city.noResultsTitle')),
  method: (openDevice) => openSheet(openDevice, ({ t }) => t('prayer.method.title')),
  reminders: (openDevice) =>
    openSheet(openDevice, ({ t }) => `${t('prayer.reminders.title')},`, {
      localStorage: { previewExactAlarmSetting: 'true' },
    }),
  'religious-days': (openDevice) =>
    openSheet(openDevice, ({ t }) => t('prayer.religiousDays.names.baraat')),
  qibla: createQiblaScene('24', 'turnRight'),
  'qibla-aligned': createQiblaScene('aligned', 'aligned'),
  'qibla-tilted': createQiblaScene('tilted', 'tilted'),
  'qibla-uncalibrated': createQiblaScene('uncalibrated', 'uncalibrated'),
  'qibla-no-magnetometer': createQiblaScene('absent', 'noMagnetometer'),
};
