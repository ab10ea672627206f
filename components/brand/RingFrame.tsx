import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  size: number;
  ring: ReactElement;
  children?: ReactNode;
}

/** Centres `children` on a decorative `ring`. */
export const RingFrame = ({ size, ring, children }: Props): ReactElement => (
  <View style={[styles.frame, { width: size, height: size }]}>
    <View aria-hidden style={styles.ring}>
      {ring}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
