import { mergeChanges } from '@/lib/rooms/mergeChanges';
import { buildMember, buildRoom, buildState, buildTask } from '@/test/fakeServer/recordFactories';

it('takes each record with the higher revision', () => {
  const state = buildState({ tasks: [buildTask(1, { revision: 5 }), buildTask(2)] });
  const tasks = [1, 2].map((index) => buildTask(index, { state: 'assigned', revision: 3 }));

  const merged = mergeChanges(state, buildState({ tasks }));

  expect(merged.tasks.map((task) => task.state)).toEqual(['free', 'assigned']);
});

it('ignores an older room', () => {
  const state = buildState({ room: buildRoom({ status: 'closed', revision: 4 }) });

  expect(mergeChanges(state, buildState()).room.status).toBe('closed');
});

it('orders members by the time they joined, not by the time they arrived', () => {
  const state = buildState({
    members: [buildMember('late', { joinedAt: '2027-02-01T00:00:00.000Z' })],
  });

  const merged = mergeChanges(state, buildState({ members: [buildMember('early')] }));

  expect(merged.members.map((member) => member.id)).toEqual(['early', 'late']);
});
