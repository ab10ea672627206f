import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  label: string;
}

export const SajdaLabel = ({ label }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <Text
      variant="footnoteStrong"
      color="accentText"
      style={[
        styles.label,
        { backgroundColor: colors.highlight, borderColor: colors.highlightBorder },
      ]}
    >
      {label}
    </Text>
  );
};

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
