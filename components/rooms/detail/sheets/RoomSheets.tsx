import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPersonSheet } from '@/components/rooms/detail/sheets/AddPersonSheet';
import { AssignSheet } from '@/components/rooms/detail/sheets/AssignSheet';
import { EditSheet } from '@/components/rooms/detail/sheets/EditSheet';
import { EndingSheets } from '@/components/rooms/detail/sheets/EndingSheets';
import { MemberSheet } from '@/components/rooms/detail/sheets/MemberSheet';
import { MenuSheet } from '@/components/rooms/detail/sheets/MenuSheet';
import { RestartSheet } from '@/components/rooms/detail/sheets/RestartSheet';
import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { SplitSheet } from '@/components/rooms/detail/sheets/SplitSheet';
import { TaskSheet } from '@/components/rooms/detail/sheets/TaskSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/contexts/ServicesContext';
import type { SheetControls, SheetName, SheetState } from '@/hooks/rooms/detail/useRoomSheets';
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
