import type { RoomState, RoomWrite, ZikirDeltaWrite } from '@/lib/api/types';
import { recordDelta, undoCounts, type UndoHistory } from '@/lib/rooms/undoHistory';

/** The largest `delta` that the server accepts, in either direction. */
export const MAX_DELTA = 10_000_000;

export type PendingWrite = RoomWrite & {
  id: string;
  createdAt: string;
  /** Assigned just before the first send. While it is null the write may still be changed. */
  sequence: number | null;
};

export interface WriteQueue {
  writes: PendingWrite[];
  /** The last sequence assigned on this device, refused writes included. */
  lastSequence: number;
  /** By member id. */
  undoHistories: Record<string, UndoHistory>;
}

export const EMPTY_QUEUE: WriteQueue = { writes: [], lastSequence: 0, undoHistories: {} };

export const getShareOwnerId = (write: ZikirDeltaWrite, ownMemberId: string): string =>
  write.payload.memberId ?? ownMemberId;

export const hasPendingLeave = ({ writes }: WriteQueue): boolean =>
  writes.some(({ op }) => op === 'leave');

/** Appends `write`, or merges it into a never-sent delta for the same share at the tail. */
export const appendWrite = (queue: WriteQueue, write: PendingWrite): WriteQueue => {
  const tail = queue.writes[queue.writes.length - 1];
  if (write.op === 'zikirDelta' && tail?.op === 'zikirDelta' && tail.sequence === null) {
    const delta = tail.payload.delta + write.payload.delta;
    if (tail.payload.memberId === write.payload.memberId && Math.abs(delta) <= MAX_DELTA) {
      const merged = delta === 0 ? [] : [{ ...tail, payload: { ...tail.payload, delta } }];
      return { ...queue, writes: [...queue.writes.slice(0, -1), ...merged] };
    }
  }
  return { ...queue, writes: [...queue.writes, write] };
};

const setUndoHistory = (queue: WriteQueue, memberId: string, history: UndoHistory): WriteQueue => ({
  ...queue,
  undoHistories: { ...queue.undoHistories, [memberId]: history },
});

/**
 * Makes the head ready to send: assigns its sequence, and reduces an undo to the counts that the
 * room received, which is known only now that every earlier write has been answered.
 * An undo that is reduced to nothing is dropped, and the next write takes its place.
 */
export const sealHead = (queue: WriteQueue, confirmed: RoomState): WriteQueue => {
  const [head, ...rest] = queue.writes;
  if (!head || head.sequence !== null) return queue;
  const sequence = Math.max(queue.lastSequence, confirmed.lastSequence) + 1;
  if (head.op !== 'zikirDelta' || head.payload.delta > 0) {
    return { ...queue, lastSequence: sequence, writes: [{ ...head, sequence }, ...rest] };
  }
  const memberId = getShareOwnerId(head, confirmed.memberId);
  const undo = undoCounts(queue.undoHistories[memberId] ?? [], -head.payload.delta);
  const next = setUndoHistory(queue, memberId, undo.history);
  if (undo.appliedCount === 0) return sealHead({ ...next, writes: rest }, confirmed);
  const payload = { ...head.payload, delta: -undo.appliedCount };
  return { ...next, lastSequence: sequence, writes: [{ ...head, payload, sequence }, ...rest] };
};

/** Removes the accepted head. `appliedDelta` is how much of a delta the room received. */
export const removeHead = (
  queue: WriteQueue,
  ownMemberId: string,
  appliedDelta: number,
): WriteQueue => {
  const [head, ...writes] = queue.writes;
  if (head?.op !== 'zikirDelta') return { ...queue, writes };
  const memberId = getShareOwnerId(head, ownMemberId);
  const history = recordDelta(
    queue.undoHistories[memberId] ?? [],
    head.payload.delta,
    appliedDelta,
  );
  return setUndoHistory({ ...queue, writes }, memberId, history);
};

const listClaimedIndexes = (write: PendingWrite | undefined): number[] => {
  if (write?.op === 'claim' && write.payload.index !== undefined) return [write.payload.index];
  return write?.op === 'claimBatch' ? write.payload.indexes : [];
};

/**
 * Removes the refused head and, for a claim, the queued release of each task it named. The
 * creator may release any task, so that release would take it from the member who got it first.
 */
export const removeRefusedHead = (queue: WriteQueue): WriteQueue => {
  const [head, ...rest] = queue.writes;
  const lostIndexes = new Set(listClaimedIndexes(head));
  const writes = rest.filter(
    (write) => !(write.op === 'release' && lostIndexes.delete(write.payload.index)),
  );
  return { ...queue, writes };
};
