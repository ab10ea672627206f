import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS, type FieldErrorId } from '@/lib/rooms/fieldSchemas';

export interface FormTextFieldProps<Values extends FieldValues, Result> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Result>;
  name: Path<Values>;
}

/**
 * A TextField bound to react-hook-form. An error's message is a FieldErrorId, except for an error
 * of type `server`, whose message is already translated.
 */
export const FormTextField = <Values extends FieldValues, Result>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Result>): ReactElement => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorText =
    error && error.type !== 'server'
      ? t(`errors.field.${error.message as FieldErrorId}`, { limits: FIELD_LIMITS })
      : error?.message;

  return (
    <TextField
      inputRef={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorText}
      {...fieldProps}
    />
  );
};
