import { use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { IsScreenFocusedContext } from '@/contexts/IsScreenFocusedContext';
import { useServices } from '@/contexts/ServicesContext';
import type { SyncState } from '@/lib/sync/syncStore';

const subscribeToNothing = (): (() => void) => () => undefined;

/**
 * Re-renders only when the selected value changes, compared one level deep. A covered screen
 * catches up when it returns, so that a tap on the counter does not redraw the room beneath it.
 */
export const useSyncState = <Selected>(selector: (state: SyncState) => Selected): Selected => {
  const { store } = useServices().roomSync;
  const selectValue = useShallow(selector);
  const subscribe = use(IsScreenFocusedContext) ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
};
