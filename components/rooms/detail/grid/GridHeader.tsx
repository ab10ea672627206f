import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import {
  CELL_SIZE,
  MAX_GRID_FONT_SCALE,
  useGridMetrics,
} from '@/components/rooms/detail/grid/useGridMetrics';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import type { RoomView } from '@/lib/sync/roomView';

interface ColumnProps {
  index: number;
  label: string;
  onPress(index: number): void;
}

const ColumnHeader = memo(function ColumnHeader({
  index,
  label,
  onPress,
}: ColumnProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(index)}
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    >
      <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {index}
      </Text>
    </Pressable>
  );
});

interface Props {
  view: RoomView;
  scrollX: SharedValue<number>;
  onOpenTask(index: number): void;
}

/** The task numbers. They follow the cells sideways while the page pins them to its top. */
export const GridHeader = ({ view, scrollX, onOpenTask }: Props): ReactElement => {
  const { colors } = useTheme();
  const { nameWidth } = useGridMetrics();
  const { describeTask, getTaskName } = useRoomLabels(view);
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View
        style={[styles.header, { backgroundColor: colors.surface, borderColor: colors.separator }]}
      >
        <View style={[styles.viewport, { marginLeft: nameWidth }]}>
          <Animated.View
            style={[styles.columns, { width: view.tasks.length * CELL_SIZE }, followStyle]}
          >
            {view.tasks.map((task) => (
              <ColumnHeader
                key={task.index}
                index={task.index}
                // A free task has no cell that could announce its state.
                label={task.state === 'free' ? describeTask(task) : getTaskName(task.index)}
                onPress={onOpenTask}
              />
            ))}
          </Animated.View>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  viewport: { overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { width: CELL_SIZE, height: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
