import { recordDelta, undoCounts } from '@/lib/rooms/undoHistory';

it('stores nothing while no count is cut off', () => {
  expect(recordDelta(recordDelta([], 10, 10), 5, 5)).toEqual([]);
});

it.each([
  [2, 2],
  [3, 3],
  [8, 3],
  [10, 5],
])('after 10 applied, 5 cut off and 3 applied, undoing %d subtracts %d', (amount, expected) => {
  const history = recordDelta(recordDelta([], 15, 10), 3, 3);

  expect(undoCounts(history, amount).appliedCount).toBe(expected);
});

it('skips a cut-off count only once', () => {
  const { history } = undoCounts(recordDelta([], 11, 10), 1);

  expect(undoCounts(history, 1).appliedCount).toBe(1);
});
