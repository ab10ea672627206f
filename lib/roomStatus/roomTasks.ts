import type { Room, RoomWrite, Task } from '@/lib/api/types';
import { findRefusal } from '@/lib/rooms/findRefusal';
import type { RoomView } from '@/lib/sync/roomView';

export type TaskType = 'hatim' | 'cevsen';

/** Selects the wording for the tasks of `room`: parts or sections. */
export const getTaskType = (room: Room): TaskType => (room.type === 'hatim' ? 'hatim' : 'cevsen');

export const getIndexesInState = (tasks: Task[], state: Task['state']): number[] =>
  tasks.filter((task) => task.state === state).map((task) => task.index);

/** Each assignee's tasks, ordered by the assignee's lowest index. Free tasks are left out. */
export const groupTasksByAssignee = (tasks: Task[]): Map<string, Task[]> => {
  const groups = new Map<string, Task[]>();
  for (const task of tasks) {
    if (task.assigneeId === null) continue;
    groups.set(task.assigneeId, [...(groups.get(task.assigneeId) ?? []), task]);
  }
  return groups;
};

export const canWrite = (view: RoomView, write: RoomWrite): boolean =>
  findRefusal(view, view.memberId, write) === null;

export type TaskAction = 'take' | 'complete' | 'reopen' | 'assign' | 'reassign' | 'release';

/** The actions that would change `task` and that the user may take, in display order. */
export const listTaskActions = (view: RoomView, { index, state }: Task): TaskAction[] => {
  const payload = { index };
  const canReassign = canWrite(view, {
    op: 'reassign',
    payload: { index, memberId: view.memberId },
  });
  const candidates: [TaskAction, boolean][] = [
    ['take', canWrite(view, { op: 'claim', payload })],
    ['complete', state !== 'done' && canWrite(view, { op: 'complete', payload })],
    ['reopen', state === 'done' && canWrite(view, { op: 'reopen', payload })],
    [state === 'free' ? 'assign' : 'reassign', canReassign],
    ['release', canWrite(view, { op: 'release', payload })],
  ];
  return candidates.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
};
