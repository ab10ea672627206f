import type { Member, RoomChanges, RoomWrite, Task, TaskAssignment } from '@/lib/api/types';
import { findActiveMember } from '@/lib/rooms/members';
import { getProgress } from '@/lib/rooms/progress';
import { findLowestFreeIndex } from '@/lib/rooms/tasks';
import { clampDelta, rebalanceShares } from '@/lib/rooms/zikirShares';

const toFreeTask = (task: Task): Task => ({
  ...task,
  state: 'free',
  assigneeId: null,
  doneAt: null,
});

const updateTask = (
  state: RoomChanges,
  index: number,
  update: (task: Task) => Task,
): RoomChanges => ({
  ...state,
  tasks: state.tasks.map((task) => (task.index === index ? update(task) : task)),
});

const assignTasks = (state: RoomChanges, assignments: TaskAssignment[]): RoomChanges => {
  const assigneeIds = new Map(assignments.map(({ index, memberId }) => [index, memberId]));
  const tasks = state.tasks.map((task): Task => {
    const assigneeId = assigneeIds.get(task.index);
    return assigneeId === undefined ? task : { ...task, state: 'assigned', assigneeId };
  });
  return { ...state, tasks };
};

const claimTasks = (state: RoomChanges, memberId: string, indexes: number[]): RoomChanges =>
  assignTasks(
    state,
    indexes.map((index) => ({ index, memberId })),
  );

const withRebalancedShares = (state: RoomChanges): RoomChanges =>
  state.room.type === 'zikir' ? { ...state, shares: rebalanceShares(state) } : state;

const addMember = (state: RoomChanges, member: Member): RoomChanges => {
  const share = {
    roomId: member.roomId,
    memberId: member.id,
    share: 0,
    count: 0,
    lastDeltaSequence: 0,
    lastAppliedDelta: 0,
    updatedAt: member.joinedAt,
    revision: member.revision,
  };
  return withRebalancedShares({
    ...state,
    members: [...state.members, member],
    shares: state.room.type === 'zikir' ? [...state.shares, share] : state.shares,
  });
};

const removeMember = (state: RoomChanges, memberId: string): RoomChanges =>
  withRebalancedShares({
    ...state,
    members: state.members.map((member) =>
      member.id === memberId ? { ...member, removed: true } : member,
    ),
    tasks: state.tasks.map((task) =>
      task.assigneeId === memberId && task.state === 'assigned' ? toFreeTask(task) : task,
    ),
  });

const applyOp = (
  state: RoomChanges,
  actorId: string,
  { op, payload }: RoomWrite,
  timestamp: string,
): RoomChanges => {
  switch (op) {
    case 'claim': {
      const index = payload.index ?? findLowestFreeIndex(state.tasks);
      return claimTasks(state, actorId, index === undefined ? [] : [index]);
    }
    case 'claimBatch':
      return claimTasks(state, actorId, payload.indexes);
    case 'distribute':
      return assignTasks(state, payload.assignments);
    case 'reassign':
      return assignTasks(state, [payload]);
    case 'release':
      return updateTask(state, payload.index, toFreeTask);
    case 'complete':
      return updateTask(state, payload.index, (task) =>
        task.state === 'done'
          ? task
          : { ...task, state: 'done', assigneeId: task.assigneeId ?? actorId, doneAt: timestamp },
      );
    case 'reopen':
      return updateTask(state, payload.index, (task) => {
        if (task.state !== 'done') return task;
        const isAssigneeActive = findActiveMember(state.members, task.assigneeId) !== undefined;
        return isAssigneeActive ? { ...task, state: 'assigned', doneAt: null } : toFreeTask(task);
      });
    case 'addMember':
      return addMember(state, {
        ...payload,
        roomId: state.room.id,
        joinedAt: timestamp,
        removed: false,
        hasApp: false,
        revision: 0,
      });
    case 'removeMember':
      return removeMember(state, payload.memberId);
    case 'leave':
      return removeMember(state, actorId);
    case 'edit':
      return { ...state, room: { ...state.room, ...payload } };
    case 'close':
      return { ...state, room: { ...state.room, status: 'closed' } };
    case 'zikirDelta': {
      const memberId = payload.memberId ?? actorId;
      const shares = state.shares.map((share) =>
        share.memberId === memberId
          ? { ...share, count: share.count + clampDelta(share, payload.delta) }
          : share,
      );
      return { ...state, shares };
    }
  }
};

/**
 * The state after a write that `findRefusal` accepts, as the server would compute it.
 * Revisions are left alone, and untouched records keep their identity.
 */
export const applyWrite = (
  state: RoomChanges,
  actorId: string,
  write: RoomWrite,
  timestamp: string,
): RoomChanges => {
  const next = applyOp(state, actorId, write, timestamp);
  const isTargetReached = getProgress(next).doneCount >= next.room.target;
  return isTargetReached ? { ...next, room: { ...next.room, status: 'completed' } } : next;
};
