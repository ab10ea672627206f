import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import type { SyncState } from '@/lib/sync/syncStore';

/** Re-renders only when the selected value changes, compared one level deep. */
export const useSyncState = <Selected>(selector: (state: SyncState) => Selected): Selected =>
  useStore(useServices().roomSync.store, useShallow(selector));
