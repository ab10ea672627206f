import { useTranslation } from 'react-i18next';

import { formatIndexRuns } from '@/lib/rooms/indexRuns';
import { getFreeIndexes } from '@/lib/rooms/tasks';
import { getIndexesInState } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

/** One line for a room's card: the user's open share, or else what is left to take. */
export const useShareSummary = (view: RoomView): string => {
  const { t } = useTranslation();
  const { room, tasks, myTasks, myShare } = view;

  if (room.type === 'zikir') {
    return myShare && myShare.count < myShare.share
      ? t('rooms.list.myCount', { doneCount: myShare.count, share: myShare.share })
      : t('rooms.list.shareDone');
  }

  const assignedIndexes = getIndexesInState(myTasks, 'assigned');
  if (assignedIndexes.length > 0) {
    return t(`rooms.list.myTasks.${room.type}`, {
      count: assignedIndexes.length,
      indexes: formatIndexRuns(assignedIndexes),
    });
  }

  const freeCount = getFreeIndexes(tasks).length;
  if (freeCount > 0) return t(`rooms.list.freeTasks.${room.type}`, { count: freeCount });
  return myTasks.length > 0 ? t('rooms.list.shareDone') : t('rooms.list.allTaken');
};
