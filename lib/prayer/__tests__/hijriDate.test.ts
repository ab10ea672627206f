import { formatIsoDate, parseIsoDate } from '@/lib/prayer/epochDay';
import { fromHijriDate, toHijriDate } from '@/lib/prayer/hijriDate';
import { listUpcomingReligiousDays } from '@/lib/prayer/religiousDays';

const listUpcoming = (isoDate) =>
  listUpcomingReligiousDays(parseIsoDate(isoDate)).map(
    ({ name, firstDay }) => `${formatIsoDate(firstDay)} ${name}`,
  );

describe('toHijriDate', () => {
  it.each([
    ['2027-01-15', { year: 1448, month: 8, day: 7 }],
    ['2027-06-05', { year: 1448, month: 12, day: 30 }],
    ['2027-06-06', { year: 1449, month: 1, day: 1 }],
  ])('converts %s', (isoDate, expected) => {
    expect(toHijriDate(parseIsoDate(isoDate))).toEqual(expected);
  });

  it.each([
    ['2026-02-18', { year: 1447, month: 8, day: 30 }],
    ['2026-02-19', { year: 1447, month: 9, day: 1 }],
    ['2026-11-09', { year: 1448, month: 5, day: 29 }],
    ['2026-11-10', { year: 1448, month: 6, day: 1 }],
  ])('follows Diyanet on %s, where Umm al-Qura differs', (isoDate, expected) => {
    expect(toHijriDate(parseIsoDate(isoDate))).toEqual(expected);
  });

  it('is reversed by fromHijriDate for ten years', () => {
    const days = Array.from({ length: 3653 }, (_, index) => parseIsoDate('2026-01-01') + index);
    expect(days.map((day) => fromHijriDate(toHijriDate(day)))).toEqual(days);
  });
});

describe('listUpcomingReligiousDays', () => {
  it('lists one year in order, across the Hijri new year', () => {
    expect(listUpcoming('2027-01-15')).toEqual([
      '2027-01-22 baraat',
      '2027-02-08 ramadan',
      '2027-03-05 qadr',
      '2027-03-08 fitrEve',
      '2027-03-09 fitr',
      '2027-05-15 adhaEve',
      '2027-05-16 adha',
      '2027-06-06 newYear',
      '2027-06-15 ashura',
      '2027-08-13 mawlid',
      '2027-11-29 threeMonths',
      '2027-12-02 raghaib',
      '2027-12-24 miraj',
    ]);
  });

  it('keeps a bayram until its last day', () => {
    expect(listUpcoming('2027-05-19')[0]).toBe('2027-05-16 adha');
    expect(listUpcoming('2027-05-20')[0]).toBe('2027-06-06 newYear');
  });

  it('lists both days when Regaib falls on the first of Rajab', () => {
    expect(listUpcoming('2026-12-10').slice(0, 2)).toEqual([
      '2026-12-10 raghaib',
      '2026-12-10 threeMonths',
    ]);
  });

  it('puts Regaib before Rajab when the month begins on a Friday', () => {
    expect(listUpcoming('2016-04-01').slice(0, 2)).toEqual([
      '2016-04-07 raghaib',
      '2016-04-08 threeMonths',
    ]);
  });
});
