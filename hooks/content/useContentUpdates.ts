import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { createUpdateScheduler } from '@/lib/content/updateScheduler';

/** Updates packs silently while the app is in the foreground. Mount it once, at the root. */
export const useContentUpdates = (): void => {
  const { content } = useServices();

  useEffect(() => {
    const scheduler = createUpdateScheduler(content);
    scheduler.resume();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduler.resume();
      else scheduler.pause();
    });
    return () => {
      subscription.remove();
      scheduler.pause();
    };
  }, [content]);
};
