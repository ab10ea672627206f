import { useTranslation } from 'react-i18next';

import type { Member, Task } from '@/lib/api/types';
import { formatIndexRuns } from '@/lib/rooms/indexRuns';
import { getTaskType } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

interface RoomLabels {
  /** "You" for the user. */
  getMemberName(member: Member): string;
  /** Undefined for a free task, and while the assignee's record has not arrived. */
  getAssigneeName(task: Task): string | undefined;
  /** "Part 7". */
  getTaskName(index: number): string;
  /** "Sections 41–50". */
  formatTaskList(indexes: number[]): string;
  /** The state, then the assignee and the sync state where they apply. */
  getTaskStatus(task: Task): string[];
  /** For screen readers: "Part 7, Being read, Mehmet". */
  describeTask(task: Task): string;
}

export const useRoomLabels = (view: RoomView): RoomLabels => {
  const { t } = useTranslation();
  const type = getTaskType(view.room);

  const getMemberName = (member: Member): string =>
    member.id === view.memberId ? t('room.you') : member.nickname;

  const getAssigneeName = ({ assigneeId }: Task): string | undefined => {
    const assignee = assigneeId && view.members.find((member) => member.id === assigneeId);
    return assignee ? getMemberName(assignee) : undefined;
  };

  const getTaskName = (index: number): string => t(`room.${type}.task`, { index });

  const getTaskStatus = (task: Task): string[] =>
    [
      t(`room.state.${task.state}`),
      getAssigneeName(task),
      view.waitingTaskIndexes.includes(task.index) ? t('room.waiting') : undefined,
    ].filter((phrase) => phrase !== undefined);

  return {
    getMemberName,
    getAssigneeName,
    getTaskName,
    formatTaskList: (indexes) =>
      t(`room.${type}.list`, { count: indexes.length, indexes: formatIndexRuns(indexes) }),
    getTaskStatus,
    describeTask: (task) => [getTaskName(task.index), ...getTaskStatus(task)].join(', '),
  };
};
