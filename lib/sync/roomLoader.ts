import type { Identity } from '@/lib/identity/identity';
import { createRetryingTask, type RetryingTask } from '@/lib/sync/retryingTask';
import type { RoomPersistence } from '@/lib/sync/roomPersistence';
import type { SessionRegistry } from '@/lib/sync/sessionRegistry';
import type { SyncStore } from '@/lib/sync/syncStore';

interface Options {
  identity: Identity;
  persistence: RoomPersistence;
  registry: SessionRegistry;
  store: SyncStore;
  onLoaded: () => void;
}

/** A task that opens the stored rooms once, retrying while the device cannot read them. */
export const createRoomLoader = (options: Options): RetryingTask => {
  const { identity, persistence, registry, store, onLoaded } = options;

  const loadRooms = async (): Promise<void> => {
    const [hasIdentity, rooms] = await Promise.all([
      identity.hasParticipantId(),
      persistence.loadRooms(),
    ]);
    // Rooms without an identity come from another phone's backup, and can never be written to.
    if (hasIdentity) rooms.forEach((stored, roomId) => registry.openRoom(roomId, stored));
    else await Promise.all([...rooms.keys()].map(persistence.removeRoom));
  };

  return createRetryingTask(async () => {
    if (store.getState().loadStatus === 'loaded') return;
    try {
      await loadRooms();
    } catch (error) {
      store.setState({ loadStatus: 'failed' });
      throw error;
    }
    store.setState({ loadStatus: 'loaded' });
    onLoaded();
  });
};
