import type { SheetControls } from '@/hooks/room/useRoomSheets';
import type { RoomView } from '@/lib/sync/roomView';

export interface RoomSheetProps {
  view: RoomView;
  isOpen: boolean;
  sheets: SheetControls;
}
