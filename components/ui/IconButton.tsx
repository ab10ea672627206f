import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { radii, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Omits the circle behind the icon. */
  isPlain?: boolean;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  isPlain = false,
  disabled,
}: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && { backgroundColor: colors.overlay }]}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
