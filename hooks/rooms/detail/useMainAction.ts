import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useIsOffline } from '@/hooks/sync/useIsOffline';
import { useRoomSelector } from '@/hooks/sync/useRoomView';
import { findLowestFreeIndex } from '@/lib/rooms/tasks';
import { getCounterPath, getRoomPath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';

interface MainAction {
  label: string;
  isLoading?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** The button at the foot of the room; null while an open room has no free task. */
export const useMainAction = (view: RoomView, onRestart: () => void): MainAction | null => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const isOffline = useIsOffline();
  const { room } = view;
  // Undefined if the user has left the next room, or if it was deleted.
  const nextRoomId = useRoomSelector(room.nextRoomId ?? undefined, (next) => next.room.id);

  if (nextRoomId !== undefined) {
    return {
      label: t('room.restart.openNext'),
      onPress: () => router.replace(getRoomPath(nextRoomId)),
    };
  }
  const isFinished = room.status !== 'open';
  if (isFinished && view.isCreator && room.nextRoomId === null) {
    return { label: t('room.restart.action'), onPress: onRestart };
  }
  if (room.type === 'zikir') {
    return {
      label: t('room.zikir.openCounter'),
      disabled: isFinished,
      onPress: () => router.push(getCounterPath({ roomId: room.id })),
    };
  }

  const takeTask = (): void => void roomSync.takeTask(room.id);
  if (isFinished) return { label: t('room.task.takeAny'), disabled: true, onPress: takeTask };
  const index = findLowestFreeIndex(view.tasks);
  if (index === undefined) return null;
  return {
    label: t(`room.${room.type}.takeNext`, { index }),
    isLoading: view.waitingClaimCount > 0 && !isOffline,
    onPress: takeTask,
  };
};
