import { DEFAULT_REMINDERS, planReminderTriggers } from '@/lib/reminders/prayerReminders';
import { getBundledCity } from '@/test/support/cities';

const MAGHRIB_REMINDER = { prayer: 'maghrib', enabled: true, minutesBefore: 10 };

const listTriggers = (reminders, now, cityName = 'İstanbul', method = 'diyanet') =>
  planReminderTriggers(getBundledCity(cityName), method, reminders, Date.parse(now)).map(
    ({ triggerAt }) => new Date(triggerAt).toISOString().slice(0, 16),
  );

describe('planReminderTriggers', () => {
  it('plans one trigger 10 minutes before maghrib', () => {
    const triggers = listTriggers([MAGHRIB_REMINDER], '2027-02-08T12:00+03:00');
    expect(triggers.filter((trigger) => trigger.startsWith('2027-02-08'))).toEqual([
      '2027-02-08T15:26',
    ]);
  });

  it('skips a maghrib whose trigger has passed, and still covers seven days', () => {
    const triggers = listTriggers([MAGHRIB_REMINDER], '2027-02-08T18:30+03:00');
    expect(triggers.map((trigger) => trigger.slice(8, 10))).toEqual([
      '09',
      '10',
      '11',
      '12',
      '13',
      '14',
      '15',
    ]);
  });

  it('plans 35 distinct future triggers for five prayers on day 8', () => {
    const reminders = DEFAULT_REMINDERS.map((reminder) => ({ ...reminder, enabled: true }));
    const triggers = listTriggers(reminders, '2027-02-15T14:00Z');
    expect(triggers).toHaveLength(35);
    expect(new Set(triggers).size).toBe(35);
    expect(triggers.filter((trigger) => trigger <= '2027-02-15T14:00')).toEqual([]);
  });

  it('plans nothing for disabled reminders', () => {
    expect(listTriggers(DEFAULT_REMINDERS, '2027-02-08T12:00Z')).toEqual([]);
  });

  it("includes the previous date's isha after midnight", () => {
    const reminders = [{ prayer: 'isha', enabled: true, minutesBefore: 5 }];
    expect(listTriggers(reminders, '2027-06-17T00:45-08:00', 'Anchorage', 'standard')[0]).toBe(
      '2027-06-17T08:55',
    );
  });
});
