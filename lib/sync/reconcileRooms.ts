import type { RoomApi } from '@/lib/api/roomApi';
import type { SessionRegistry } from '@/lib/sync/sessionRegistry';

/** Compares the server's room list with the stored rooms, and fetches those that differ. */
export const reconcileRooms = async (api: RoomApi, registry: SessionRegistry): Promise<void> => {
  const revisions = new Map((await api.listRooms()).map(({ id, revision }) => [id, revision]));
  // An unlisted room is fetched, not evicted: the list may predate its creation, and only the
  // fetch tells why the room is gone.
  for (const { replica, fetcher } of registry.listSessions()) {
    const isCurrent = revisions.get(replica.roomId) === replica.getSnapshot()?.fetchedRevision;
    if (!isCurrent) void fetcher.runNow();
  }
  for (const roomId of revisions.keys()) {
    if (!registry.getSession(roomId)) registry.openRoom(roomId);
  }
};
