import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useServices } from '@/contexts/ServicesContext';
import type { TaskSelection } from '@/hooks/rooms/detail/useTaskSelection';
import { formatIndexRuns } from '@/lib/rooms/indexRuns';
import { getTaskType } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  selection: TaskSelection;
  onAssign(indexes: number[]): void;
}

export const SelectionActions = ({ view, selection, onAssign }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { indexes, endSelection } = selection;
  const hasSelection = indexes.length > 0;

  const takeSelection = (): void => {
    if (roomSync.claimTasks(view.room.id, indexes)) endSelection();
  };

  const assignSelection = (): void => {
    onAssign(indexes);
    endSelection();
  };

  return (
    <>
      {hasSelection && (
        <Button
          label={t(`room.${getTaskType(view.room)}.take`, {
            count: indexes.length,
            indexes: formatIndexRuns(indexes),
          })}
          onPress={takeSelection}
        />
      )}
      <ButtonRow>
        <Button isCompact variant="secondary" label={t('common.cancel')} onPress={endSelection} />
        {hasSelection && view.isCreator && (
          <Button
            isCompact
            variant="secondary"
            label={t('room.task.assign')}
            onPress={assignSelection}
          />
        )}
      </ButtonRow>
    </>
  );
};
