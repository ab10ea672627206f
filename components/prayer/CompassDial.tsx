import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CompassFace } from '@/components/prayer/CompassFace';
import { Icon } from '@/components/ui/Icon';
import { SCREEN_INSET } from '@/constants/theme';
import type { QiblaCompass } from '@/hooks/prayer/useQiblaCompass';

const MAX_SIZE = 320;
/** Leaves room for the bearing and the guidance on a short phone. */
const MAX_HEIGHT_FRACTION = 0.39;

interface Props {
  bearing: number;
  compass: QiblaCompass;
}

/** Hidden from screen readers: the guidance under it says the same in words. */
export const CompassDial = ({ bearing, compass: { heading, state } }: Props): ReactElement => {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - 2 * SCREEN_INSET, height * MAX_HEIGHT_FRACTION);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-heading.get()}deg` }],
  }));
  const isAligned = state === 'aligned';
  const isReliable = isAligned || state === 'turning';

  return (
    <View aria-hidden style={[styles.dial, !isReliable && styles.unreliable]}>
      <Icon name="caret-down" color={isAligned ? 'success' : 'text'} />
      <Animated.View style={[{ width: size, height: size }, rotationStyle]}>
        <CompassFace bearing={bearing} isAligned={isAligned} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The rotated square's corners would otherwise widen the scrolling area.
  dial: { alignItems: 'center', overflow: 'hidden' },
  unreliable: { opacity: 0.4 },
});
