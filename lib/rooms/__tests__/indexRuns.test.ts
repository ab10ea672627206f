import { formatIndexRuns } from '@/lib/rooms/indexRuns';

it.each([
  [[], ''],
  [[4], '4'],
  [[1, 2, 3, 7], '1–3, 7'],
  [[10, 9, 2, 9], '2, 9–10'],
])('formats %j as %j', (indexes, expected) => {
  expect(formatIndexRuns(indexes)).toBe(expected);
});
