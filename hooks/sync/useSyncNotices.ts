import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { NoticeListener } from '@/lib/sync/notices';

/** Calls `listener` with each notice. Only one component, at the root, should show them. */
export const useSyncNotices = (listener: NoticeListener): void => {
  const { roomSync } = useServices();
  useEffect(() => roomSync.subscribeToNotices(listener), [roomSync, listener]);
};
