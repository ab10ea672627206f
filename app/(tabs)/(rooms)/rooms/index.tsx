import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { RoomList } from '@/components/rooms/list/RoomList';
import { OfflineStrip } from '@/components/rooms/OfflineStrip';

const RoomsScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen isRoot title={t('common.tabs.rooms')} pinned={<OfflineStrip />}>
      <RoomList />
    </Screen>
  );
};

export default RoomsScreen;
