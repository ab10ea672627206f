import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

/** Starts the room sync and keeps it informed of the app's state. Call it once, at the root. */
export const useRoomSyncLifecycle = (): void => {
  const { roomSync } = useServices();
  useEffect(() => {
    // `inactive` (a share sheet, the app switcher) is too brief to close the socket for.
    const handleAppState = (state: string): void => roomSync.setForeground(state !== 'background');
    handleAppState(AppState.currentState);
    void roomSync.start();
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [roomSync]);
};
