import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/rooms/create/DiscardGuard';
import { RoomTypeField } from '@/components/rooms/create/RoomTypeField';
import { ZikirFields } from '@/components/rooms/create/ZikirFields';
import { DuaDateField } from '@/components/rooms/duaDate/DuaDateField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { NicknameField } from '@/components/ui/NicknameField';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useCreateRoomForm } from '@/hooks/rooms/useCreateRoomForm';
import type { Dua } from '@/lib/content/types';
import { getInvitePath } from '@/lib/routes';

interface Props {
  duas: Dua[];
  initialDua?: Dua;
}

export const CreateRoomForm = ({ duas, initialDua }: Props): ReactElement => {
  const { t } = useTranslation();
  const { form, submit, createdRoomId } = useCreateRoomForm(initialDua);
  const { control } = form;
  const { errors, dirtyFields, isSubmitting } = useFormState({ control });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: duaDateField } = useController({ control, name: 'duaDate' });
  const hasInput = Object.keys(dirtyFields).some((name) => name !== 'type');

  return (
    <View style={styles.form}>
      <RoomTypeField value={typeField.value} onChange={typeField.onChange} />
      {typeField.value === 'zikir' && <ZikirFields form={form} duas={duas} />}
      <FormTextField
        control={control}
        name="title"
        label={t('rooms.create.roomTitle')}
        placeholder={t(`rooms.create.titlePlaceholders.${typeField.value}`)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('rooms.create.note')}
        placeholder={t('rooms.create.notePlaceholder')}
      />
      <DuaDateField value={duaDateField.value} onChange={duaDateField.onChange} />
      <NicknameField control={control} label={t('rooms.nickname')} />
      {errors.root?.message ? (
        <Notice isError icon="alert-circle-outline" message={errors.root.message} />
      ) : null}
      <Button label={t('rooms.create.submit')} isLoading={isSubmitting} onPress={submit} />
      <DiscardGuard hasUnsavedInput={hasInput && createdRoomId === null} />
      {/* It replaces the form, in the render that lifts the guard. */}
      {createdRoomId && <Redirect href={`${getInvitePath(createdRoomId)}?created=true`} />}
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
