import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { Button } from '@/components/ui/Button';
import { NicknameField } from '@/components/ui/NicknameField';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { nicknameResolver } from '@/hooks/formResolvers';
import { showToast } from '@/hooks/showToast';
import { describeRoomError } from '@/lib/i18n/describeRoomError';
import { isNicknameTaken } from '@/lib/rooms/members';

export const AddPersonSheet = ({ view, isOpen, sheets }: RoomSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { nickname: '' },
    resolver: nicknameResolver,
  });

  const addPerson = handleSubmit(({ nickname }) => {
    if (isNicknameTaken(view.members, nickname)) {
      setError('nickname', { type: 'server', message: describeRoomError('nickname_taken') });
    } else if (roomSync.addMember(view.room.id, nickname)) {
      sheets.closeSheet();
      reset();
      showToast(t('room.addPerson.added', { nickname }), 'success');
    }
  });

  return (
    <Sheet isOpen={isOpen} title={t('room.addPerson.title')} onClose={sheets.closeSheet}>
      <NicknameField
        control={control}
        label={t('room.addPerson.name')}
        hint={t('room.addPerson.hint')}
        onSubmitEditing={() => addPerson()}
      />
      <Button label={t('room.addPerson.confirm')} onPress={addPerson} />
    </Sheet>
  );
};
