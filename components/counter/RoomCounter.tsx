import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterBody } from '@/components/counter/CounterBody';
import { CounterControls } from '@/components/counter/CounterControls';
import { CounterSkeleton } from '@/components/counter/CounterSkeleton';
import { FinishedRoomActions } from '@/components/counter/FinishedRoomActions';
import { RoomStatus } from '@/components/counter/RoomStatus';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { OfflineStrip } from '@/components/rooms/OfflineStrip';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePack } from '@/hooks/content/usePack';
import type { Counter } from '@/hooks/counter/useCounter';
import { useRoomSelector } from '@/hooks/sync/useRoomView';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useWatchRoom } from '@/hooks/sync/useWatchRoom';
import { findDuaByText } from '@/lib/duas/findDuaByText';
import { getCounterPath } from '@/lib/routes';

interface Props {
  roomId: string;
}

/** Counts toward the user's share. Without the catalogue it shows the room's own text. */
export const RoomCounter = ({ roomId }: Props): ReactElement => {
  const { t } = useTranslation();
  const duas = usePack('duas');
  const areRoomsLoading = useSyncState((state) => state.loadStatus === 'loading');
  const room = useRoomSelector(roomId, ({ room: { title, type, status, zikirText } }) => ({
    title,
    type,
    status,
    zikirText,
  }));
  useWatchRoom(roomId);

  const isLoading = areRoomsLoading || duas.status === 'loading';
  if (isLoading || room?.type !== 'zikir') {
    return (
      <Screen sky="brand" title={t('counter.title')}>
        <ScreenScrollView>
          {isLoading ? (
            <CounterSkeleton />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('counter.room.missingTitle')}
              message={t('counter.room.missingMessage')}
            >
              <Button
                label={t('counter.openPersonal')}
                onPress={() => router.replace(getCounterPath())}
              />
            </EmptyState>
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  const dua = findDuaByText(duas.pack?.items ?? [], room.zikirText);
  const counter: Counter = { sessionKey: `room/${roomId}`, duaId: dua?.id, roomId };
  const isOpen = room.status === 'open';

  return (
    <Screen
      sky="brand"
      title={t('counter.title')}
      subtitle={t('counter.yourShare', { title: room.title })}
      pinned={<OfflineStrip />}
      footer={
        isOpen ? <CounterControls counter={counter} /> : <FinishedRoomActions counter={counter} />
      }
    >
      <CounterBody counter={counter} text={dua ?? room.zikirText ?? undefined} disabled={!isOpen}>
        <RoomStatus counter={counter} />
      </CounterBody>
    </Screen>
  );
};
