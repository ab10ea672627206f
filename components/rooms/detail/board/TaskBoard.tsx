import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BoardTile, TILE_GAP } from '@/components/rooms/detail/board/BoardTile';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import type { TaskSelection } from '@/hooks/rooms/detail/useTaskSelection';
import { canWrite, getTaskType } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

const LARGE_FONT_SCALE = 1.3;

interface Props {
  view: RoomView;
  selection: TaskSelection;
  onOpenTask(index: number): void;
}

export const TaskBoard = ({ view, selection, onOpenTask }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync, haptics } = useServices();
  const { describeTask, getAssigneeName } = useRoomLabels(view);
  const columnCount = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 4 : 5;
  const roomId = view.room.id;
  const canTake = canWrite(view, { op: 'claim', payload: {} });

  const takeTask = useCallback(
    (index: number) => {
      if (roomSync.claimTasks(roomId, [index])) haptics.playSelection();
    },
    [roomSync, haptics, roomId],
  );
  const handleFreeTask = selection.isActive ? selection.selectTask : takeTask;

  return (
    <View>
      {canTake && (
        <View style={styles.toolbar}>
          <Text variant="footnote" color="textSecondary" style={styles.hint}>
            {t(
              selection.isActive
                ? 'room.board.selectHint'
                : `room.${getTaskType(view.room)}.boardHint`,
            )}
          </Text>
          {!selection.isActive && (
            <Chip label={t('room.board.selectSeveral')} onPress={selection.startSelection} />
          )}
        </View>
      )}
      <View style={styles.tiles}>
        {view.tasks.map((task) => {
          const isSelected = selection.indexes.includes(task.index);
          return (
            <BoardTile
              key={task.index}
              index={task.index}
              state={isSelected ? 'selected' : task.state}
              caption={
                getAssigneeName(task) ??
                t(isSelected ? 'room.board.selected' : `room.state.${task.state}`)
              }
              label={describeTask(task)}
              columnCount={columnCount}
              isOwn={task.assigneeId === view.memberId}
              isWaiting={view.waitingTaskIndexes.includes(task.index)}
              onPress={canTake && task.state === 'free' ? handleFreeTask : onOpenTask}
            />
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  hint: { flexGrow: 1, flexBasis: 110, paddingLeft: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
});
