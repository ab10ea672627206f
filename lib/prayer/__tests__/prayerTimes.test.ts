import * as fc from 'fast-check';

import { toPrayerCity } from '@/lib/cities/prayerCity';
import { parseIsoDate } from '@/lib/prayer/epochDay';
import { calculatePrayerTimes } from '@/lib/prayer/prayerTimes';
import { PRAYER_METHODS, TIME_NAMES } from '@/lib/prayer/types';
import { formatClockTime, getZoneDay } from '@/lib/prayer/zoneTime';
import { citiesPack, getBundledCity } from '@/test/support/cities';

const ALL_CITIES = citiesPack.items.map((city) => toPrayerCity(city, citiesPack));

const getClockTimes = (cityName, method, isoDate) => {
  const city = getBundledCity(cityName);
  const times = calculatePrayerTimes(city, method, parseIsoDate(isoDate));
  return Object.fromEntries(
    TIME_NAMES.map((name) => [name, formatClockTime(city.timeZone, times[name])]),
  );
};

const expectValidTimes = (city, method, day) => {
  const times = calculatePrayerTimes(city, method, day);
  const instants = TIME_NAMES.map((name) => times[name]);
  expect({
    isOnWholeMinutes: instants.every((instant) => instant % 60_000 === 0),
    isAscending: instants.every((instant, index) => index === 0 || instant > instants[index - 1]),
    isWithinOneDay: times.isha - times.fajr < 24 * 3_600_000,
    dhuhrDay: getZoneDay(city.timeZone, times.dhuhr),
    asrDay: getZoneDay(city.timeZone, times.asr),
  }).toEqual({
    isOnWholeMinutes: true,
    isAscending: true,
    isWithinOneDay: true,
    dhuhrDay: day,
    asrDay: day,
  });
};

describe('Diyanet calendar', () => {
  it('gives the published times of İstanbul', () => {
    expect(getClockTimes('İstanbul', 'diyanet', '2027-01-15')).toEqual({
      fajr: '06:50',
      sunrise: '08:20',
      dhuhr: '13:18',
      asr: '15:44',
      maghrib: '18:06',
      isha: '19:31',
    });
  });

  it('moves with the clock when daylight saving starts in Berlin', () => {
    expect(getClockTimes('Berlin', 'diyanet', '2027-03-27').fajr).toBe('03:55');
    expect(getClockTimes('Berlin', 'diyanet', '2027-03-28').fajr).toBe('04:52');
  });

  it('estimates fajr and isha in an Amsterdam summer', () => {
    expect(getClockTimes('Amsterdam', 'diyanet', '2026-06-13')).toMatchObject({
      fajr: '03:46',
      isha: '23:26',
    });
  });

  it.each([
    ['2027-06-21', 19],
    ['2027-12-21', 5],
  ])('bounds the daylight of Tromsø on %s to %d hours', (isoDate, expectedHours) => {
    const times = calculatePrayerTimes(getBundledCity('Tromsø'), 'diyanet', parseIsoDate(isoDate));
    expect(times.maghrib - times.sunrise).toBe(expectedHours * 3_600_000);
  });

  it('estimates isha in a southern summer, across the new year', () => {
    const city = getBundledCity('Punta Arenas');
    const [before, after] = ['2026-12-31', '2027-01-01'].map((isoDate) =>
      calculatePrayerTimes(city, 'diyanet', parseIsoDate(isoDate)),
    );
    expect(before.isha - before.maghrib).toBeLessThan(2 * 3_600_000);
    expect(Math.abs(after.isha - before.isha - 24 * 3_600_000)).toBeLessThanOrEqual(60_000);
  });
});

describe('standard method', () => {
  it('puts maghrib at sunset, with no offsets', () => {
    expect(getClockTimes('İstanbul', 'standard', '2027-01-15')).toMatchObject({
      sunrise: '08:27',
      dhuhr: '13:13',
      maghrib: '18:00',
    });
  });

  it('applies the twilight-angle rule on the last night that reaches 18°', () => {
    const dates = ['2027-04-15', '2027-04-16', '2027-04-17'];
    expect(dates.map((isoDate) => getClockTimes('Yakutsk', 'standard', isoDate).fajr)).toEqual([
      '02:14',
      '02:13',
      '02:11',
    ]);
  });
});

describe.each(PRAYER_METHODS)('%s times', (method) => {
  it.each(['2027-06-21', '2026-01-19'])('are valid in Tromsø on %s', (isoDate) => {
    expectValidTimes(getBundledCity('Tromsø'), method, parseIsoDate(isoDate));
  });

  it('fall on the requested date in Apia, across the date line from its longitude', () => {
    const city = getBundledCity('Apia');
    const day = parseIsoDate('2027-01-15');
    const times = calculatePrayerTimes(city, method, day);
    expect(TIME_NAMES.map((name) => getZoneDay(city.timeZone, times[name]))).toEqual(
      Array(6).fill(day),
    );
  });

  it('are valid for every bundled city on random dates', () => {
    const dayArbitrary = fc.integer({
      min: parseIsoDate('2026-01-01'),
      max: parseIsoDate('2050-12-31'),
    });
    // The examples visit each city once; the remaining runs are random pairs.
    const examples = fc
      .sample(dayArbitrary, { seed: 1448, numRuns: ALL_CITIES.length })
      .map((day, index) => [ALL_CITIES[index], day]);
    fc.assert(
      fc.property(fc.constantFrom(...ALL_CITIES), dayArbitrary, (city, day) =>
        expectValidTimes(city, method, day),
      ),
      { seed: 1448, examples, numRuns: examples.length + 500 },
    );
  });

  it('are valid all year near the poles and the date line', () => {
    const cities = ALL_CITIES.filter(({ lat, lon }) => Math.abs(lat) > 65 || Math.abs(lon) > 176);
    expect(cities.length).toBeGreaterThan(5);
    for (const city of cities) {
      for (let day = parseIsoDate('2027-01-01'); day < parseIsoDate('2028-01-01'); day += 1) {
        expectValidTimes(city, method, day);
      }
    }
  });
});
