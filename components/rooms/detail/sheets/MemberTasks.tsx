import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  memberId: string;
  onOpenTask(index: number): void;
}

export const MemberTasks = ({ view, memberId, onOpenTask }: Props): ReactElement => {
  const { t } = useTranslation();
  const { getTaskName } = useRoomLabels(view);
  const tasks = view.tasks.filter((task) => task.assigneeId === memberId);

  return (
    <RowGroup>
      {tasks.length === 0 && <Row icon="book-outline" title={t('room.member.noTasks')} />}
      {tasks.map(({ index, state }) => (
        <Row
          key={index}
          icon={state === 'done' ? 'checkmark' : 'book-outline'}
          title={getTaskName(index)}
          value={t(`room.state.${state}`)}
          onPress={() => onOpenTask(index)}
        />
      ))}
    </RowGroup>
  );
};
