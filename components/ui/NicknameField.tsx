import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

/** The `nickname` field of a form. Names are capitalised and never autocorrected. */
export const NicknameField = <Values extends FieldValues & { nickname: string }, Result>(
  props: Omit<FormTextFieldProps<Values, Result>, 'name'>,
): ReactElement => (
  <FormTextField
    name={'nickname' as Path<Values>}
    autoCapitalize="words"
    autoCorrect={false}
    returnKeyType="done"
    {...props}
  />
);
