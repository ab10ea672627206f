import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DoneFill } from '@/components/rooms/detail/DoneFill';
import { CELL_SIZE } from '@/components/rooms/detail/grid/useGridMetrics';
import { Icon } from '@/components/ui/Icon';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  index: number;
  rowIndex: number;
  label: string;
  isDone: boolean;
  isWaiting: boolean;
  onPress(index: number): void;
}

/** An assigned or done task. Its props are primitives, so only its own change re-renders it. */
export const GridCell = memo(function GridCell({
  index,
  rowIndex,
  label,
  isDone,
  isWaiting,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const position = { left: (index - 1) * CELL_SIZE, top: rowIndex * CELL_SIZE };
  // Covers the dot of the empty cell underneath. The first row is the user's.
  const rowColor = rowIndex === 0 ? colors.highlight : colors.surface;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(index)}
      style={({ pressed }) => [styles.cell, position, pressed && styles.pressed]}
    >
      <View style={styles.mark}>
        {!isDone && (
          <View
            style={[
              styles.outline,
              isWaiting && styles.waiting,
              { borderColor: colors.tint, backgroundColor: rowColor },
            ]}
          >
            {isWaiting && <Icon name="time-outline" size={16} color="tint" />}
          </View>
        )}
        <DoneFill isDone={isDone} borderRadius={radii.cell}>
          <Icon name={isWaiting ? 'time-outline' : 'checkmark'} size={18} color="surface" />
        </DoneFill>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', width: CELL_SIZE, height: CELL_SIZE, padding: 6 },
  pressed: { opacity: 0.6 },
  mark: { flex: 1 },
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.cell,
  },
  waiting: { borderStyle: 'dashed' },
});
