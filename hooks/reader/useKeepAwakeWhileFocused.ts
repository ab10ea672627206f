import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

/** The system may refuse the wake lock. The screen then dims as usual, so the user is not told. */
const logWakeLockError = (error: unknown): void => console.info('The wake lock failed', error);

/** Screens stay mounted under other screens and tabs, so the lock follows focus, not mounting. */
export const useKeepAwakeWhileFocused = (): void => {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(logWakeLockError);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logWakeLockError);
    }, [tag]),
  );
};
