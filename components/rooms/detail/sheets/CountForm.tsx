import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { useServices } from '@/contexts/ServicesContext';
import { amountResolver } from '@/hooks/formResolvers';

interface Props {
  roomId: string;
  memberId: string;
}

/** The creator records what a person without the app has counted, or corrects it. */
export const CountForm = ({ roomId, memberId }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { amount: '' },
    resolver: amountResolver,
  });

  const createSubmitHandler = (changeCount: typeof roomSync.countZikir): (() => Promise<void>) =>
    handleSubmit(({ amount }) => {
      if (!changeCount(roomId, amount, memberId)) return;
      Keyboard.dismiss();
      reset();
    });

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('room.member.amount')}
        inputMode="numeric"
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('room.member.subtractCount')}
          onPress={createSubmitHandler(roomSync.undoZikir)}
        />
        <Button
          label={t('room.member.addCount')}
          onPress={createSubmitHandler(roomSync.countZikir)}
        />
      </ButtonRow>
    </>
  );
};
