import { formatIsoDate, listMonthDays, parseIsoDate } from '@/lib/prayer/epochDay';
import { getDayStart } from '@/lib/prayer/zoneTime';
import { getBundledCity } from '@/test/support/cities';

describe('getDayStart', () => {
  it.each([
    ['an ordinary date', 'İstanbul', '2027-01-16', '2027-01-15T21:00Z'],
    ['the date of a clock change', 'Berlin', '2027-03-28', '2027-03-27T23:00Z'],
    ['the date after a clock change', 'Berlin', '2027-03-29', '2027-03-28T22:00Z'],
    ['a date whose midnight is skipped', 'Cairo', '2026-04-24', '2026-04-23T22:00Z'],
    ['a date after a repeated last hour', 'Cairo', '2026-10-30', '2026-10-29T22:00Z'],
  ])('finds the first instant of %s', (_description, cityName, isoDate, expected) => {
    const { timeZone } = getBundledCity(cityName);
    expect(getDayStart(timeZone, parseIsoDate(isoDate))).toBe(Date.parse(expected));
  });
});

describe('listMonthDays', () => {
  it('crosses into a leap February of the next year', () => {
    const dates = listMonthDays(parseIsoDate('2027-12-31'), 2).map(formatIsoDate);
    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2028-02-01', '2028-02-29', 29]);
  });
});
