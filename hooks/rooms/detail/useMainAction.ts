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
  onPress(): void;
}

/** The button at the foot of the room; null when the user has nothing to start. */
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
  if (room.status !== 'open') {
    const canRestart = view.isCreator && room.nextRoomId === null;
    return canRestart ? { label: t('room.restart.action'), onPress: onRestart } : null;
  }
  if (room.type === 'zikir') {
    return {
      label: t('room.zikir.openCounter'),
      onPress: () => router.push(getCounterPath({ roomId: room.id })),
    };
  }

  const index = findLowestFreeIndex(view.tasks);
  if (index === undefined) return null;
  return {
    label: t(`room.${room.type}.takeNext`, { index }),
    isLoading: view.waitingClaimCount > 0 && !isOffline,
    onPress: () => roomSync.takeTask(room.id),
  };
};
