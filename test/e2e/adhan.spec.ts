import { expect, test } from '@/test/e2e/support/fixtures';
import { createPrayerSettings } from '@/test/support/prayerSettings';

const openAdhan = (openDevice, { settings, ...options } = {}) =>
  openDevice({
    path: '/adhan',
    time: '2027-02-08T12:00:00+03:00',
    stores: { prayerSettings: createPrayerSettings(settings) },
    ...options,
  });

const readPendingTriggers = async ({ page }) => {
  const json = await page.evaluate(() => localStorage.getItem('previewNotifications.prayer'));
  return JSON.parse(json ?? '[]').map(({ triggerAt }) => new Date(triggerAt).toISOString());
};

const enableMaghribReminder = async (device) => {
  await device.getButton('Reminders, Off').click();
  const sheet = device.page.getByRole('dialog', { name: 'Reminders' });
  await sheet.getByRole('switch', { name: 'Maghrib' }).click();
  await device.getButton('Increase: minutes before Maghrib').click();
  await device.getButton('Increase: minutes before Maghrib').click();
  await expect(sheet.getByText('10 min before')).toBeVisible();
  await device.getButton('Save').click();
  await expect(sheet).toBeHidden();
};

test('acceptance 9: a reminder is scheduled 10 minutes before Maghrib', async ({ openDevice }) => {
  const device = await openAdhan(openDevice, {
    localStorage: { previewNotificationPermission: 'granted' },
  });
  await expect(device.page.getByRole('group', { name: 'Maghrib, 18:36' })).toBeVisible();

  await enableMaghribReminder(device);

  await expect.poll(() => readPendingTriggers(device)).toHaveLength(7);
  expect((await readPendingTriggers(device))[0]).toBe('2027-02-08T15:26:00.000Z');
  await expect(device.getButton('Open settings')).toBeHidden();
});

test('acceptance 9: without permission the banner shows, until it is granted', async ({
  openDevice,
}) => {
  const device = await openAdhan(openDevice, {
    localStorage: { previewNotificationPermission: 'denied' },
  });

  await enableMaghribReminder(device);
  await expect(device.getButton('Open settings')).toBeVisible();
  expect(await readPendingTriggers(device)).toEqual([]);

  device.page.once('dialog', (dialog) => dialog.accept());
  await device.getButton('Open settings').click();
  await expect(device.getButton('Open settings')).toBeHidden();
  await expect.poll(() => readPendingTriggers(device)).toHaveLength(7);
});

test('acceptance 10: the qibla of İstanbul is about 151°', async ({ openDevice }) => {
  const device = await openAdhan(openDevice);

  await device.getButton(/^Qibla/).click();

  await expect(device.getText('Turn 24° to your right')).toBeVisible();
  await expect(device.getText('151.6°').last()).toBeVisible();
  await device.page.evaluate(() => localStorage.setItem('previewCompass', 'aligned'));
  await expect(device.getText('You are facing the qibla')).toBeVisible();
});

test("times follow the city's clock on a device in another zone", async ({ openDevice }) => {
  const device = await openAdhan(openDevice, {
    timezoneId: 'America/New_York',
    time: '2027-01-15T22:30:00Z',
  });

  await expect(device.getText('Saturday, 16 January')).toBeVisible();
  await expect(device.page.getByRole('group', { name: 'Fajr, 06:50, next' })).toBeVisible();
  await expect(device.page.getByRole('timer')).toHaveText(/^5:1\d:\d\d$/);
});

test('a new city and method move the reminders and survive a restart', async ({ openDevice }) => {
  const device = await openAdhan(openDevice, {
    settings: { method: 'standard', minutesBefore: { maghrib: 0 } },
    localStorage: { previewNotificationPermission: 'granted' },
  });

  await device.getButton('İstanbul, change city').click();
  await device.page.getByRole('searchbox').fill('koln');
  await device.getButton(/^Köln/).first().click();
  await device.page.getByRole('radio', { name: /^Diyanet calendar/ }).click();
  await device.getButton('Done').click();

  await expect
    .poll(async () => (await readPendingTriggers(device))[0])
    .toBe('2027-02-08T16:41:00.000Z');
  await device.page.reload();
  await expect(device.getButton('Köln, change city')).toBeVisible();
  await expect(device.getText('1 Ramadan 1448 · Diyanet calendar')).toBeVisible();
  expect(await readPendingTriggers(device)).toHaveLength(7);
});

test('a tap on a reminder opens the Adhan tab', async ({ openDevice }) => {
  const device = await openAdhan(openDevice, { path: '/read' });
  await device.page.getByRole('tab', { name: 'Adhan' }).waitFor();

  await device.page.evaluate(() =>
    window.dispatchEvent(new CustomEvent('previewNotificationTap', { detail: '/adhan' })),
  );

  await expect(device.getButton('İstanbul, change city')).toBeVisible();
});
