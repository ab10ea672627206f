import type { RoomChanges, RoomState } from '@/lib/api/types';
import { applyWrite } from '@/lib/rooms/applyWrite';
import { findRefusal } from '@/lib/rooms/findRefusal';
import { findShare } from '@/lib/rooms/zikirShares';
import {
  getShareOwnerId,
  removeHead,
  sealHead,
  type PendingWrite,
  type WriteQueue,
} from '@/lib/sync/writeQueue';

/** The server chooses the task of such a claim, so nothing can be shown for it yet. */
export const isUnindexedClaim = (write: PendingWrite): boolean =>
  write.op === 'claim' && write.payload.index === undefined;

const reapplyWrite = (
  state: RoomChanges,
  { memberId, lastSequence }: RoomState,
  write: PendingWrite,
): { state: RoomChanges; appliedDelta: number } => {
  const ownerId = write.op === 'zikirDelta' ? getShareOwnerId(write, memberId) : null;
  const share = ownerId === null ? undefined : findShare(state.shares, ownerId);
  // A fetch or an event can bring a write's effect before its response does.
  const reflectedSequence = Math.max(lastSequence, share?.lastDeltaSequence ?? 0);
  if (write.sequence !== null && write.sequence <= reflectedSequence) {
    return { state, appliedDelta: share?.lastAppliedDelta ?? 0 };
  }
  if (isUnindexedClaim(write) || findRefusal(state, memberId, write) !== null) {
    return { state, appliedDelta: 0 };
  }
  const next = applyWrite(state, memberId, write, write.createdAt);
  const nextShare = share && findShare(next.shares, share.memberId);
  return { state: next, appliedDelta: share && nextShare ? nextShare.count - share.count : 0 };
};

/** The state that the server would reach if it received the queue now. */
export const reapplyWrites = (confirmed: RoomState, queue: WriteQueue): RoomChanges => {
  let state: RoomChanges = confirmed;
  let remaining = sealHead(queue, confirmed);
  for (let head = remaining.writes[0]; head; head = remaining.writes[0]) {
    const result = reapplyWrite(state, confirmed, head);
    state = result.state;
    remaining = sealHead(removeHead(remaining, confirmed.memberId, result.appliedDelta), confirmed);
  }
  return state;
};
