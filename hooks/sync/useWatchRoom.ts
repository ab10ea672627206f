import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Refetches the room while the screen is focused, and flushes its taps when the user leaves. */
export const useWatchRoom = (roomId: string | undefined): void => {
  const { roomSync } = useServices();
  useFocusEffect(
    useCallback(
      () => (roomId === undefined ? undefined : roomSync.watchRoom(roomId)),
      [roomSync, roomId],
    ),
  );
};
