import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { CELL_SIZE, useGridMetrics } from '@/components/rooms/detail/grid/useGridMetrics';
import { useTheme } from '@/contexts/ThemeContext';

const DOT_SIZE = 5;
/** Round caps turn these dashes into dots. */
const DASH_LENGTH = 0.01;

const DotRow = memo(function DotRow({
  rowIndex,
  width,
}: {
  rowIndex: number;
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const top = rowIndex * CELL_SIZE + (CELL_SIZE - DOT_SIZE) / 2;
  return (
    <Svg width={width} height={DOT_SIZE} style={[styles.layer, { top }]}>
      <Line
        x1={CELL_SIZE / 2}
        x2={width}
        y1={DOT_SIZE / 2}
        y2={DOT_SIZE / 2}
        stroke={colors.textSecondary}
        strokeOpacity={0.25}
        strokeWidth={DOT_SIZE}
        strokeLinecap="round"
        strokeDasharray={[DASH_LENGTH, CELL_SIZE - DASH_LENGTH]}
      />
    </Svg>
  );
});

interface Props {
  rowIndexes: number[];
  scrollX: SharedValue<number>;
}

/**
 * The empty cells. They all look alike, so one viewport of dots follows the scroll position in
 * whole columns, at a cost that does not depend on the column count.
 */
export const GridDots = ({ rowIndexes, scrollX }: Props): ReactElement => {
  const width = useGridMetrics().viewportWidth + 4 * CELL_SIZE;
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (Math.floor(scrollX.get() / CELL_SIZE) - 1) * CELL_SIZE }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.layer, followStyle]}>
      {rowIndexes.map((rowIndex) => (
        <DotRow key={rowIndex} rowIndex={rowIndex} width={width} />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
