import type { RoomDetails, RoomWrite, TaskAssignment } from '@/lib/api/types';
import { findRefusal } from '@/lib/rooms/findRefusal';
import { findLowestFreeIndex } from '@/lib/rooms/tasks';
import type { NoticeListener } from '@/lib/sync/notices';
import type { SessionRegistry } from '@/lib/sync/sessionRegistry';
import type { SyncStore } from '@/lib/sync/syncStore';
import { MAX_DELTA } from '@/lib/sync/writeQueue';

/**
 * The edits that work offline. Each shows in the room's view at once and returns true. One that
 * the view already rules out returns false, with the notice that the server's refusal would give.
 */
export interface WriteActions {
  /** Online the server picks the lowest free task; offline, the app does. */
  takeTask(roomId: string): boolean;
  /** All or nothing. */
  claimTasks(roomId: string, indexes: number[]): boolean;
  distributeTasks(roomId: string, assignments: TaskAssignment[]): boolean;
  releaseTask(roomId: string, index: number): boolean;
  completeTask(roomId: string, index: number): boolean;
  reopenTask(roomId: string, index: number): boolean;
  reassignTask(roomId: string, index: number, memberId: string): boolean;
  /** Adds a person without the app. */
  addMember(roomId: string, nickname: string): boolean;
  removeMember(roomId: string, memberId: string): boolean;
  leaveRoom(roomId: string): boolean;
  editRoom(roomId: string, details: RoomDetails): boolean;
  closeRoom(roomId: string): boolean;
  /**
   * Adds `amount` (default 1) to the user's share, or to that of a person without the app.
   * A finished room returns false without a notice, which would repeat on every tap.
   */
  countZikir(roomId: string, amount?: number, memberId?: string): boolean;
  /** Takes back the last `amount` counted, except any that the count limit had cut off. */
  undoZikir(roomId: string, amount?: number, memberId?: string): boolean;
}

interface Options {
  store: SyncStore;
  registry: SessionRegistry;
  createId: () => string;
  emitNotice: NoticeListener;
}

const assertAmount = (amount: number): number => {
  if (Number.isInteger(amount) && amount >= 1 && amount <= MAX_DELTA) return amount;
  throw new RangeError(`amount must be an integer from 1 to ${MAX_DELTA}; received ${amount}`);
};

export const createWriteActions = (options: Options): WriteActions => {
  const { store, registry, createId, emitNotice } = options;

  const enqueueWrite = (roomId: string, write: RoomWrite): void => {
    const createdAt = new Date().toISOString();
    registry
      .getSession(roomId)
      ?.sender.enqueue({ ...write, id: createId(), createdAt, sequence: null });
  };

  const submitWrite = (roomId: string, write: RoomWrite): boolean => {
    const view = store.getState().roomViews[roomId];
    if (!view) return false;
    const code = findRefusal(view, view.memberId, write);
    if (code === null) enqueueWrite(roomId, write);
    else emitNotice({ kind: 'writeRefused', room: view.room, code, write });
    return code === null;
  };

  const submitDelta = (roomId: string, delta: number, memberId?: string): boolean => {
    const view = store.getState().roomViews[roomId];
    const session = registry.getSession(roomId);
    const room = session?.replica.getSnapshot()?.state.room;
    if (!view || !session || !room) return false;
    const isOwnShare = memberId === undefined || memberId === view.memberId;
    const write: RoomWrite = {
      op: 'zikirDelta',
      payload: isOwnShare ? { delta } : { delta, memberId },
    };
    // Checked against the confirmed room, so that an unsent count that reaches the target can
    // still be undone.
    if (findRefusal({ ...view, room }, view.memberId, write) !== null) return false;
    enqueueWrite(roomId, write);
    if (store.getState().roomViews[roomId]?.room.status !== view.room.status) {
      void session.sender.flush();
    }
    return true;
  };

  return {
    takeTask: (roomId) => {
      const { isOffline, roomViews } = store.getState();
      const index = isOffline ? findLowestFreeIndex(roomViews[roomId]?.tasks ?? []) : undefined;
      return submitWrite(roomId, { op: 'claim', payload: index === undefined ? {} : { index } });
    },
    claimTasks: (roomId, indexes) =>
      indexes.length > 0 && submitWrite(roomId, { op: 'claimBatch', payload: { indexes } }),
    distributeTasks: (roomId, assignments) =>
      assignments.length > 0 && submitWrite(roomId, { op: 'distribute', payload: { assignments } }),
    releaseTask: (roomId, index) => submitWrite(roomId, { op: 'release', payload: { index } }),
    completeTask: (roomId, index) => submitWrite(roomId, { op: 'complete', payload: { index } }),
    reopenTask: (roomId, index) => submitWrite(roomId, { op: 'reopen', payload: { index } }),
    reassignTask: (roomId, index, memberId) =>
      submitWrite(roomId, { op: 'reassign', payload: { index, memberId } }),
    addMember: (roomId, nickname) =>
      submitWrite(roomId, { op: 'addMember', payload: { id: createId(), nickname } }),
    removeMember: (roomId, memberId) =>
      submitWrite(roomId, { op: 'removeMember', payload: { memberId } }),
    leaveRoom: (roomId) => submitWrite(roomId, { op: 'leave', payload: {} }),
    editRoom: (roomId, { title, note, duaDate }) =>
      submitWrite(roomId, { op: 'edit', payload: { title, note, duaDate } }),
    closeRoom: (roomId) => submitWrite(roomId, { op: 'close', payload: {} }),
    countZikir: (roomId, amount = 1, memberId) =>
      submitDelta(roomId, assertAmount(amount), memberId),
    undoZikir: (roomId, amount = 1, memberId) =>
      submitDelta(roomId, -assertAmount(amount), memberId),
  };
};
