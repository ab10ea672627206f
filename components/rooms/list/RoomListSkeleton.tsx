import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RING_SIZE } from '@/components/rooms/list/RoomCard';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

const CARD_COUNT = 3;

export const RoomListSkeleton = (): ReactElement => (
  <Skeleton>
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} style={styles.card}>
        <SkeletonBlock width={CARD_RING_SIZE} height={CARD_RING_SIZE} borderRadius={radii.full} />
        <View style={styles.texts}>
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="40%" height={10} />
          <SkeletonBlock width="50%" height={10} />
        </View>
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.md },
});
