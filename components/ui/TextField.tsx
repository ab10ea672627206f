import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { InputBox } from '@/components/ui/InputBox';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface Props extends TextInputProps, Pick<ComponentProps<typeof InputBox>, 'inputRef'> {
  label: string;
  hint?: string;
  error?: string;
}

export const TextField = ({ label, hint, error, ...inputProps }: Props): ReactElement => (
  <View style={styles.field}>
    <Overline aria-hidden style={styles.caption}>
      {label}
    </Overline>
    <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
    <FieldError message={error} />
    {hint && !error ? (
      <Text variant="footnote" color="textSecondary" style={styles.caption}>
        {hint}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
