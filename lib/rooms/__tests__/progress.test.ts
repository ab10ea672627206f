import { getProgress } from '@/lib/rooms/progress';
import { buildRoom, buildShare, buildState } from '@/test/fakeServer/recordFactories';

it.each([
  [0, 0],
  [290, 29],
  [999, 99],
  [1000, 100],
  [1200, 100],
])('reads a count of %d in 1000 as %d percent', (count, expected) => {
  const room = buildRoom({ type: 'zikir', target: 1000 });

  expect(getProgress(buildState({ room, shares: [buildShare('a', { count })] })).percent).toBe(
    expected,
  );
});
