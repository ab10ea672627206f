import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { RoomsLoadError } from '@/components/rooms/RoomsLoadError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useOpenTab } from '@/hooks/useOpenTab';

const RoomSkeleton = (): ReactElement => (
  <Skeleton>
    <View style={styles.summary}>
      <SkeletonBlock width={96} height={96} borderRadius={radii.full} />
      <View style={styles.texts}>
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="90%" />
      </View>
    </View>
    <SkeletonBlock height={110} borderRadius={radii.card} />
    <SkeletonBlock height={TOUCH_TARGET} borderRadius={radii.control} />
    <SkeletonBlock height={240} borderRadius={radii.card} />
  </Skeleton>
);

/** The screen of a room that is still loading, could not be read, or is not on this device. */
export const RoomPlaceholder = (): ReactElement => {
  const { t } = useTranslation();
  const openRoomsTab = useOpenTab('rooms');
  const loadStatus = useSyncState((state) => state.loadStatus);

  return (
    <Screen title={t('room.missing.header')}>
      <ScreenScrollView>
        {loadStatus === 'loading' && <RoomSkeleton />}
        {loadStatus === 'failed' && <RoomsLoadError />}
        {loadStatus === 'loaded' && (
          <EmptyState
            icon="people-outline"
            title={t('errors.room.room_not_found')}
            message={t('rooms.invite.missingMessage')}
          >
            <Button label={t('room.missing.action')} onPress={openRoomsTab} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.md },
});
