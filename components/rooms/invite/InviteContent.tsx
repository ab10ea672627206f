import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InviteCard } from '@/components/rooms/invite/InviteCard';
import { RoomUnavailable } from '@/components/rooms/RoomUnavailable';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { RoomView } from '@/lib/sync/roomView';

const InviteSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonBlock height={440} borderRadius={radii.card} />
  </Skeleton>
);

interface Props {
  view: RoomView | undefined;
}

export const InviteContent = ({ view }: Props): ReactElement => {
  const { t } = useTranslation();

  if (!view) return <RoomUnavailable skeleton={<InviteSkeleton />} />;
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
