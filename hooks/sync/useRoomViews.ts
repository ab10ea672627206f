import { useSyncState } from '@/hooks/sync/useSyncState';
import { sortRoomViews, type RoomView } from '@/lib/sync/roomView';

/** Every room of the user: open ones first, then the newest first. */
export const useRoomViews = (): RoomView[] =>
  useSyncState(({ roomViews }) => sortRoomViews(Object.values(roomViews)));
