import { buildRoomView, hasOpenShare, sortRoomViews } from '@/lib/sync/roomView';
import { EMPTY_QUEUE } from '@/lib/sync/writeQueue';
import { buildRoom, buildShare, buildState, buildTask } from '@/test/fakeServer/recordFactories';

const buildView = (overrides) => buildRoomView(buildState(overrides), EMPTY_QUEUE);
const buildOwnTask = (state) => buildTask(1, { state, assigneeId: 'creator' });

it.each([
  ['an assigned task', { tasks: [buildOwnTask('assigned')] }, true],
  ['only done tasks', { tasks: [buildOwnTask('done')] }, false],
  [
    'a closed room',
    { room: buildRoom({ status: 'closed' }), tasks: [buildOwnTask('assigned')] },
    false,
  ],
  ['a count below the share', { shares: [buildShare('creator', { share: 3, count: 2 })] }, true],
  ['a count at the share', { shares: [buildShare('creator', { share: 3, count: 3 })] }, false],
])('hasOpenShare with %s', (_name, overrides, expected) => {
  expect(hasOpenShare(buildView(overrides))).toBe(expected);
});

it('sorts open rooms first, then the newest first', () => {
  const views = [
    buildRoom({ id: 'old', createdAt: '2027-01-01T00:00:00.000Z' }),
    buildRoom({ id: 'closed', createdAt: '2027-03-01T00:00:00.000Z', status: 'closed' }),
    buildRoom({ id: 'new', createdAt: '2027-02-01T00:00:00.000Z' }),
  ].map((room) => buildView({ room }));

  expect(sortRoomViews(views).map(({ room }) => room.id)).toEqual(['new', 'old', 'closed']);
});
