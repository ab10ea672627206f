import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radii, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  name: IconName;
  color?: ColorName;
}

export const IconBadge = ({ name, color = 'accentText' }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name={name} size={19} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: 34,
    height: 34,
    borderRadius: radii.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
