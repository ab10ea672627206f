import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoomSheetProps } from '@/components/room/sheets/sheetProps';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/hooks/showToast';
import { describeRoomError } from '@/lib/i18n/describeRoomError';
import { nicknameSchema } from '@/lib/rooms/fieldSchemas';
import { isNicknameTaken } from '@/lib/rooms/members';

const resolver = joiResolver(Joi.object<{ nickname: string }>({ nickname: nicknameSchema }));

export const AddPersonSheet = ({ view, isOpen, sheets }: RoomSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { nickname: '' },
    resolver,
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
      <FormTextField
        control={control}
        name="nickname"
        label={t('room.addPerson.name')}
        hint={t('room.addPerson.hint')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => addPerson()}
      />
      <Button label={t('room.addPerson.confirm')} onPress={addPerson} />
    </Sheet>
  );
};
