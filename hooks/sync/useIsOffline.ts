import { useSyncState } from '@/hooks/sync/useSyncState';

export const useIsOffline = (): boolean => useSyncState((state) => state.isOffline);
