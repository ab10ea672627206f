import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountForm } from '@/components/rooms/detail/sheets/CountForm';
import { MemberTasks } from '@/components/rooms/detail/sheets/MemberTasks';
import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import { ShareProgress } from '@/components/rooms/detail/zikir/ShareProgress';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import type { Member } from '@/lib/api/types';
import { wouldReachTarget } from '@/lib/rooms/progress';
import { findShare } from '@/lib/rooms/zikirShares';
import { canWrite } from '@/lib/roomStatus/roomTasks';

interface Props extends RoomSheetProps {
  member: Member;
}

export const MemberSheet = ({ view, isOpen, sheets, member }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const [unconfirmedAmount, setUnconfirmedAmount] = useState<number | null>(null);
  const { room, progress } = view;
  const memberId = member.id;
  const share = findShare(view.shares, memberId);
  const canCount =
    !member.hasApp && canWrite(view, { op: 'zikirDelta', payload: { delta: 1, memberId } });
  const description = [
    memberId === view.memberId && t('room.you'),
    memberId === room.creatorId && t('room.member.creator'),
    !member.hasApp && t('room.member.withoutApp'),
    member.removed && t('room.member.former'),
  ]
    .filter(Boolean)
    .join(' · ');

  const addCount = (amount: number): boolean => {
    const isLastCount = share && wouldReachTarget(progress, share, amount);
    if (!isLastCount) return roomSync.countZikir(room.id, amount, memberId);
    setUnconfirmedAmount(amount);
    return false;
  };

  const completeRoom = (): void => {
    if (unconfirmedAmount !== null) roomSync.countZikir(room.id, unconfirmedAmount, memberId);
    sheets.closeSheet();
  };

  return (
    <>
      <Sheet isOpen={isOpen} title={member.nickname} onClose={sheets.closeSheet}>
        {description !== '' && <Text color="textSecondary">{description}</Text>}
        {share ? (
          <RowGroup>
            <ShareProgress
              title={t('room.member.counted')}
              share={share}
              waitingCount={view.waitingCounts[memberId]}
            />
          </RowGroup>
        ) : (
          <MemberTasks view={view} memberId={memberId} onOpenTask={sheets.openTask} />
        )}
        {canCount && (
          <CountForm
            onAdd={addCount}
            onSubtract={(amount) => roomSync.undoZikir(room.id, amount, memberId)}
          />
        )}
        {canWrite(view, { op: 'removeMember', payload: { memberId } }) && (
          <RowGroup>
            <Row
              isDestructive
              icon="person-remove-outline"
              title={t('room.member.remove')}
              trailing={null}
              onPress={() => sheets.openSheet('removeMember')}
            />
          </RowGroup>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={unconfirmedAmount !== null}
        title={t('common.lastTask.title')}
        message={t('room.member.lastCount')}
        confirmLabel={t('common.lastTask.confirm')}
        onConfirm={completeRoom}
        onClose={() => setUnconfirmedAmount(null)}
      />
    </>
  );
};
