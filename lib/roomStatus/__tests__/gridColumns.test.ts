import { getHiddenColumnCount } from '@/lib/roomStatus/gridColumns';

test.each([
  ['no task', [], 0],
  ['a task in the last visible column', [5], 0],
  ['one visible task and a distant one', [5, 21], 0],
  ['a task just beyond the visible columns', [7], 2],
  ['tasks that fit together', [7, 9], 4],
  ['tasks that do not fit together', [41, 50], 40],
])('with 5 visible columns and %s', (_, taskIndexes, expected) => {
  expect(getHiddenColumnCount(taskIndexes, 5)).toBe(expected);
});
