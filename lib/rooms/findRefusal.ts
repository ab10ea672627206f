import type { ErrorCode, RoomChanges, RoomWrite, TaskAssignment } from '@/lib/api/types';
import {
  findActiveMember,
  getActiveMembers,
  isNicknameTaken,
  MAX_MEMBER_COUNT,
} from '@/lib/rooms/members';
import { findLowestFreeIndex, findTask } from '@/lib/rooms/tasks';

type Op = RoomWrite['op'];

const CREATOR_OPS: Op[] = ['distribute', 'reassign', 'addMember', 'removeMember', 'edit', 'close'];
const TASK_OPS: Op[] = [
  'claim',
  'claimBatch',
  'distribute',
  'release',
  'complete',
  'reopen',
  'reassign',
];

const findClaimRefusal = ({ tasks }: RoomChanges, indexes: number[]): ErrorCode | null => {
  const states = indexes.map((index) => findTask(tasks, index)?.state);
  if (states.includes(undefined)) return 'validation_failed';
  return states.every((state) => state === 'free') ? null : 'task_taken';
};

const hasUnknownMember = ({ members }: RoomChanges, assignments: TaskAssignment[]): boolean =>
  assignments.some(({ memberId }) => !findActiveMember(members, memberId));

const findOpRefusal = (
  state: RoomChanges,
  actorId: string,
  { op, payload }: RoomWrite,
): ErrorCode | null => {
  const { room, members, tasks } = state;
  const isCreator = actorId === room.creatorId;
  switch (op) {
    case 'claim':
      if (payload.index !== undefined) return findClaimRefusal(state, [payload.index]);
      return findLowestFreeIndex(tasks) === undefined ? 'no_free_task' : null;
    case 'claimBatch':
      return findClaimRefusal(state, payload.indexes);
    case 'distribute': {
      if (hasUnknownMember(state, payload.assignments)) return 'member_not_found';
      const indexes = payload.assignments.map(({ index }) => index);
      return findClaimRefusal(state, indexes);
    }
    case 'release':
    case 'complete':
    case 'reopen': {
      const task = findTask(tasks, payload.index);
      if (!task) return 'validation_failed';
      if (!isCreator && task.assigneeId !== actorId) return 'not_assignee';
      return op === 'release' && task.state !== 'assigned' ? 'not_assignee' : null;
    }
    case 'reassign': {
      const task = findTask(tasks, payload.index);
      if (!task) return 'validation_failed';
      if (hasUnknownMember(state, [payload])) return 'member_not_found';
      return task.state === 'done' ? 'task_taken' : null;
    }
    case 'addMember':
      if (members.some(({ id }) => id === payload.id)) return 'id_taken';
      if (getActiveMembers(members).length >= MAX_MEMBER_COUNT) return 'room_full';
      return isNicknameTaken(members, payload.nickname) ? 'nickname_taken' : null;
    case 'removeMember':
      if (payload.memberId === actorId) return 'creator_cannot_leave';
      return findActiveMember(members, payload.memberId) ? null : 'member_not_found';
    case 'leave':
      return isCreator ? 'creator_cannot_leave' : null;
    case 'zikirDelta': {
      if (payload.memberId === undefined || payload.memberId === actorId) return null;
      if (!isCreator) return 'creator_only';
      const member = findActiveMember(members, payload.memberId);
      if (!member) return 'member_not_found';
      return member.hasApp ? 'not_assignee' : null;
    }
    case 'edit':
    case 'close':
      return null;
  }
};

/** The code with which the server would refuse `write` in `state`, or null if it would apply it. */
export const findRefusal = (
  state: RoomChanges,
  actorId: string,
  write: RoomWrite,
): ErrorCode | null => {
  const { status, type, creatorId } = state.room;
  if (status !== 'open') return status === 'closed' ? 'room_closed' : 'room_completed';
  if (CREATOR_OPS.includes(write.op) && actorId !== creatorId) return 'creator_only';
  const isWrongType = type === 'zikir' ? TASK_OPS.includes(write.op) : write.op === 'zikirDelta';
  return isWrongType ? 'wrong_room_type' : findOpRefusal(state, actorId, write);
};
