import type { SheetControls } from '@/hooks/rooms/detail/useRoomSheets';
import type { RoomView } from '@/lib/sync/roomView';

export interface RoomSheetProps {
  view: RoomView;
  isOpen: boolean;
  sheets: SheetControls;
}
