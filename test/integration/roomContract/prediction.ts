import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import type { RoomChanges } from '@/lib/api/types';
import { applyWrite } from '@/lib/rooms/applyWrite';
import { findRefusal } from '@/lib/rooms/findRefusal';
import { getActiveMembers } from '@/lib/rooms/members';
import { buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import type { Harness } from '@/test/integration/roomContract/harness';

const TASK_OPS = ['claim', 'claimBatch', 'distribute', 'release', 'complete', 'reopen', 'reassign'];
const MEMBER_OPS = ['addMember', 'removeMember', 'leave', 'edit'];

const buildSteps = (frequentOps: string[]) =>
  fc.array(
    fc.record({
      isCreator: fc.boolean(),
      op: fc.oneof(
        { arbitrary: fc.constantFrom(...frequentOps), weight: 30 },
        { arbitrary: fc.constantFrom(...MEMBER_OPS, 'claim', 'zikirDelta'), weight: 15 },
        { arbitrary: fc.constant('close'), weight: 1 },
      ),
      index: fc.constantFrom(1, 2, 3, 30, 31),
      memberPosition: fc.nat(4),
      delta: fc.constantFrom(-7, 1, 4, 25),
    }),
    { minLength: 25, maxLength: 25 },
  );

const buildWrite = ({ op, index, memberPosition, delta }, { members }: RoomChanges) => {
  const memberId = members[memberPosition]?.id ?? randomUUID();
  const payloads = {
    claim: delta < 0 ? {} : { index },
    claimBatch: { indexes: [index, 4 + memberPosition] },
    distribute: { assignments: [{ index, memberId }] },
    reassign: { index, memberId },
    addMember: { id: randomUUID(), nickname: `Kişi ${index}` },
    removeMember: { memberId },
    edit: { title: `Hatim ${index}`, note: null, duaDate: '2027-03-05' },
    zikirDelta: index < 3 ? { delta } : { delta, memberId },
    leave: {},
    close: {},
  };
  return { op, payload: payloads[op] ?? { index } };
};

/** Without the revisions and timestamps, which only the server can know. */
const selectContent = ({ room, members, tasks, shares }: RoomChanges) => ({
  room: [room.status, room.title, room.note, room.duaDate],
  members: members.map(({ id, nickname, removed, hasApp }) => [id, nickname, removed, hasApp]),
  tasks: tasks.map(({ index, state, assigneeId, doneAt }) => [index, state, assigneeId, !doneAt]),
  shares: shares.map(({ memberId, share, count }) => [memberId, share, count]),
});

export const describePrediction = ({ arrangeRoom }: Harness) =>
  it.each([
    ['hatim', HATIM, TASK_OPS],
    ['zikir', buildZikirRoom(90), ['zikirDelta']],
  ])(
    "answers random writes to a %s room as the app's rules predict",
    async (_type, newRoom, ops) => {
      const property = fc.asyncProperty(buildSteps(ops), async (steps) => {
        const { creator, member, roomId, creatorId, memberId } = await arrangeRoom(newRoom);
        let state = await creator.api.fetchRoom(roomId);

        for (const step of steps) {
          const isMemberActive = getActiveMembers(state.members).some(({ id }) => id === memberId);
          const [actor, actorId] =
            step.isCreator || !isMemberActive ? [creator, creatorId] : [member, memberId];
          const write = buildWrite(step, state);
          const expectedCode = findRefusal(state, actorId, write);
          const expectedState = expectedCode ? state : applyWrite(state, actorId, write, 'now');

          const code = await actor.write(roomId, write.op, write.payload).then(
            () => null,
            (error) => error.code,
          );

          state = await creator.api.fetchRoom(roomId);
          expect({ write, code }).toEqual({ write, code: expectedCode });
          expect(selectContent(state)).toEqual(selectContent(expectedState));
        }
      });
      await fc.assert(property, { seed: 571, numRuns: 15, endOnFailure: true });
    },
  );
