import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { amountResolver } from '@/hooks/formResolvers';

interface Props {
  /** Each returns true if the change was queued, which clears the field. */
  onAdd(amount: number): boolean;
  onSubtract(amount: number): boolean;
}

/** The creator records what a person without the app has counted, or corrects it. */
export const CountForm = ({ onAdd, onSubtract }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { amount: '' },
    resolver: amountResolver,
  });

  const createSubmitHandler = (changeCount: Props['onAdd']): (() => Promise<void>) =>
    handleSubmit(({ amount }) => {
      if (!changeCount(amount)) return;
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
          onPress={createSubmitHandler(onSubtract)}
        />
        <Button label={t('room.member.addCount')} onPress={createSubmitHandler(onAdd)} />
      </ButtonRow>
    </>
  );
};
