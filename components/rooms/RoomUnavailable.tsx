import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomsLoadError } from '@/components/rooms/RoomsLoadError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useOpenTab } from '@/hooks/useOpenTab';

interface Props {
  skeleton: ReactElement;
}

/** Replaces a room that is still loading, could not be read, or is not on this device. */
export const RoomUnavailable = ({ skeleton }: Props): ReactElement => {
  const { t } = useTranslation();
  const openRoomsTab = useOpenTab('rooms');
  const loadStatus = useSyncState((state) => state.loadStatus);

  if (loadStatus === 'loading') return skeleton;
  if (loadStatus === 'failed') return <RoomsLoadError />;
  return (
    <EmptyState
      icon="people-outline"
      title={t('errors.room.room_not_found')}
      message={t('room.missing.message')}
    >
      <Button label={t('room.missing.action')} onPress={openRoomsTab} />
    </EmptyState>
  );
};
