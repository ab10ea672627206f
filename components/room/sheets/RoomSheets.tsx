import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPersonSheet } from '@/components/room/sheets/AddPersonSheet';
import { AssignSheet } from '@/components/room/sheets/AssignSheet';
import { EditSheet } from '@/components/room/sheets/EditSheet';
import { EndingSheets } from '@/components/room/sheets/EndingSheets';
import { MemberSheet } from '@/components/room/sheets/MemberSheet';
import { MenuSheet } from '@/components/room/sheets/MenuSheet';
import { RestartSheet } from '@/components/room/sheets/RestartSheet';
import type { RoomSheetProps } from '@/components/room/sheets/sheetProps';
import { SplitSheet } from '@/components/room/sheets/SplitSheet';
import { TaskSheet } from '@/components/room/sheets/TaskSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/contexts/ServicesContext';
import type { SheetControls, SheetName, SheetState } from '@/hooks/room/useRoomSheets';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  state: SheetState;
  sheets: SheetControls;
  onComplete(index: number): void;
}

export const RoomSheets = ({ view, state, sheets, onComplete }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const task = view.tasks.find(({ index }) => index === state.taskIndex);
  const member = view.members.find(({ id }) => id === state.memberId);
  const getProps = (name: SheetName): RoomSheetProps => ({
    view,
    sheets,
    isOpen: state.openName === name,
  });

  return (
    <>
      <MenuSheet {...getProps('menu')} />
      {task && <TaskSheet {...getProps('task')} task={task} onComplete={onComplete} />}
      {member && (
        <>
          <MemberSheet {...getProps('member')} member={member} />
          <ConfirmSheet
            isDestructive
            isOpen={state.openName === 'removeMember'}
            title={t('room.member.removeTitle', { name: member.nickname })}
            message={t('room.member.removeMessage')}
            confirmLabel={t('room.member.remove')}
            onConfirm={() => roomSync.removeMember(view.room.id, member.id)}
            onClose={sheets.closeSheet}
          />
        </>
      )}
      {view.isCreator && (
        <>
          <AssignSheet {...getProps('assign')} indexes={state.assignIndexes} />
          <SplitSheet {...getProps('split')} />
          <AddPersonSheet {...getProps('addPerson')} />
          <EditSheet {...getProps('edit')} />
          <RestartSheet {...getProps('restart')} />
        </>
      )}
      <EndingSheets roomId={view.room.id} openName={state.openName} onClose={sheets.closeSheet} />
    </>
  );
};
