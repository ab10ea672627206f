import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { createStarPath } from '@/components/brand/starPath';
import { skies, type SkyName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const SKY_HEIGHT = 380;
const TILE_SIZE = 56;
const TILE_CENTER = TILE_SIZE / 2;
const TILE_PATH =
  createStarPath(TILE_CENTER, TILE_CENTER, TILE_CENTER) +
  createStarPath(TILE_CENTER, TILE_CENTER, TILE_CENTER / 2);

interface Props {
  name: SkyName;
}

/** The gradient and star tile behind a hero. It fades into the page. */
export const Sky = memo(function Sky({ name }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const patternId = useId();

  return (
    <View aria-hidden style={styles.sky}>
      <LinearGradient
        colors={[...skies[scheme][name], colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height={SKY_HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} fill="none" stroke={colors.accentText} strokeOpacity={0.08} />
          </Pattern>
        </Defs>
        <Rect width="100%" height={SKY_HEIGHT} fill={`url(#${patternId})`} />
      </Svg>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0.45, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: SKY_HEIGHT,
    pointerEvents: 'none',
  },
});
