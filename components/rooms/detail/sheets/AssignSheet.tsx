import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/rooms/detail/sheets/MemberPicker';
import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import { toAssignments } from '@/lib/rooms/evenSplit';

interface Props extends RoomSheetProps {
  /** One task that is not done, or several free ones. */
  indexes: number[];
}

export const AssignSheet = ({ view, isOpen, sheets, indexes }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { formatTaskList } = useRoomLabels(view);

  const assignTasks = (memberId: string): void => {
    const [index] = indexes;
    if (!isOpen || index === undefined) return;
    sheets.closeSheet();
    if (indexes.length === 1) roomSync.reassignTask(view.room.id, index, memberId);
    else roomSync.distributeTasks(view.room.id, toAssignments([{ memberId, indexes }]));
  };

  return (
    <Sheet hasList isOpen={isOpen} title={formatTaskList(indexes)} onClose={sheets.closeSheet}>
      <Text color="textSecondary">{t('room.assign.message')}</Text>
      <MemberPicker view={view} onSelect={assignTasks} />
    </Sheet>
  );
};
