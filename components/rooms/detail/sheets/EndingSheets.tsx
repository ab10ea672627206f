import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/Header';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/contexts/ServicesContext';
import type { SheetName } from '@/hooks/rooms/detail/useRoomSheets';
import { showToast } from '@/hooks/showToast';
import { getRoomErrorCode } from '@/lib/api/roomError';
import { describeRoomError } from '@/lib/i18n/describeRoomError';

const ACTIONS = ['leave', 'close', 'delete'] as const;

interface Props {
  roomId: string;
  openName: SheetName | null;
  onClose(): void;
}

/** The confirmations for leaving, closing and deleting the room. */
export const EndingSheets = ({ roomId, openName, onClose }: Props): ReactElement[] => {
  const { t } = useTranslation();
  const { roomSync } = useServices();

  const handlers = {
    leave: () => roomSync.leaveRoom(roomId) && goBack(),
    close: () => roomSync.closeRoom(roomId),
    delete: () =>
      roomSync
        .deleteRoom(roomId)
        .then(goBack, (error: unknown) =>
          showToast(describeRoomError(getRoomErrorCode(error)), 'error'),
        ),
  };

  return ACTIONS.map((action) => (
    <ConfirmSheet
      key={action}
      isDestructive
      isOpen={openName === action}
      title={t(`room.${action}.title`)}
      message={t(`room.${action}.message`)}
      confirmLabel={t(`room.${action}.action`)}
      onConfirm={handlers[action]}
      onClose={onClose}
    />
  ));
};
