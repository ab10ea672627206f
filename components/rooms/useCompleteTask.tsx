import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/contexts/ServicesContext';
import { findTask, isLastOpenTask } from '@/lib/rooms/tasks';
import { recordCompletedTask } from '@/stores/historyStore';

interface TaskCompletion {
  /** Marks the task done, after asking if that would complete the room. */
  completeTask(index: number): void;
  /** The caller renders this, outside any sheet. */
  confirmationSheet: ReactElement;
}

export const useCompleteTask = (
  roomId: string,
  onCompleted?: (index: number) => void,
): TaskCompletion => {
  const { t } = useTranslation();
  const { roomSync, haptics } = useServices();
  const [unconfirmedIndex, setUnconfirmedIndex] = useState<number | null>(null);

  const submitCompletion = (index: number): void => {
    const view = roomSync.store.getState().roomViews[roomId];
    if (!view || !roomSync.completeTask(roomId, index)) return;
    const wasOwnOpenTask = findTask(view.myTasks, index)?.state === 'assigned';
    if (wasOwnOpenTask && view.room.type !== 'zikir') recordCompletedTask(view.room.type, 1);
    haptics.playSuccess();
    onCompleted?.(index);
  };

  return {
    completeTask: (index) => {
      const view = roomSync.store.getState().roomViews[roomId];
      if (view && isLastOpenTask(view.tasks, index)) setUnconfirmedIndex(index);
      else submitCompletion(index);
    },
    confirmationSheet: (
      <ConfirmSheet
        isOpen={unconfirmedIndex !== null}
        title={t('common.lastTask.title')}
        message={t('common.lastTask.message')}
        confirmLabel={t('common.lastTask.confirm')}
        onConfirm={() => unconfirmedIndex !== null && submitCompletion(unconfirmedIndex)}
        onClose={() => setUnconfirmedIndex(null)}
      />
    ),
  };
};
