import { randomUUID } from 'node:crypto';

import { buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { waitUntil } from '@/test/fakeServer/waitUntil';
import { expectRefusal, type Harness } from '@/test/integration/roomContract/harness';

export const describeEvents = ({ arrangeRoom }: Harness) =>
  describe('events', () => {
    it('are refused to an outsider and for an unknown room', async () => {
      const { outsider, roomId } = await arrangeRoom();

      await expectRefusal(outsider.subscribe(roomId), 'not_member');
      await expectRefusal(outsider.subscribe(randomUUID()), 'room_not_found');
    });

    it.each([
      ['claim', {}, HATIM],
      ['edit', { title: 'Yeni', note: 'Not', duaDate: '2027-03-05' }, HATIM],
      ['addMember', { id: randomUUID(), nickname: 'Dede' }, buildZikirRoom(100)],
      ['zikirDelta', { delta: 5 }, buildZikirRoom(100)],
    ])('carry the records that %s changed', async (op, payload, newRoom) => {
      const { creator, member, roomId } = await arrangeRoom(newRoom);
      const received = await member.subscribe(roomId);

      const { room, members, tasks, shares } = await creator.write(roomId, op, payload);

      await waitUntil(() => expect(received.changes).toEqual([{ room, members, tasks, shares }]));
    });

    it('announce a join', async () => {
      const { member, outsider, roomId, code } = await arrangeRoom();
      const received = await member.subscribe(roomId);

      await outsider.api.joinRoom(code, 'Zeynep');

      await waitUntil(() =>
        expect(received.changes).toMatchObject([{ members: [{ nickname: 'Zeynep' }] }]),
      );
    });

    it('end for a removed member with the one that removes them', async () => {
      const { creator, member, roomId, memberId } = await arrangeRoom();
      const { room: ownRoom } = await member.api.createRoom(randomUUID(), HATIM);
      const received = await member.subscribe(roomId, ownRoom.id);

      await creator.write(roomId, 'removeMember', { memberId });
      await creator.write(roomId, 'claim');

      // One socket delivers in order, so this event follows any that leaked.
      await member.api.deleteRoom(ownRoom.id);
      await waitUntil(() => expect(received.deletedRoomIds).toEqual([ownRoom.id]));
      expect(received.changes).toMatchObject([{ members: [{ id: memberId, removed: true }] }]);
    });

    it('announce the next room', async () => {
      const { creator, member, roomId } = await arrangeRoom();
      await creator.write(roomId, 'close');
      const received = await member.subscribe(roomId);

      const { room } = await creator.api.restartRoom(roomId, randomUUID(), false);

      await waitUntil(() =>
        expect(received.changes).toMatchObject([{ room: { nextRoomId: room.id } }]),
      );
    });
  });
