import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Overline } from '@/components/ui/Overline';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  label: string;
  error?: string;
  isActive?: boolean;
  children: ReactNode;
}

/** The label, box and error of a form field whose value is picked instead of typed. */
export const PickerFrame = ({ label, error, isActive = false, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const validColor = isActive ? colors.primary : colors.track;
  const borderColor = error ? colors.danger : validColor;

  return (
    <View style={styles.field}>
      <Overline aria-hidden style={styles.label}>
        {label}
      </Overline>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>{children}</View>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  box: { borderWidth: 1, borderRadius: radii.control, overflow: 'hidden' },
});
