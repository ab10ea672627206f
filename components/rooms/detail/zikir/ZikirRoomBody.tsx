import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useScreenPadding } from '@/components/navigation/Screen';
import { ClosedNotice } from '@/components/rooms/detail/ClosedNotice';
import { ClosingDua } from '@/components/rooms/detail/ClosingDua';
import { Completion } from '@/components/rooms/detail/Completion';
import { MemberShareRow } from '@/components/rooms/detail/zikir/MemberShareRow';
import { ZikirSummary } from '@/components/rooms/detail/zikir/ZikirSummary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import { listMemberRows } from '@/lib/roomStatus/memberRows';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  onOpenMember(memberId: string): void;
}

export const ZikirRoomBody = ({ view, onOpenMember }: Props): ReactElement => {
  const { t } = useTranslation();
  const { getMemberName } = useRoomLabels(view);
  const isCompleted = view.room.status === 'completed';
  const sharesByMemberId = new Map(view.shares.map((share) => [share.memberId, share]));
  const rows = listMemberRows(view).flatMap((member) => {
    const share = sharesByMemberId.get(member.id);
    return share ? [{ name: getMemberName(member), share }] : [];
  });

  const header = (
    <View style={styles.header}>
      {view.room.status === 'closed' && <ClosedNotice />}
      {isCompleted ? <Completion view={view} /> : <ZikirSummary view={view} />}
      {isCompleted && <ClosingDua roomType="zikir" />}
      <SectionHeader title={t('room.zikir.shares')} />
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ share }) => share.memberId}
      contentContainerStyle={useScreenPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <MemberShareRow
          {...item}
          waitingCount={view.waitingCounts[item.share.memberId]}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          onPress={onOpenMember}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
