import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { CountButton } from '@/components/counter/CountButton';
import { CounterText } from '@/components/counter/CounterText';
import { SCREEN_INSET, spacing } from '@/constants/theme';
import { useCounterActions, type Counter } from '@/hooks/counter/useCounter';
import { useKeepAwakeWhileFocused } from '@/hooks/reader/useKeepAwakeWhileFocused';
import type { Dua } from '@/lib/content/types';

interface Props {
  counter: Counter;
  text: Dua | string | undefined;
  disabled?: boolean;
  /** The status under the ring. */
  children: ReactNode;
}

/** Everything between the header and the controls. A tap on any part of it counts. */
export const CounterBody = ({ counter, text, disabled = false, children }: Props): ReactElement => {
  const { addAmount } = useCounterActions(counter);
  useKeepAwakeWhileFocused();

  const handleTap = (): void => {
    if (!disabled) addAmount(1);
  };

  return (
    <>
      {text ? <CounterText text={text} onPress={handleTap} /> : null}
      <CountButton counter={counter} disabled={disabled} onPress={handleTap} />
      <Pressable
        android_disableSound
        accessible={false}
        tabIndex={-1}
        onPress={handleTap}
        style={styles.status}
      >
        {children}
      </Pressable>
    </>
  );
};

const styles = StyleSheet.create({
  // Above the footer's fade.
  status: { paddingHorizontal: SCREEN_INSET, paddingBottom: spacing.lg, userSelect: 'none' },
});
