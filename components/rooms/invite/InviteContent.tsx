import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/navigation/Header';
import { InviteCard } from '@/components/rooms/invite/InviteCard';
import { RoomsLoadError } from '@/components/rooms/RoomsLoadError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useSyncState } from '@/hooks/sync/useSyncState';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView | undefined;
}

export const InviteContent = ({ view }: Props): ReactElement => {
  const { t } = useTranslation();
  const loadStatus = useSyncState((state) => state.loadStatus);

  if (loadStatus === 'failed') return <RoomsLoadError />;
  if (loadStatus === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={440} borderRadius={radii.card} />
      </Skeleton>
    );
  }
  if (!view) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('errors.room.room_not_found')}
        message={t('rooms.invite.missingMessage')}
      >
        <Button label={t('common.back')} onPress={goBack} />
      </EmptyState>
    );
  }
  if (view.room.status !== 'open') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('rooms.invite.finishedTitle')}
        message={t('rooms.invite.finishedMessage')}
      />
    );
  }

  return (
    <>
      <InviteCard room={view.room} />
      {view.isCreator && (
        <View style={styles.note}>
          <Icon name="key-outline" color="accentText" />
          <Text variant="subhead" color="textSecondary" style={styles.noteText}>
            {t('rooms.invite.creatorNote')}
          </Text>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  noteText: { flex: 1 },
});
