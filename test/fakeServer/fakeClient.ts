import type { RoomApi } from '@/lib/api/roomApi';
import type { RoomSocket } from '@/lib/api/roomSocket';
import { copyAsJson, type CallName, type FakeNetwork } from '@/test/fakeServer/fakeNetwork';
import type { FakeServer, Subscriber } from '@/test/fakeServer/fakeServer';

/** The API and the socket of `server`, as one participant sees them through `network`. */
export const createFakeClient = (
  server: FakeServer,
  network: FakeNetwork,
  getParticipantId: () => Promise<string>,
) => {
  const bindCall =
    <Args extends unknown[], Result>(
      name: CallName,
      handle: (participantId: string, ...args: Args) => Result,
    ) =>
    async (...args: Args) => {
      const participantId = await getParticipantId();
      return network.sendCall(name, () => handle(participantId, ...args));
    };

  const api: RoomApi = {
    createRoom: bindCall('createRoom', server.createRoom),
    joinRoom: bindCall('joinRoom', server.joinRoom),
    listRooms: bindCall('listRooms', server.listRooms),
    fetchRoom: bindCall('fetchRoom', server.fetchRoom),
    sendWrite: bindCall('sendWrite', server.sendWrite),
    restartRoom: bindCall('restartRoom', server.restartRoom),
    deleteRoom: bindCall('deleteRoom', server.deleteRoom),
  };

  const socket: RoomSocket = {
    connect: async (listener) => {
      const sendEvent = (deliver: () => void) =>
        network.sendEvent(() => server.subscribers.has(subscriber) && deliver());
      const subscriber: Subscriber = {
        participantId: await bindCall('connect', (participantId) => participantId)(),
        roomIds: new Set(),
        onChanges: (changes) => sendEvent(() => listener.onChanges(copyAsJson(changes))),
        onRoomDeleted: (roomId) => sendEvent(() => listener.onRoomDeleted(roomId)),
      };
      const close = () => {
        server.subscribers.delete(subscriber);
        network.openSockets.delete(dropSocket);
      };
      const dropSocket = () => {
        close();
        listener.onDisconnect();
      };
      server.subscribers.add(subscriber);
      network.openSockets.add(dropSocket);

      const subscribe = bindCall('subscribe', (participantId, roomId: string) => {
        server.fetchRoom(participantId, roomId);
        subscriber.roomIds.add(roomId);
      });
      return { subscribe, close };
    },
  };

  return { api, socket };
};
