import type { RoomChanges, RoomState, Task, ZikirShare } from '@/lib/api/types';
import { getProgress, type RoomProgress } from '@/lib/rooms/progress';
import { findShare } from '@/lib/rooms/zikirShares';
import { isUnindexedClaim, reapplyWrites } from '@/lib/sync/reapplyWrites';
import { reuseRecords, reuseValue } from '@/lib/sync/reuseRecords';
import { getShareOwnerId, type PendingWrite, type WriteQueue } from '@/lib/sync/writeQueue';

/**
 * What a screen shows: the confirmed state with the pending writes reapplied. `members` is in
 * joining order and includes removed ones; `tasks` is in index order. Every record, list and
 * field keeps its identity while its content is unchanged.
 */
export interface RoomView extends RoomChanges {
  /** The user's own member id in this room. */
  memberId: string;
  isCreator: boolean;
  progress: RoomProgress;
  /** The user's assigned and done tasks. */
  myTasks: Task[];
  /** Null unless the room is a zikir room. */
  myShare: ZikirShare | null;
  /** Tasks whose shown state the server has not confirmed. */
  waitingTaskIndexes: number[];
  /** By member id: the part of the shown count that the server has not confirmed. */
  waitingCounts: Record<string, number>;
  /** "Take a task" claims for which the server has not yet named a task. */
  waitingClaimCount: number;
  pendingWriteCount: number;
  /** The user's latest count has never been sent, so an undo can still change it. */
  hasUnsentCount: boolean;
}

const getWaitingCounts = (
  confirmed: RoomState,
  { shares }: RoomChanges,
  { writes }: WriteQueue,
): Record<string, number> => {
  const waitingCounts: Record<string, number> = {};
  for (const write of writes) {
    if (write.op !== 'zikirDelta') continue;
    const memberId = getShareOwnerId(write, confirmed.memberId);
    const confirmedCount = findShare(confirmed.shares, memberId)?.count ?? 0;
    waitingCounts[memberId] = (findShare(shares, memberId)?.count ?? 0) - confirmedCount;
  }
  return waitingCounts;
};

const isUnsentCount = (write: PendingWrite | undefined, memberId: string): boolean =>
  write?.op === 'zikirDelta' &&
  write.sequence === null &&
  write.payload.delta > 0 &&
  getShareOwnerId(write, memberId) === memberId;

export const buildRoomView = (
  confirmed: RoomState,
  queue: WriteQueue,
  previous?: RoomView,
): RoomView => {
  const { memberId } = confirmed;
  const state = reapplyWrites(confirmed, queue);
  const { room, members, tasks, shares } = reuseRecords(previous ?? state, state);
  const myTasks = tasks.filter((task) => task.assigneeId === memberId);
  const waitingTaskIndexes = state.tasks
    .filter((task, position) => task !== confirmed.tasks[position])
    .map((task) => task.index);

  return reuseValue(previous, {
    room,
    members,
    tasks,
    shares,
    memberId,
    isCreator: state.room.creatorId === memberId,
    progress: reuseValue(previous?.progress, getProgress(state)),
    myTasks: reuseValue(previous?.myTasks, myTasks),
    myShare: findShare(shares, memberId) ?? null,
    waitingTaskIndexes: reuseValue(previous?.waitingTaskIndexes, waitingTaskIndexes),
    waitingCounts: reuseValue(previous?.waitingCounts, getWaitingCounts(confirmed, state, queue)),
    waitingClaimCount: queue.writes.filter(isUnindexedClaim).length,
    pendingWriteCount: queue.writes.length,
    hasUnsentCount: isUnsentCount(queue.writes[queue.writes.length - 1], memberId),
  });
};

/** True while the user has something left to read or count in an open room. */
export const hasOpenShare = ({ room, myTasks, myShare }: RoomView): boolean =>
  room.status === 'open' &&
  (myShare ? myShare.count < myShare.share : myTasks.some(({ state }) => state === 'assigned'));

/** Open rooms first, then the newest first. Activity does not reorder the list. */
export const sortRoomViews = (views: RoomView[]): RoomView[] =>
  [...views].sort(
    (a, b) =>
      Number(b.room.status === 'open') - Number(a.room.status === 'open') ||
      Date.parse(b.room.createdAt) - Date.parse(a.room.createdAt),
  );
