import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { CounterRing } from '@/components/counter/CounterRing';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/constants/theme';
import { useCounterProgress, type Counter } from '@/hooks/counter/useCounter';

const MAX_RING_SIZE = 304;

/** The part of the window's height that a long text cannot take from the button. */
const MIN_HEIGHT_FRACTION = 0.25;

interface Props {
  counter: Counter;
  disabled: boolean;
  onPress(): void;
}

/** The count in its ring. It fills the height that the text leaves. */
export const CountButton = ({ counter, disabled, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const progress = useCounterProgress(counter);
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_FRACTION;
  const [ringSize, setRingSize] = useState(minHeight);
  // PressableScale would dim the final count of a finished room.
  const Container = disabled ? Pressable : PressableScale;

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen under another one can be laid out at size 0.
    if (layout.height > 0) setRingSize(Math.min(layout.width, layout.height, MAX_RING_SIZE));
  };

  return (
    <Container
      role="button"
      android_disableSound
      aria-label={t('counter.countLabel', { value: progress.count, target: progress.target })}
      aria-live="polite"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { minHeight }]}
    >
      <View onLayout={handleLayout} style={styles.ringArea}>
        <CounterRing size={ringSize} progress={progress} />
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, userSelect: 'none' },
  // Absolute, so that the ring's size does not feed back into the height that it is taken from.
  ringArea: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.xs,
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
