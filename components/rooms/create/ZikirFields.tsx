import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DuaField } from '@/components/rooms/create/DuaField';
import { DuaPickerList } from '@/components/rooms/create/DuaPickerList';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { getCustomaryTarget, type CreateRoomFormApi } from '@/hooks/rooms/useCreateRoomForm';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import type { Dua } from '@/lib/content/types';
import { findDuaByText } from '@/lib/duas/findDuaByText';

interface Props {
  form: CreateRoomFormApi;
  duas: Dua[];
}

export const ZikirFields = ({ form, duas }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { control, getValues, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'zikirText' });
  const selectedDua = findDuaByText(duas, field.value);
  const [isOwnText, setIsOwnText] = useState(field.value !== '' && !selectedDua);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectionTitle = selectedDua?.title[language] ?? t('rooms.create.chooseDua');

  // Without a text input, focusing the dua field opens its picker.
  useImperativeHandle(
    isOwnText ? null : field.ref,
    () => ({ focus: () => setIsPickerOpen(true) }),
    [],
  );

  const selectDua = (dua: Dua): void => {
    const options = { shouldDirty: true, shouldValidate: true };
    const title = getValues('title').trim();
    const isTitleTyped = title !== '' && !duas.some((other) => other.title[language] === title);
    if (!isTitleTyped) setValue('title', dua.title[language], options);
    setValue('zikirText', dua.arabic, options);
    setValue('target', formatNumber(getCustomaryTarget(dua)), options);
    setIsOwnText(false);
    setIsPickerOpen(false);
  };

  const selectOwnText = (): void => {
    if (!isOwnText) field.onChange('');
    setIsOwnText(true);
    setIsPickerOpen(false);
  };

  return (
    <>
      <DuaField
        title={isOwnText ? t('rooms.create.ownText') : selectionTitle}
        arabic={isOwnText ? undefined : selectedDua?.arabic}
        error={fieldState.error && !isOwnText ? t('errors.field.zikirTextRequired') : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isOwnText && (
        <FormTextField
          multiline
          control={control}
          name="zikirText"
          label={t('rooms.create.zikirText')}
        />
      )}
      <FormTextField
        control={control}
        name="target"
        label={t('rooms.create.target')}
        hint={t('rooms.create.targetHint')}
        inputMode="numeric"
      />
      <Sheet
        hasList
        isOpen={isPickerOpen}
        title={t('rooms.create.chooseDua')}
        onClose={() => setIsPickerOpen(false)}
      >
        <DuaPickerList duas={duas} onSelectDua={selectDua} onSelectOwnText={selectOwnText} />
      </Sheet>
    </>
  );
};
