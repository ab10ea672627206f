import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { RingFrame } from '@/components/brand/RingFrame';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type BeadState = 'free' | 'assigned' | 'done';

const BEAD_COLORS: Record<BeadState, ColorName> = {
  free: 'track',
  assigned: 'tint',
  done: 'accent',
};

/** The part of the ring's circumference that beads cover. */
const BEAD_COVERAGE = 0.62;

/** `beadCount` beads, of which the first `doneCount` are gold. */
export const createBeads = (beadCount: number, doneCount: number): BeadState[] =>
  Array.from({ length: beadCount }, (_, index) => (index < doneCount ? 'done' : 'free'));

interface Props {
  size: number;
  /** Clockwise from the top. */
  beads: readonly BeadState[];
  children?: ReactNode;
}

/** Halka's mark: a ring of beads that turn gold. */
export const BeadRing = ({ size, beads, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const center = size / 2;
  const beadToRingRatio = Math.min((BEAD_COVERAGE * Math.PI) / beads.length, 0.16);
  const ringRadius = center / (1 + beadToRingRatio);

  const ring = (
    <Svg width={size} height={size}>
      {beads.map((bead, index) => {
        const angle = (2 * Math.PI * index) / beads.length;
        return (
          <Circle
            key={index}
            cx={center + ringRadius * Math.sin(angle)}
            cy={center - ringRadius * Math.cos(angle)}
            r={ringRadius * beadToRingRatio}
            fill={colors[BEAD_COLORS[bead]]}
          />
        );
      })}
    </Svg>
  );

  return (
    <RingFrame size={size} ring={ring}>
      {children}
    </RingFrame>
  );
};
