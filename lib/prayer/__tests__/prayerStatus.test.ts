import { execFileSync } from 'node:child_process';

import { formatCountdown, getSecondsUntil } from '@/lib/prayer/countdown';
import { formatIsoDate } from '@/lib/prayer/epochDay';
import { getPrayerStatus } from '@/lib/prayer/prayerStatus';
import { formatClockTime } from '@/lib/prayer/zoneTime';
import { getBundledCity } from '@/test/support/cities';

const describeStatus = (cityName, isoInstant, method = 'diyanet') => {
  const city = getBundledCity(cityName);
  const now = Date.parse(isoInstant);
  const { today, period, next, expiresAt } = getPrayerStatus(city, method, now);
  return {
    today: formatIsoDate(today),
    period,
    next: `${next.name} ${formatIsoDate(next.day)} ${formatClockTime(city.timeZone, next.instant)}`,
    countdown: formatCountdown(getSecondsUntil(next.instant, now)),
    expiresAt: new Date(expiresAt).toISOString(),
  };
};

/** Jest cannot change its own time zone, so this runs in a child process. */
const getStatusInDeviceZone = (deviceZone, city, method, now) => {
  const script = `import { getPrayerStatus } from './lib/prayer/prayerStatus';
    console.log(JSON.stringify(getPrayerStatus(...${JSON.stringify([city, method, now])})));`;
  const output = execFileSync('npx', ['tsx', '--eval', script], {
    env: { ...process.env, TZ: deviceZone },
  });
  return JSON.parse(output.toString());
};

describe('getPrayerStatus', () => {
  it("uses the city's date, not the UTC date", () => {
    expect(describeStatus('İstanbul', '2027-01-15T22:30Z')).toMatchObject({
      today: '2027-01-16',
      next: 'fajr 2027-01-16 06:50',
      countdown: '5:20:00',
    });
  });

  it.each(['standard', 'diyanet'])('gives the same %s result on a device in New York', (method) => {
    const city = getBundledCity('İstanbul');
    const now = Date.parse('2027-01-15T22:30Z');
    expect(getStatusInDeviceZone('America/New_York', city, method, now)).toEqual(
      getPrayerStatus(city, method, now),
    );
  });

  it('counts the repeated hour when daylight saving ends in New York', () => {
    expect(describeStatus('New York City', '2026-11-01T00:30-04:00')).toMatchObject({
      next: 'fajr 2026-11-01 04:53',
      countdown: '5:23:00',
    });
  });

  it("gives tomorrow's fajr after isha", () => {
    expect(describeStatus('İstanbul', '2027-01-15T21:00+03:00')).toMatchObject({
      period: 'isha',
      next: 'fajr 2027-01-16 06:50',
    });
  });

  it("gives the previous date's isha when it falls after midnight", () => {
    expect(describeStatus('Anchorage', '2027-06-17T00:45-08:00', 'standard')).toMatchObject({
      today: '2027-06-17',
      period: 'maghrib',
      next: 'isha 2027-06-16 01:00',
      countdown: '0:15:00',
    });
  });

  it('moves on at the exact minute of a prayer', () => {
    expect(describeStatus('İstanbul', '2027-01-15T18:06+03:00')).toMatchObject({
      period: 'maghrib',
      next: 'isha 2027-01-15 19:31',
    });
  });

  it('counts down to sunrise during fajr', () => {
    expect(describeStatus('İstanbul', '2027-01-15T07:00+03:00').next).toBe(
      'sunrise 2027-01-15 08:20',
    );
  });

  it.each([
    ['the next prayer', '2027-01-15T16:42+03:00', '2027-01-15T15:06:00.000Z'],
    ["the city's midnight", '2027-01-15T21:00+03:00', '2027-01-15T21:00:00.000Z'],
  ])('expires at %s when that comes first', (_description, now, expected) => {
    expect(describeStatus('İstanbul', now).expiresAt).toBe(expected);
  });
});

describe('getSecondsUntil', () => {
  it('shows one second until the target has arrived', () => {
    expect(formatCountdown(getSecondsUntil(1000, 999))).toBe('0:00:01');
  });

  it('never goes below zero', () => {
    expect(formatCountdown(getSecondsUntil(1000, 9000))).toBe('0:00:00');
  });
});
