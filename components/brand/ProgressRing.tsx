import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { RingFrame } from '@/components/brand/RingFrame';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  size: number;
  /** 0-1; larger values show a full ring. */
  fraction: number;
  children?: ReactNode;
}

/** A continuous ring, for totals too large to show as beads. */
export const ProgressRing = ({ size, fraction, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const center = size / 2;
  const strokeWidth = Math.max(4, size * 0.055);
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const ring = (
    <Svg width={size} height={size}>
      <Circle {...circleProps} stroke={colors.track} />
      {fraction > 0 && (
        <Circle
          {...circleProps}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );

  return (
    <RingFrame size={size} ring={ring}>
      {children}
    </RingFrame>
  );
};
