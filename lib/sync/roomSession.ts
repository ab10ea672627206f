import type { RoomApi } from '@/lib/api/roomApi';
import type { EvictionCode } from '@/lib/api/roomError';
import type { NoticeListener } from '@/lib/sync/notices';
import { createRoomFetcher, type RoomFetcher } from '@/lib/sync/roomFetcher';
import type { RoomPersistence, StoredRoom } from '@/lib/sync/roomPersistence';
import { createRoomReplica, type RoomReplica } from '@/lib/sync/roomReplica';
import { hasPendingLeave } from '@/lib/sync/writeQueue';
import { createWriteSender, type WriteSender } from '@/lib/sync/writeSender';

/** One membership of one room, from joining or loading it until eviction. */
export interface RoomSession {
  replica: RoomReplica;
  fetcher: RoomFetcher;
  sender: WriteSender;
  /** Marks a coming eviction as the user's own doing, which needs no notice. */
  expectEviction(): void;
  evict(code: EvictionCode): void;
  stop(): void;
}

export interface SessionDependencies {
  api: RoomApi;
  persistence: RoomPersistence;
  emitNotice: NoticeListener;
}

interface Options extends SessionDependencies {
  roomId: string;
  stored: StoredRoom;
  /** True when `stored.snapshot` has just come from the server. */
  hasFetched: boolean;
  onChange: () => void;
  onEvicted: () => void;
}

export const createRoomSession = (options: Options): RoomSession => {
  const { api, persistence, emitNotice, roomId, stored, hasFetched } = options;
  let isEvictionExpected = false;

  const stop = (): void => {
    replica.close();
    fetcher.stop();
    sender.stop();
  };

  const evict = (code: EvictionCode): void => {
    if (replica.isClosed()) return;
    stop();
    void persistence.removeRoom(roomId);
    options.onEvicted();
    const room = replica.getSnapshot()?.state.room;
    if (room && !isEvictionExpected && !hasPendingLeave(replica.getQueue())) {
      emitNotice({ kind: 'roomEvicted', room, code });
    }
  };

  const handleChange = (): void => {
    const state = replica.getSnapshot()?.state;
    const isRemoved = state?.members.some(({ id, removed }) => removed && id === state.memberId);
    if (isRemoved) evict('member_removed');
    else options.onChange();
  };

  const replica = createRoomReplica(roomId, stored, persistence, handleChange);
  const fetcher = createRoomFetcher({ api, replica, hasFetched, onEviction: evict });
  const sender = createWriteSender({ api, replica, fetcher, emitNotice, onEviction: evict });

  return {
    replica,
    fetcher,
    sender,
    expectEviction: () => {
      isEvictionExpected = true;
    },
    evict,
    stop,
  };
};
