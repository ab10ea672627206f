import { useSyncState } from '@/hooks/sync/useSyncState';
import { findTask } from '@/lib/rooms/tasks';

type TaskStatus = 'loading' | 'open' | 'done' | 'roomFinished' | 'notAssigned';

/** Whether the user can mark task `index` of a room of `roomType` done, and if not, why. */
export const useTaskStatus = (
  roomId: string,
  roomType: 'hatim' | 'cevsen',
  index: number,
): TaskStatus =>
  useSyncState(({ roomViews, loadStatus }): TaskStatus => {
    const view = roomViews[roomId];
    if (!view && loadStatus === 'loading') return 'loading';
    if (view?.room.type !== roomType) return 'notAssigned';
    if (findTask(view.tasks, index)?.state === 'done') return 'done';
    if (view.room.status !== 'open') return 'roomFinished';
    return findTask(view.myTasks, index) ? 'open' : 'notAssigned';
  });
