import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { SelectionActions } from '@/components/rooms/detail/board/SelectionActions';
import { RoomSheets } from '@/components/rooms/detail/sheets/RoomSheets';
import { TaskRoomBody } from '@/components/rooms/detail/TaskRoomBody';
import { ZikirRoomBody } from '@/components/rooms/detail/zikir/ZikirRoomBody';
import { OfflineStrip } from '@/components/rooms/OfflineStrip';
import { useCompleteTask } from '@/components/rooms/useCompleteTask';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMainAction } from '@/hooks/rooms/detail/useMainAction';
import { useRoomSheets } from '@/hooks/rooms/detail/useRoomSheets';
import { useTaskSelection } from '@/hooks/rooms/detail/useTaskSelection';
import { getActiveMembers } from '@/lib/rooms/members';
import { getInvitePath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
}

export const RoomDetail = ({ view }: Props): ReactElement => {
  const { t } = useTranslation();
  const { room, progress } = view;
  const [sheetState, sheets] = useRoomSheets();
  const selection = useTaskSelection(view);
  const { completeTask, confirmationSheet } = useCompleteTask(room.id);
  const mainAction = useMainAction(view, () => sheets.openSheet('restart'));
  const isCompleted = room.status === 'completed';
  const memberCountLabel = t('room.peopleCount', { count: getActiveMembers(view.members).length });

  return (
    <Screen
      title={room.title}
      // A completed room shows its dedication in full.
      subtitle={isCompleted ? memberCountLabel : (room.note ?? memberCountLabel)}
      sky={isCompleted ? 'brand' : undefined}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('room.invite')}
            disabled={room.status !== 'open'}
            onPress={() => router.push(getInvitePath(room.id))}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('room.menu.open')}
            onPress={() => sheets.openSheet('menu')}
          />
        </>
      }
      pinned={
        <>
          <ProgressBar fraction={progress.doneCount / progress.target} label={t('room.progress')} />
          <OfflineStrip />
        </>
      }
      footer={
        selection.isActive ? (
          <SelectionActions view={view} selection={selection} onAssign={sheets.openAssign} />
        ) : (
          mainAction && <Button {...mainAction} />
        )
      }
    >
      {/* The key returns the page to its top when the room finishes. */}
      {room.type === 'zikir' ? (
        <ZikirRoomBody key={room.status} view={view} onOpenMember={sheets.openMember} />
      ) : (
        <TaskRoomBody
          key={room.status}
          view={view}
          sheets={sheets}
          selection={selection}
          onComplete={completeTask}
        />
      )}
      <RoomSheets view={view} state={sheetState} sheets={sheets} onComplete={completeTask} />
      {confirmationSheet}
    </Screen>
  );
};
