import { useSyncState } from '@/hooks/sync/useSyncState';
import type { RoomView } from '@/lib/sync/roomView';

/** A part of a room's view, for a component that must not re-render on every change of the room. */
export const useRoomSelector = <Selected>(
  roomId: string | undefined,
  selector: (view: RoomView) => Selected,
): Selected | undefined =>
  useSyncState(({ roomViews }) => {
    const view = roomId === undefined ? undefined : roomViews[roomId];
    return view && selector(view);
  });

/** Undefined while the stored rooms are loading, and after the room is left or evicted. */
export const useRoomView = (roomId: string | undefined): RoomView | undefined =>
  useRoomSelector(roomId, (view) => view);
