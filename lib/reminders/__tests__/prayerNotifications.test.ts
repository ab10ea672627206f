import { planPrayerNotifications } from '@/lib/reminders/prayerNotifications';
import { createPrayerSettings } from '@/test/support/prayerSettings';

test('only the last notification of the week asks to open the app', () => {
  const settings = createPrayerSettings({ minutesBefore: { fajr: 0, maghrib: 10 } });

  const planned = planPrayerNotifications(settings, Date.parse('2027-02-08T12:00:00+03:00'));

  expect(planned.filter(({ body }) => body.includes('Open Halka')).map(({ key }) => key)).toEqual([
    '2027-02-15-fajr',
  ]);
});
