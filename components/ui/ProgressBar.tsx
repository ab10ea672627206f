import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { radii, springs } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  /** 0-1; larger values show a full bar. */
  fraction: number;
  label: string;
}

export const ProgressBar = ({ fraction, label }: Props): ReactElement => {
  const { colors } = useTheme();
  const percent = Math.min(fraction, 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percent}%` as const, { ...springs.gentle, overshootClamping: true }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
