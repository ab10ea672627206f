import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Opens the screen of a tapped reminder, with its tab's first screen beneath it. */
export const useNotificationTaps = (): void => {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((path) => router.navigate(path, { withAnchor: true })),
    [notifications],
  );
};
