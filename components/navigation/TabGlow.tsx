import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { RadialGradient, Rect, Stop } from 'react-native-svg';

import { palettes, springs } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  activeIndex: number;
  tabCount: number;
  height: number;
}

export const TabGlow = ({ activeIndex, tabCount, height }: Props): ReactElement => {
  const { scheme } = useTheme();
  const width = useWindowDimensions().width / tabCount;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * width, springs.gentle) }],
  }));
  const gold = palettes.dark.accent;

  return (
    <Animated.View aria-hidden style={[styles.glow, positionStyle]}>
      <Svg width={width} height={height}>
        <RadialGradient id="tabGlow">
          <Stop offset={0} stopColor={gold} stopOpacity={scheme === 'light' ? 0.45 : 0.22} />
          <Stop offset={1} stopColor={gold} stopOpacity={0} />
        </RadialGradient>
        <Rect width={width} height={height} fill="url(#tabGlow)" />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
