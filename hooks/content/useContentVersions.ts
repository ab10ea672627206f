import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ContentVersions } from '@/lib/content/types';

export const useContentVersions = (): ContentVersions => {
  const { content } = useServices();
  return useSyncExternalStore(content.subscribe, content.getVersions);
};
