import { randomUUID } from 'node:crypto';

import { buildZikirRoom } from '@/test/fakeServer/arrangeRoom';
import { expectRefusal, type Harness } from '@/test/integration/roomContract/harness';

const CLAIM = { op: 'claim', payload: {} } as const;
const ALL_PARTS = Array.from({ length: 30 }, (_, position) => position + 1);

export const describeWrites = ({ arrangeRoom, createParticipant }: Harness) => {
  describe('sequences', () => {
    it('answer a write with the changed records only', async () => {
      const { member, roomId, memberId } = await arrangeRoom();

      expect(await member.api.sendWrite(roomId, 7, CLAIM)).toMatchObject({
        members: [],
        tasks: [{ index: 1, state: 'assigned', assigneeId: memberId }],
        lastSequence: 7,
      });
    });

    it('answer a duplicate with the unchanged snapshot, also in a closed room', async () => {
      const { creator, member, roomId } = await arrangeRoom();
      await member.api.sendWrite(roomId, 1, CLAIM);
      await creator.write(roomId, 'close');

      expect(await member.api.sendWrite(roomId, 1, CLAIM)).toEqual(
        await member.api.fetchRoom(roomId),
      );
    });

    it('do not advance on a refusal', async () => {
      const { member, roomId } = await arrangeRoom();
      const before = await member.api.fetchRoom(roomId);

      await expectRefusal(member.write(roomId, 'release', { index: 1 }), 'not_assignee');

      expect(await member.api.fetchRoom(roomId)).toEqual(before);
    });
  });

  describe('tasks', () => {
    it('go to 30 simultaneous claims one each', async () => {
      const { member, roomId, code } = await arrangeRoom();
      const claimants = ALL_PARTS.map(createParticipant);
      await Promise.all(claimants.map(({ api }, number) => api.joinRoom(code, `Kişi ${number}`)));

      const results = await Promise.all(claimants.map(({ write }) => write(roomId, 'claim')));

      expect(results.map(({ tasks }) => tasks[0].index).sort((a, b) => a - b)).toEqual(ALL_PARTS);
      await expectRefusal(member.write(roomId, 'claim'), 'no_free_task');
    });

    it('are claimed in a batch all or nothing', async () => {
      const { creator, member, roomId } = await arrangeRoom();
      await creator.write(roomId, 'claim', { index: 2 });

      await expectRefusal(member.write(roomId, 'claimBatch', { indexes: [1, 2] }), 'task_taken');

      expect((await member.api.fetchRoom(roomId)).tasks[0].state).toBe('free');
    });

    it('of a removed member return to free unless done', async () => {
      const { creator, member, roomId, memberId } = await arrangeRoom();
      await member.write(roomId, 'claimBatch', { indexes: [1, 2] });
      await member.write(roomId, 'complete', { index: 1 });

      expect(await creator.write(roomId, 'removeMember', { memberId })).toMatchObject({
        members: [{ id: memberId, removed: true }],
        tasks: [{ index: 2, state: 'free', assigneeId: null }],
      });
    });

    it('complete the room with the last one, which makes it read-only', async () => {
      const { creator, roomId } = await arrangeRoom();

      for (const index of ALL_PARTS) await creator.write(roomId, 'complete', { index });

      await expectRefusal(creator.write(roomId, 'reopen', { index: 1 }), 'room_completed');
    });
  });

  it.each(['distribute', 'reassign', 'addMember', 'removeMember', 'edit', 'close'])(
    'refuses %s to a member',
    async (op) => {
      const { member, roomId, memberId, creatorId } = await arrangeRoom();
      const payloads = {
        distribute: { assignments: [{ index: 1, memberId }] },
        reassign: { index: 1, memberId },
        addMember: { id: randomUUID(), nickname: 'Dede' },
        removeMember: { memberId: creatorId },
        edit: { title: 'Yeni', note: null, duaDate: null },
      };

      await expectRefusal(member.write(roomId, op, payloads[op]), 'creator_only');
    },
  );

  describe('zikir deltas', () => {
    it('count once and report the same amount on a retry', async () => {
      const { member, roomId } = await arrangeRoom(buildZikirRoom(100));
      const write = { op: 'zikirDelta', payload: { delta: 10 } } as const;
      await member.api.sendWrite(roomId, 3, write);

      expect(await member.api.sendWrite(roomId, 3, write)).toMatchObject({
        appliedDelta: 10,
        shares: [{ count: 0 }, { count: 10, lastDeltaSequence: 3, lastAppliedDelta: 10 }],
      });
    });

    it('stop at ten times the share, and complete the room at the target', async () => {
      const { member, roomId } = await arrangeRoom(buildZikirRoom(100));

      expect(await member.write(roomId, 'zikirDelta', { delta: 600 })).toMatchObject({
        appliedDelta: 500,
        room: { status: 'completed' },
      });
    });

    it('stop at 0', async () => {
      const { member, roomId } = await arrangeRoom(buildZikirRoom(100));
      await member.write(roomId, 'zikirDelta', { delta: 3 });

      expect(await member.write(roomId, 'zikirDelta', { delta: -5 })).toMatchObject({
        appliedDelta: -3,
      });
    });

    it('cannot be written by the creator for a member who has the app', async () => {
      const { creator, roomId, memberId } = await arrangeRoom(buildZikirRoom(100));

      await expectRefusal(
        creator.write(roomId, 'zikirDelta', { delta: 1, memberId }),
        'not_assignee',
      );
    });
  });
};
