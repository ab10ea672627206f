import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { amountResolver } from '@/hooks/formResolvers';
import { useFormatters } from '@/hooks/useLanguage';

const COMMON_AMOUNTS = [33, 99, 100, 500, 1000];

interface FormProps {
  label: string;
  hint?: string;
  submitLabel: string;
  onSubmit(amount: number): void;
}

const AmountForm = ({ label, hint, submitLabel, onSubmit }: FormProps): ReactElement => {
  const { formatNumber } = useFormatters();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { amount: '' },
    resolver: amountResolver,
  });
  const submitForm = handleSubmit(({ amount }) => onSubmit(amount));

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={label}
        hint={hint}
        inputMode="numeric"
        onSubmitEditing={() => void submitForm()}
      />
      <View style={styles.chips}>
        {COMMON_AMOUNTS.map(formatNumber).map((amount) => (
          <Chip
            key={amount}
            label={amount}
            onPress={() => setValue('amount', amount, { shouldValidate: true })}
          />
        ))}
      </View>
      <Button label={submitLabel} onPress={() => void submitForm()} />
    </>
  );
};

interface Props extends FormProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

/** Asks for a whole number. The form starts empty each time that the sheet opens. */
export const AmountSheet = ({
  isOpen,
  title,
  onClose,
  onSubmit,
  ...formProps
}: Props): ReactElement => {
  // The button stays on screen while the sheet slides away; a second tap then does nothing.
  const handleSubmit = (amount: number): void => {
    if (!isOpen) return;
    onClose();
    onSubmit(amount);
  };

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AmountForm {...formProps} onSubmit={handleSubmit} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
