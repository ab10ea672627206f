import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useScreenPadding } from '@/components/navigation/Screen';
import { TaskBoard } from '@/components/rooms/detail/board/TaskBoard';
import { ClosedNotice } from '@/components/rooms/detail/ClosedNotice';
import { ClosingDua } from '@/components/rooms/detail/ClosingDua';
import { Completion } from '@/components/rooms/detail/Completion';
import { GridBody } from '@/components/rooms/detail/grid/GridBody';
import { GridHeader } from '@/components/rooms/detail/grid/GridHeader';
import { CELL_SIZE } from '@/components/rooms/detail/grid/useGridMetrics';
import { ShareCard } from '@/components/rooms/detail/ShareCard';
import { TaskSummary } from '@/components/rooms/detail/TaskSummary';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { SheetControls } from '@/hooks/rooms/detail/useRoomSheets';
import { useRowWindow } from '@/hooks/rooms/detail/useRowWindow';
import type { TaskSelection } from '@/hooks/rooms/detail/useTaskSelection';
import { getTaskType } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

type Tab = 'dua' | 'people' | 'board';

/** The second child of the scroll view: the grid's task numbers. */
const STICKY_HEADER_INDICES = [1];

interface Props {
  view: RoomView;
  sheets: SheetControls;
  selection: TaskSelection;
  onComplete(index: number): void;
}

/** The content of a hatim or Cevşen room. */
export const TaskRoomBody = ({ view, sheets, selection, onComplete }: Props): ReactElement => {
  const { t } = useTranslation();
  const { room } = view;
  const isCompleted = room.status === 'completed';
  const [tab, setTab] = useState<Tab>(isCompleted ? 'dua' : 'people');
  const rowWindow = useRowWindow(CELL_SIZE);
  const scrollX = useSharedValue(0);

  const tabs: { value: Tab; label: string }[] = [
    ...(isCompleted ? [{ value: 'dua' as const, label: t('room.completion.dua') }] : []),
    { value: 'people', label: t('room.people') },
    { value: 'board', label: t(`room.${getTaskType(room)}.tasks`) },
  ];

  const selectTab = (nextTab: Tab): void => {
    selection.endSelection();
    setTab(nextTab);
  };

  return (
    <ScrollView
      contentContainerStyle={useScreenPadding()}
      stickyHeaderIndices={STICKY_HEADER_INDICES}
      scrollEventThrottle={16}
      onScroll={rowWindow.onScroll}
    >
      <View style={styles.top}>
        {isCompleted ? <Completion view={view} /> : <TaskSummary view={view} />}
        {room.status === 'open' && (
          <ShareCard view={view} onComplete={onComplete} onOpenMember={sheets.openMember} />
        )}
        {room.status === 'closed' && <ClosedNotice />}
        <SegmentedControl options={tabs} value={tab} onChange={selectTab} />
      </View>
      <View>
        {tab === 'people' && (
          <GridHeader view={view} scrollX={scrollX} onOpenTask={sheets.openTask} />
        )}
      </View>
      {tab === 'people' && (
        <GridBody view={view} rowWindow={rowWindow} scrollX={scrollX} sheets={sheets} />
      )}
      {tab === 'board' && (
        <TaskBoard view={view} selection={selection} onOpenTask={sheets.openTask} />
      )}
      {tab === 'dua' && <ClosingDua roomType={room.type} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  top: { gap: spacing.md, paddingBottom: spacing.md },
});
