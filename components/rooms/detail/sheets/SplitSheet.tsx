import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { SplitPreview } from '@/components/rooms/detail/sheets/SplitPreview';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import type { TaskAssignment } from '@/lib/api/types';

export const SplitSheet = ({ view, isOpen, sheets }: RoomSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();

  const distributeTasks = (assignments: TaskAssignment[]): void => {
    sheets.closeSheet();
    roomSync.distributeTasks(view.room.id, assignments);
  };

  return (
    <Sheet isOpen={isOpen} title={t('room.split.action')} onClose={sheets.closeSheet}>
      <SplitPreview view={view} onConfirm={distributeTasks} />
    </Sheet>
  );
};
