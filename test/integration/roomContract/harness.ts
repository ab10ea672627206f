import { randomUUID } from 'node:crypto';

import type { RoomApi } from '@/lib/api/roomApi';
import type { RoomConnection, RoomSocket } from '@/lib/api/roomSocket';
import type { NewRoom, RoomChanges } from '@/lib/api/types';
import { HATIM } from '@/test/fakeServer/arrangeRoom';

type CreateClient = (getParticipantId: () => Promise<string>) => {
  api: RoomApi;
  socket: RoomSocket;
};

export type Harness = ReturnType<typeof createHarness>;

export const expectRefusal = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

export const createHarness = (createClient: CreateClient) => {
  const connections: RoomConnection[] = [];

  const createParticipant = () => {
    const participantId = randomUUID();
    const { api, socket } = createClient(async () => participantId);
    let sequence = 0;
    return {
      api,
      write: (roomId: string, op, payload = {}) =>
        api.sendWrite(roomId, ++sequence, { op, payload }),
      subscribe: async (...roomIds: string[]) => {
        const received = { changes: [] as RoomChanges[], deletedRoomIds: [] as string[] };
        const connection = await socket.connect({
          onChanges: (changes) => received.changes.push(changes),
          onRoomDeleted: (roomId) => received.deletedRoomIds.push(roomId),
          onDisconnect: jest.fn(),
        });
        connections.push(connection);
        for (const roomId of roomIds) await connection.subscribe(roomId);
        return received;
      },
    };
  };

  /** A room that Ayşe created and Mehmet joined. */
  const arrangeRoom = async (newRoom: NewRoom = HATIM) => {
    const [creator, member, outsider] = [1, 2, 3].map(createParticipant);
    const { room } = await creator.api.createRoom(randomUUID(), newRoom);
    const { memberId } = await member.api.joinRoom(room.code, 'Mehmet');
    return {
      creator,
      member,
      outsider,
      roomId: room.id,
      code: room.code,
      creatorId: room.creatorId,
      memberId,
    };
  };

  return {
    createParticipant,
    arrangeRoom,
    closeConnections: () => connections.splice(0).forEach((connection) => connection.close()),
  };
};
