import type { EvictionCode } from '@/lib/api/roomError';
import type { ErrorCode, Room, RoomWrite } from '@/lib/api/types';

/** Something that the user must be told once, usually in a toast. */
export type SyncNotice =
  | { kind: 'writeRefused'; room: Room; code: ErrorCode; write: RoomWrite }
  | { kind: 'countsNotAdded'; room: Room; count: number; reason: 'limit' | 'roomFinished' }
  | { kind: 'roomEvicted'; room: Room; code: EvictionCode }
  | { kind: 'storageFailed' };

export type NoticeListener = (notice: SyncNotice) => void;

export const createRefusalNotice = (room: Room, write: RoomWrite, code: ErrorCode): SyncNotice => {
  const isRoomFinished = code === 'room_closed' || code === 'room_completed';
  return write.op === 'zikirDelta' && write.payload.delta > 0 && isRoomFinished
    ? { kind: 'countsNotAdded', room, count: write.payload.delta, reason: 'roomFinished' }
    : { kind: 'writeRefused', room, code, write };
};
