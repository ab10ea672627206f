import { getRounds } from '@/lib/counter/rounds';

test.each([
  [0, 0, 0],
  [32, 0, 32],
  [33, 1, 33],
  [34, 1, 1],
  [99, 3, 33],
])('%i of 33 is %i rounds with %i beads', (count, completedRoundCount, countInRound) => {
  expect(getRounds({ count, target: 33, hasRounds: true })).toEqual({
    completedRoundCount,
    countInRound,
  });
});

test('a share stays full past its target', () => {
  expect(getRounds({ count: 70, target: 33, hasRounds: false })).toEqual({
    completedRoundCount: 1,
    countInRound: 33,
  });
});

test('a share of 0 has no rounds', () => {
  expect(getRounds({ count: 4, target: 0, hasRounds: false }).completedRoundCount).toBe(0);
});
