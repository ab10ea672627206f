import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { springs } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  isDone: boolean;
  borderRadius: number;
  children?: ReactNode;
}

/** The gold that covers its parent once a task is done. It springs in on a change, not on mount. */
export const DoneFill = ({ isDone, borderRadius, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isDone ? 1 : 0, { ...springs.gentle, overshootClamping: true }),
    transform: [{ scale: withSpring(isDone ? 1 : 0.4, springs.gentle) }],
  }));

  return (
    <Animated.View
      style={[styles.fill, { borderRadius, backgroundColor: colors.accent }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
