import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import type { TaskAssignment } from '@/lib/api/types';
import { splitIndexesEvenly, toAssignments } from '@/lib/rooms/evenSplit';
import { getActiveMembers } from '@/lib/rooms/members';
import { getFreeIndexes } from '@/lib/rooms/tasks';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  onConfirm(assignments: TaskAssignment[]): void;
}

export const SplitPreview = ({ view, onConfirm }: Props): ReactElement => {
  const { t } = useTranslation();
  const { getMemberName, formatTaskList } = useRoomLabels(view);
  const members = getActiveMembers(view.members);
  const runs = splitIndexesEvenly(
    getFreeIndexes(view.tasks),
    members.map(({ id }) => id),
  );
  const leftOutCount = runs.filter(({ indexes }) => indexes.length === 0).length;

  return (
    <>
      <Text color="textSecondary">{t('room.split.message')}</Text>
      {leftOutCount > 0 && (
        <Notice
          icon="information-circle-outline"
          message={t('room.split.leftOut', { count: leftOutCount })}
        />
      )}
      <RowGroup>
        {members.map((member, memberIndex) => {
          const indexes = runs[memberIndex]?.indexes ?? [];
          return (
            indexes.length > 0 && (
              <Row key={member.id} title={getMemberName(member)} value={formatTaskList(indexes)} />
            )
          );
        })}
      </RowGroup>
      <Button
        label={t('room.split.confirm')}
        disabled={leftOutCount === runs.length}
        onPress={() => onConfirm(toAssignments(runs))}
      />
    </>
  );
};
