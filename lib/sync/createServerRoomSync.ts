import { createHttpRoomApi } from '@/lib/api/httpRoomApi';
import { createSocketIoRoomSocket } from '@/lib/api/socketIoRoomSocket';
import type { SecureStorage } from '@/lib/device/secureStorage';
import { createIdentity } from '@/lib/identity/identity';
import { createRoomSync, type RoomSyncOptions } from '@/lib/sync/createRoomSync';
import type { RoomSync } from '@/lib/sync/roomSync';

interface Options extends Pick<RoomSyncOptions, 'storage' | 'createId'> {
  serverUrl: string;
  secureStorage: SecureStorage;
}

/** A `RoomSync` on the server at `serverUrl`. It does nothing until it is started. */
export const createServerRoomSync = (options: Options): RoomSync => {
  const { serverUrl, secureStorage, storage, createId } = options;
  const identity = createIdentity(secureStorage, createId);
  const access = { serverUrl, getParticipantId: identity.getOrCreateParticipantId };
  return createRoomSync({
    api: createHttpRoomApi(access),
    socket: createSocketIoRoomSocket(access),
    identity,
    storage,
    createId,
  });
};
