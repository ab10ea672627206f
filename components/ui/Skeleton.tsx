import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SkeletonProps {
  children: ReactNode;
}

/** Wraps the placeholder of a loading layout, pulses it, and announces it once. */
export const Skeleton = ({ children }: SkeletonProps): ReactElement => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
};

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  alignSelf?: ViewStyle['alignSelf'];
}

export const SkeletonBlock = ({
  width = '100%',
  height = 16,
  borderRadius = radii.cell,
  alignSelf,
}: SkeletonBlockProps): ReactElement => {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, alignSelf, backgroundColor: colors.track }} />;
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
