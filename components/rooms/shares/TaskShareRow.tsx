import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomRing } from '@/components/rooms/RoomRing';
import { SHARE_RING_SIZE, ShareRow } from '@/components/rooms/shares/ShareRow';
import { useTaskTitle } from '@/hooks/rooms/useTaskTitle';
import { getIndexesInState, type TaskType } from '@/lib/roomStatus/roomTasks';
import { getTaskPath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';
import { getTaskKey, useReadingStore } from '@/stores/readingStore';

interface Props {
  /** A room in which the user has at least one assigned task. */
  view: RoomView;
  type: TaskType;
}

/** Stands for all of the user's tasks in one room, and opens the one that is being read. */
export const TaskShareRow = ({ view, type }: Props): ReactElement => {
  const { t } = useTranslation();
  const { room } = view;
  const indexes = getIndexesInState(view.myTasks, 'assigned');
  const startedIndex = useReadingStore(({ taskRefs }) =>
    indexes.find((index) => getTaskKey(room.id, index) in taskRefs),
  );
  const currentIndex = startedIndex ?? Math.min(...indexes);
  const title = useTaskTitle(room.id, type, currentIndex);
  const otherCount = indexes.length - 1;

  return (
    <ShareRow
      room={room}
      title={title}
      detail={
        otherCount > 0 ? t(`rooms.shares.moreTasks.${type}`, { count: otherCount }) : undefined
      }
      path={getTaskPath(room, currentIndex)}
      ring={<RoomRing view={view} size={SHARE_RING_SIZE} text={String(currentIndex)} />}
    />
  );
};
