import { splitIndexesEvenly, toAssignments } from '@/lib/rooms/evenSplit';

it('gives consecutive runs, the longer ones first', () => {
  expect(splitIndexesEvenly([1, 2, 3, 5, 6, 9, 10], ['a', 'b', 'c'])).toEqual([
    { memberId: 'a', indexes: [1, 2, 3] },
    { memberId: 'b', indexes: [5, 6] },
    { memberId: 'c', indexes: [9, 10] },
  ]);
});

it('assigns nothing to the last members when tasks run out', () => {
  expect(toAssignments(splitIndexesEvenly([4, 8], ['a', 'b', 'c']))).toEqual([
    { index: 4, memberId: 'a' },
    { index: 8, memberId: 'b' },
  ]);
});
