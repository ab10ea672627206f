import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANTS: Record<Variant, { label: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  secondary: { label: 'tint', border: 'tint' },
  plain: { label: 'tint' },
  danger: { label: 'onPrimary', fill: 'danger' },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const { label: labelColor, fill, border } = VARIANTS[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={labelColor} />}
      <Text variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
});
