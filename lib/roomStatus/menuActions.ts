import { canWrite } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

export type MenuAction = 'split' | 'addPerson' | 'edit' | 'leave' | 'close' | 'delete';

/** The actions on the whole room that the user may take, in display order. */
export const listMenuActions = (view: RoomView): MenuAction[] => {
  const canManage = view.isCreator && view.room.status === 'open';
  const candidates: [MenuAction, boolean][] = [
    ['split', canManage && canWrite(view, { op: 'claim', payload: {} })],
    ['addPerson', canManage],
    ['edit', canManage],
    ['leave', canWrite(view, { op: 'leave', payload: {} })],
    ['close', canManage],
    ['delete', view.isCreator],
  ];
  return candidates.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
};
