import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { getRoomErrorCode } from '@/lib/api/roomError';
import { describeRoomError } from '@/lib/i18n/describeRoomError';
import { getRoomPath } from '@/lib/routes';

export const RestartSheet = ({ view: { room }, isOpen, sheets }: RoomSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const [shouldRotate, setShouldRotate] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const restartRoom = async (): Promise<void> => {
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      const nextRoom = await roomSync.restartRoom(room.id, shouldRotate);
      sheets.closeSheet();
      router.replace(getRoomPath(nextRoom.id));
    } catch (error) {
      setErrorMessage(describeRoomError(getRoomErrorCode(error)));
    }
    setIsSubmitting(false);
  };

  return (
    <Sheet isOpen={isOpen} title={t('room.restart.action')} onClose={sheets.closeSheet}>
      <Text color="textSecondary">{t('room.restart.message')}</Text>
      {room.type !== 'zikir' && (
        <RowGroup>
          <SwitchRow
            title={t(`room.${room.type}.rotate`)}
            subtitle={t('room.restart.rotateHint')}
            isOn={shouldRotate}
            onChange={setShouldRotate}
          />
        </RowGroup>
      )}
      {errorMessage !== null && (
        <Notice isError icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button label={t('room.restart.confirm')} isLoading={isSubmitting} onPress={restartRoom} />
    </Sheet>
  );
};
