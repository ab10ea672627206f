import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoomRing } from '@/components/rooms/RoomRing';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useShareSummary } from '@/hooks/rooms/useShareSummary';
import { getActiveMembers } from '@/lib/rooms/members';
import { getRoomPath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';

export const CARD_RING_SIZE = 66;

interface Props {
  view: RoomView;
}

export const RoomCard = memo(function RoomCard({ view }: Props): ReactElement {
  const { t } = useTranslation();
  const { room, members } = view;
  const shareSummary = useShareSummary(view);
  const memberCountLabel = t('room.peopleCount', { count: getActiveMembers(members).length });

  return (
    <Card onPress={() => router.push(getRoomPath(room.id))} style={styles.card}>
      <RoomRing view={view} size={CARD_RING_SIZE} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {room.title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {`${t(`rooms.types.${room.type}`)} · ${memberCountLabel}`}
        </Text>
        <Text variant="footnoteStrong" color="accentText" numberOfLines={2}>
          {shareSummary}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
