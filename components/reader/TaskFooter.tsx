import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompleteTask } from '@/components/rooms/useCompleteTask';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTaskStatus } from '@/hooks/reader/useTaskStatus';
import { showToast } from '@/hooks/showToast';
import { useWatchRoom } from '@/hooks/sync/useWatchRoom';

/** The next task takes this one's position on screen, so a double tap must not complete both. */
const COOLDOWN_MS = 800;

interface Props {
  roomId: string;
  roomType: 'hatim' | 'cevsen';
  index: number;
  /** `Part 7` or `Section 1`. */
  name: string;
  onCompleted(): void;
}

/** "Mark done" while the task is the user's and open; otherwise the reason that it is not. */
export const TaskFooter = ({ roomId, roomType, index, name, onCompleted }: Props): ReactElement => {
  const { t } = useTranslation();
  const status = useTaskStatus(roomId, roomType, index);
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const { completeTask, confirmationSheet } = useCompleteTask(roomId, () => {
    setIsCoolingDown(true);
    showToast(t('quran.task.markedDone', { name }), 'success');
    onCompleted();
  });
  useWatchRoom(roomId);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  return (
    <>
      {status === 'open' || status === 'loading' ? (
        <Button
          icon="checkmark"
          label={t('common.markDone')}
          disabled={status === 'loading' || isCoolingDown}
          onPress={() => completeTask(index)}
        />
      ) : (
        <Notice
          icon={status === 'done' ? 'checkmark-circle' : 'lock-closed-outline'}
          message={t(`quran.task.${status}`)}
        />
      )}
      {confirmationSheet}
    </>
  );
};
