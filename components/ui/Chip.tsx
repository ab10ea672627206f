import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress?(): void;
}

export const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  accessibilityLabel,
  onPress,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const pill = (
    <View style={[styles.pill, { backgroundColor: isSelected ? colors.primary : colors.overlay }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="subheadStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );

  if (!onPress) return pill;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {pill}
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
