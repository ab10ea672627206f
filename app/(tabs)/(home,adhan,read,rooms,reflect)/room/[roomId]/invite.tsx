import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { InviteContent } from '@/components/rooms/invite/InviteContent';
import { Button } from '@/components/ui/Button';
import { useRoomView } from '@/hooks/sync/useRoomView';
import { getRoomPath } from '@/lib/routes';

const InviteScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { roomId, created } = useLocalSearchParams<{ roomId: string; created?: string }>();
  const view = useRoomView(roomId);
  const isNewRoom = created === 'true';

  // A new room's screen is not in the stack yet; any other room's is right below this one.
  const openRoom = (): void =>
    isNewRoom ? router.replace(getRoomPath(roomId)) : router.dismissTo(getRoomPath(roomId));

  return (
    <Screen
      title={t(isNewRoom ? 'rooms.invite.createdTitle' : 'rooms.invite.title')}
      subtitle={view?.room.title}
      footer={
        view && <Button label={t('rooms.invite.goToRoom')} variant="secondary" onPress={openRoom} />
      }
    >
      <ScreenScrollView>
        <InviteContent view={view} />
      </ScreenScrollView>
    </Screen>
  );
};

export default InviteScreen;
