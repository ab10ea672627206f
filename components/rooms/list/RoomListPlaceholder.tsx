import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomListSkeleton } from '@/components/rooms/list/RoomListSkeleton';
import { RoomsLoadError } from '@/components/rooms/RoomsLoadError';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSyncState } from '@/hooks/sync/useSyncState';

/** What the list shows while it has no rooms. */
export const RoomListPlaceholder = (): ReactElement => {
  const { t } = useTranslation();
  const loadStatus = useSyncState((state) => state.loadStatus);

  if (loadStatus === 'loading') return <RoomListSkeleton />;
  if (loadStatus === 'failed') return <RoomsLoadError />;
  return (
    <EmptyState
      icon="people-outline"
      title={t('rooms.list.emptyTitle')}
      message={t('rooms.list.emptyMessage')}
    />
  );
};
