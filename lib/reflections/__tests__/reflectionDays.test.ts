import { listRecentDates } from '@/lib/history/recentDates';
import { getActPath } from '@/lib/reflections/actPath';
import { addRecentDays, createReflectionDay, findDay } from '@/lib/reflections/reflectionDays';
import { readBuiltPack } from '@/test/fakes/packFiles';

const createItems = (...ids) => ids.map((id) => ({ id }));
const ITEMS = createItems('a', 'b', 'c');

test.each([
  ['2027-01-01', 'b'],
  ['2027-01-03', 'a'],
  ['2027-12-31', 'c'],
  ['2028-12-31', 'a'],
])('%s selects its item by day of year modulo the pack size', (date, expectedId) => {
  expect(createReflectionDay(ITEMS, date).reflection.id).toBe(expectedId);
});

test('the first use stores today and the 13 days before it, newest first', () => {
  const dates = addRecentDays([], ITEMS, '2027-01-03').map(({ date }) => date);

  expect([dates.length, dates[0], dates[13]]).toEqual([14, '2027-01-03', '2026-12-21']);
});

test('a pack update changes new days only', () => {
  const storedDays = addRecentDays([], ITEMS, '2027-01-03');

  const days = addRecentDays(storedDays, createItems('x', 'y'), '2027-01-04');

  expect(days.slice(0, 3).map(({ reflection }) => reflection.id)).toEqual(['x', 'a', 'c']);
});

test('five years of daily use keep half a year, in under 170 kB', () => {
  const { items } = readBuiltPack('reflections');
  const days = listRecentDates('2031-12-31', 1826).reduce(
    (storedDays, date) => addRecentDays(storedDays, items, date),
    [],
  );

  expect(days).toHaveLength(183);
  expect(findDay(days, '2031-12-31')).toBeDefined();
  expect(Buffer.byteLength(JSON.stringify(days))).toBeLessThan(170_000);
});

test.each([
  [{ type: 'read', ref: '49:11-13' }, '/quran/surah/49?verse=11'],
  [
    { type: 'zikir', ref: 'salavat', count: 33 },
    '/counter?duaId=salavat&target=33&reflectionDate=2027-01-03',
  ],
])('the act %j opens %s', (act, expectedPath) => {
  expect(getActPath({ date: '2027-01-03', reflection: { act } })).toBe(expectedPath);
});
