import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';

import { GridCell } from '@/components/rooms/detail/grid/GridCell';
import { GridDots } from '@/components/rooms/detail/grid/GridDots';
import { GridName } from '@/components/rooms/detail/grid/GridName';
import { CELL_SIZE, useGridMetrics } from '@/components/rooms/detail/grid/useGridMetrics';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import type { SheetControls } from '@/hooks/rooms/detail/useRoomSheets';
import type { RowWindow } from '@/hooks/rooms/detail/useRowWindow';
import { getHiddenColumnCount } from '@/lib/roomStatus/gridColumns';
import { listMemberRows } from '@/lib/roomStatus/memberRows';
import { getIndexesInState, groupTasksByAssignee } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  rowWindow: RowWindow;
  scrollX: SharedValue<number>;
  sheets: SheetControls;
}

/** A task has one assignee, so the grid never holds more cells than the room has tasks. */
export const GridBody = ({ view, rowWindow, scrollX, sheets }: Props): ReactElement => {
  const { colors } = useTheme();
  const { nameWidth, viewportWidth } = useGridMetrics();
  const { describeTask, getMemberName } = useRoomLabels(view);
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  const { startIndex, endIndex, onLayout } = rowWindow;
  const members = listMemberRows(view);
  const rows = members
    .slice(startIndex, endIndex)
    .map((member, offset) => ({ member, rowIndex: startIndex + offset }));
  const tasksByAssignee = groupTasksByAssignee(view.tasks);
  const height = members.length * CELL_SIZE;
  const ownIndexes = getIndexesInState(view.myTasks, 'assigned');
  const hasOwnTask = ownIndexes.length > 0;
  const ownOffset =
    getHiddenColumnCount(ownIndexes, Math.floor(viewportWidth / CELL_SIZE)) * CELL_SIZE;

  useEffect(() => {
    if (hasOwnTask) scrollViewRef.current?.scrollTo({ x: ownOffset, animated: false });
  }, [hasOwnTask, ownOffset]);

  // The next mount starts at the first column, and so must the header.
  useEffect(() => () => scrollX.set(0), [scrollX]);

  return (
    <View
      onLayout={onLayout}
      style={[styles.body, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <View style={[styles.ownRow, { backgroundColor: colors.highlight }]} />
      <View style={{ width: nameWidth, height }}>
        {rows.map(({ member, rowIndex }) => (
          <GridName
            key={member.id}
            member={member}
            name={getMemberName(member)}
            rowIndex={rowIndex}
            onPress={sheets.openMember}
          />
        ))}
      </View>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <View style={[styles.cells, { width: view.tasks.length * CELL_SIZE, height }]}>
          <GridDots rowIndexes={rows.map((row) => row.rowIndex)} scrollX={scrollX} />
          {rows.flatMap(({ member, rowIndex }) =>
            (tasksByAssignee.get(member.id) ?? []).map((task) => (
              <GridCell
                key={task.index}
                index={task.index}
                rowIndex={rowIndex}
                label={describeTask(task)}
                isDone={task.state === 'done'}
                isWaiting={view.waitingTaskIndexes.includes(task.index)}
                onPress={sheets.openTask}
              />
            )),
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  ownRow: { position: 'absolute', top: 0, left: 0, right: 0, height: CELL_SIZE },
  cells: { overflow: 'hidden' },
});
