import { randomUUID } from 'node:crypto';

import { buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { buildMember, buildRoom, buildShare, buildTask } from '@/test/fakeServer/recordFactories';
import { expectRefusal, type Harness } from '@/test/integration/roomContract/harness';

const listFields = (record) => Object.keys(record).sort();

export const describeMembership = ({ arrangeRoom, createParticipant }: Harness) => {
  describe('create', () => {
    it.each([
      ['hatim', 30],
      ['cevsen', 100],
    ] as const)('gives a %s room %d free tasks', async (type, taskCount) => {
      const state = await createParticipant().api.createRoom(randomUUID(), { ...HATIM, type });

      expect(state).toMatchObject({
        room: { target: taskCount, status: 'open', note: null, creatorId: state.memberId },
        members: [{ nickname: 'Ayşe', hasApp: true, removed: false }],
        tasks: Array(taskCount).fill({ state: 'free', assigneeId: null }),
        lastSequence: 0,
      });
    });

    it('returns records with exactly the known fields', async () => {
      const { api } = createParticipant();
      const { room, members, tasks } = await api.createRoom(randomUUID(), HATIM);
      const { shares } = await api.createRoom(randomUUID(), buildZikirRoom(100));

      expect([room, members[0], tasks[0], shares[0]].map(listFields)).toEqual(
        [buildRoom(), buildMember('a'), buildTask(1), buildShare('a')].map(listFields),
      );
    });

    it('returns the same room on a retry, and refuses the id to anyone else', async () => {
      const { creator, member, roomId, code } = await arrangeRoom();

      expect((await creator.api.createRoom(roomId, HATIM)).room.code).toBe(code);
      await expectRefusal(member.api.createRoom(roomId, HATIM), 'id_taken');
    });
  });

  describe('join', () => {
    it('returns the same membership twice, also in a closed room', async () => {
      const { creator, member, roomId, code, memberId } = await arrangeRoom();
      await creator.write(roomId, 'close');

      expect((await member.api.joinRoom(code, 'Başka')).memberId).toBe(memberId);
    });

    it('refuses an unknown code', async () => {
      await expectRefusal(createParticipant().api.joinRoom('ZZZZZZ', 'Ali'), 'room_not_found');
    });

    it('refuses a closed room', async () => {
      const { creator, outsider, roomId, code } = await arrangeRoom();
      await creator.write(roomId, 'close');

      await expectRefusal(outsider.api.joinRoom(code, 'Ali'), 'room_closed');
    });

    it.each([
      ['İSMAİL', 'ismail'],
      ['IŞIK', 'ışık'],
      ['ALI', 'ali'],
      ['Ali  Veli', 'ali\u200B veli'],
    ])('takes %s and %s for one nickname', async (nickname, variant) => {
      const { outsider, code } = await arrangeRoom({ ...HATIM, nickname });

      await expectRefusal(outsider.api.joinRoom(code, variant), 'nickname_taken');
    });

    it('splits a zikir target among the members in joining order', async () => {
      const { outsider, code } = await arrangeRoom(buildZikirRoom(100));

      const { shares } = await outsider.api.joinRoom(code, 'Zeynep');

      expect(shares.map(({ share }) => share)).toEqual([34, 33, 33]);
    });

    it('refuses a removed member, and frees their nickname', async () => {
      const { creator, member, outsider, roomId, code, memberId } = await arrangeRoom();
      await creator.write(roomId, 'removeMember', { memberId });

      await expectRefusal(member.api.joinRoom(code, 'Mehmet'), 'member_removed');
      expect((await outsider.api.joinRoom(code, 'Mehmet')).members).toHaveLength(3);
    });

    it('restores the member, count and sequence after a leave', async () => {
      const { member, roomId, code, memberId } = await arrangeRoom(buildZikirRoom(100));
      await member.write(roomId, 'zikirDelta', { delta: 10 });
      await member.write(roomId, 'leave');
      await expectRefusal(member.api.fetchRoom(roomId), 'not_member');

      expect(await member.api.joinRoom(code, 'Mehmet')).toMatchObject({
        memberId,
        lastSequence: 2,
        shares: [{ share: 45 }, { share: 55, count: 10 }],
      });
    });
  });

  describe('reading', () => {
    it('lists only the rooms of an active member', async () => {
      const { creator, member, roomId } = await arrangeRoom();
      await member.write(roomId, 'leave');

      expect(await creator.api.listRooms()).toMatchObject([{ id: roomId }]);
      expect(await member.api.listRooms()).toEqual([]);
    });

    it('returns only the records changed after sinceRevision', async () => {
      const { member, roomId } = await arrangeRoom();
      const { room } = await member.write(roomId, 'claim');
      await member.write(roomId, 'claim');

      expect(await member.api.fetchRoom(roomId, room.revision)).toMatchObject({
        room: { revision: room.revision + 1 },
        members: [],
        tasks: [{ index: 2 }],
        lastSequence: 2,
      });
    });

    it('is refused to an outsider, as are writes', async () => {
      const { outsider, roomId } = await arrangeRoom();

      await expectRefusal(outsider.api.fetchRoom(roomId), 'not_member');
      await expectRefusal(outsider.write(roomId, 'claim'), 'not_member');
    });
  });

  describe('restart', () => {
    it('is refused for an open room and to a member', async () => {
      const { creator, member, roomId } = await arrangeRoom();

      await expectRefusal(creator.api.restartRoom(roomId, randomUUID(), false), 'room_open');
      await expectRefusal(member.api.restartRoom(roomId, randomUUID(), false), 'creator_only');
    });

    it('keeps the people and moves their tasks on by one', async () => {
      const { creator, member, roomId } = await arrangeRoom({ ...HATIM, duaDate: '2027-03-05' });
      await member.write(roomId, 'claimBatch', { indexes: [4, 30] });
      await creator.write(roomId, 'close');
      const { room } = await creator.api.restartRoom(roomId, randomUUID(), true);

      const { memberId, members, tasks } = await member.api.fetchRoom(room.id);

      expect(room).toMatchObject({ title: 'Ramazan hatmi', status: 'open', duaDate: null });
      expect(members.map(({ nickname }) => nickname)).toEqual(['Ayşe', 'Mehmet']);
      expect(tasks.filter((task) => task.assigneeId === memberId)).toMatchObject([
        { index: 1 },
        { index: 5 },
      ]);
    });

    it('returns the recorded room on a retry', async () => {
      const { creator, roomId } = await arrangeRoom();
      await creator.write(roomId, 'close');
      const { room } = await creator.api.restartRoom(roomId, randomUUID(), false);

      expect((await creator.api.restartRoom(roomId, randomUUID(), false)).room.id).toBe(room.id);
      expect((await creator.api.fetchRoom(roomId)).room.nextRoomId).toBe(room.id);
    });
  });

  it('lets only the creator delete a room', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    await expectRefusal(member.api.deleteRoom(roomId), 'creator_only');

    await creator.api.deleteRoom(roomId);

    await expectRefusal(member.api.fetchRoom(roomId), 'room_not_found');
  });
};
