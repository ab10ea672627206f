import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { DuaDateField } from '@/components/rooms/duaDate/DuaDateField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useDuaReminderPermission } from '@/hooks/rooms/useDuaReminders';
import type { RoomDetails } from '@/lib/api/types';
import { noteSchema, titleSchema } from '@/lib/rooms/fieldSchemas';

const resolver = joiResolver(
  Joi.object<RoomDetails>({
    title: titleSchema,
    note: noteSchema,
    duaDate: Joi.string().allow(null),
  }),
);

/** The form lives outside the sheet's content, so a dismissal keeps what was typed. */
export const EditSheet = ({ view, isOpen, sheets }: RoomSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const requestReminderPermission = useDuaReminderPermission();
  const { id, title, note, duaDate } = view.room;
  const { control, handleSubmit } = useForm<RoomDetails>({
    values: { title, note: note ?? '', duaDate },
    resolver,
  });

  const saveDetails = handleSubmit((details) => {
    if (!roomSync.editRoom(id, details)) return;
    sheets.closeSheet();
    if (details.duaDate !== duaDate) requestReminderPermission({ ...view.room, ...details });
  });

  return (
    <Sheet isOpen={isOpen} title={t('room.edit.action')} onClose={sheets.closeSheet}>
      <FormTextField control={control} name="title" label={t('rooms.create.roomTitle')} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('rooms.create.note')}
        placeholder={t('rooms.create.notePlaceholder')}
      />
      <Controller
        control={control}
        name="duaDate"
        render={({ field }) => <DuaDateField value={field.value} onChange={field.onChange} />}
      />
      <Button label={t('common.save')} onPress={saveDetails} />
    </Sheet>
  );
};
