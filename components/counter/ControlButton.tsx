import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** A round icon above its label. */
export const ControlButton = ({ icon, label, disabled, onPress }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors.overlay }]}>
        <Icon name={icon} />
      </View>
      <Text variant="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
