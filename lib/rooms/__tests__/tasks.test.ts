import { findLowestFreeIndex, getFreeIndexes, isLastOpenTask } from '@/lib/rooms/tasks';
import { buildTask } from '@/test/fakeServer/recordFactories';

const buildTasks = (...states) =>
  states.map((state, position) => buildTask(position + 1, { state }));

it('lists the free indexes', () => {
  expect(getFreeIndexes(buildTasks('done', 'free', 'assigned', 'free'))).toEqual([2, 4]);
});

it('finds the lowest free index, or none', () => {
  expect(findLowestFreeIndex(buildTasks('assigned', 'free', 'free'))).toBe(2);
  expect(findLowestFreeIndex(buildTasks('assigned', 'done'))).toBeUndefined();
});

it.each([
  [['done', 'assigned'], 2, true],
  [['done', 'assigned'], 1, false],
  [['free', 'assigned'], 2, false],
])('isLastOpenTask(%j, %d) is %s', (states, index, expected) => {
  expect(isLastOpenTask(buildTasks(...states), index)).toBe(expected);
});
