import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import type { Member } from '@/lib/api/types';
import { getActiveMembers } from '@/lib/rooms/members';
import { listMemberRows } from '@/lib/roomStatus/memberRows';
import { groupTasksByAssignee } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';
import { foldForSearch } from '@/lib/text/foldForSearch';

const MAX_COUNT_WITHOUT_SEARCH = 8;

interface Props {
  view: RoomView;
  onSelect(memberId: string): void;
}

/** The active members, each with the tasks that they already hold. */
export const MemberPicker = ({ view, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { getMemberName, formatTaskList } = useRoomLabels(view);
  const [query, setQuery] = useState('');
  const members = getActiveMembers(listMemberRows(view));
  const foldedQuery = foldForSearch(query);
  const matches = members.filter(({ nickname }) => foldForSearch(nickname).includes(foldedQuery));
  const tasksByAssignee = groupTasksByAssignee(view.tasks);

  const renderMember: ListRenderItem<Member> = ({ item: member, index }) => {
    const indexes = tasksByAssignee.get(member.id)?.map((task) => task.index);
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
        <Row
          title={getMemberName(member)}
          subtitle={indexes ? formatTaskList(indexes) : t('room.member.noTasks')}
          onPress={() => onSelect(member.id)}
        />
      </RowGroupItem>
    );
  };

  return (
    <>
      {members.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField label={t('room.assign.search')} value={query} onChangeText={setQuery} />
      )}
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(member: Member) => member.id}
        renderItem={renderMember}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListEmptyComponent={<EmptyState icon="search" title={t('room.assign.noMatch')} />}
      />
    </>
  );
};
