import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PartSummary } from '@/components/rooms/detail/PartSummary';
import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import type { Task } from '@/lib/api/types';
import { getTaskType, listTaskActions, type TaskAction } from '@/lib/roomStatus/roomTasks';
import { getTaskPath } from '@/lib/routes';
import { recordCompletedTask } from '@/stores/historyStore';

const ACTION_ICONS: Record<TaskAction, IconName> = {
  take: 'hand-left-outline',
  complete: 'checkmark',
  reopen: 'arrow-undo-outline',
  assign: 'person-add-outline',
  reassign: 'swap-horizontal',
  release: 'return-up-back',
};

interface Props extends RoomSheetProps {
  task: Task;
  onComplete(index: number): void;
}

export const TaskSheet = ({ view, isOpen, sheets, task, onComplete }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { getTaskName, getTaskStatus } = useRoomLabels(view);
  const { room } = view;
  const { index } = task;
  // A finished room keeps its actions in view, disabled.
  const actions = listTaskActions({ ...view, room: { ...room, status: 'open' } }, task);

  const handlers: Record<TaskAction | 'open', () => void> = {
    open: () => router.push(getTaskPath(room, index)),
    take: () => roomSync.claimTasks(room.id, [index]),
    complete: () => onComplete(index),
    reopen: () => {
      const isReopened = roomSync.reopenTask(room.id, index);
      if (isReopened && task.assigneeId === view.memberId)
        recordCompletedTask(getTaskType(room), -1);
    },
    assign: () => sheets.openAssign([index]),
    reassign: () => sheets.openAssign([index]),
    release: () => roomSync.releaseTask(room.id, index),
  };

  const runAction = (action: keyof typeof handlers): void => {
    // While the sheet slides away, a second tap would hit another row.
    if (!isOpen) return;
    sheets.closeSheet();
    handlers[action]();
  };

  return (
    <Sheet isOpen={isOpen} title={getTaskName(index)} onClose={sheets.closeSheet}>
      <View>
        <Text variant="bodyStrong">{getTaskStatus(task).join(' · ')}</Text>
        {room.type === 'hatim' && <PartSummary part={index} />}
      </View>
      {actions.length > 0 && (
        <RowGroup>
          {actions.map((action) => (
            <Row
              key={action}
              icon={ACTION_ICONS[action]}
              title={t(action === 'complete' ? 'common.markDone' : `room.task.${action}`)}
              trailing={null}
              disabled={room.status !== 'open'}
              onPress={() => runAction(action)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        icon="book-outline"
        label={t('room.task.open')}
        variant={task.assigneeId === view.memberId ? 'primary' : 'secondary'}
        onPress={() => runAction('open')}
      />
    </Sheet>
  );
};
