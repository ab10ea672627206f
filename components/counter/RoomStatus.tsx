import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusText } from '@/components/counter/StatusText';
import { useSessionCount, type Counter } from '@/hooks/counter/useCounter';
import { useRoomSelector } from '@/hooks/sync/useRoomView';
import { getCountLimit } from '@/lib/rooms/zikirShares';
import type { RoomView } from '@/lib/sync/roomView';

type Note = 'completed' | 'closed' | 'limitReached' | 'shareDone';

const selectNote = ({ room, myShare }: RoomView): Note | null => {
  if (room.status !== 'open') return room.status;
  if (!myShare || myShare.count < myShare.share) return null;
  return myShare.count === getCountLimit(myShare) ? 'limitReached' : 'shareDone';
};

interface Props {
  counter: Counter;
}

const RoomCounts = ({ counter }: Props): ReactElement => {
  const { t } = useTranslation();
  const progress = useRoomSelector(counter.roomId, (view) => view.progress);
  const sittingText = t('counter.room.sitting', { value: useSessionCount(counter.sessionKey) });
  const totalText = t('counter.room.total', { ...progress });
  return <StatusText>{`${sittingText} · ${totalText}`}</StatusText>;
};

export const RoomStatus = ({ counter }: Props): ReactElement => {
  const { t } = useTranslation();
  const note = useRoomSelector(counter.roomId, selectNote);
  return (
    <>
      {note && <StatusText isEmphasized>{t(`counter.room.${note}`)}</StatusText>}
      <RoomCounts counter={counter} />
    </>
  );
};
