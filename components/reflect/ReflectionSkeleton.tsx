import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';

export const ReflectionSkeleton = (): ReactElement => (
  <Skeleton>
    <Card style={styles.card}>
      <SkeletonBlock width="20%" height={12} />
      <SkeletonBlock width="75%" height={32} alignSelf="flex-end" />
      <SkeletonBlock height={18} />
      <SkeletonBlock width="85%" height={18} />
      <SkeletonBlock width="40%" height={14} />
    </Card>
    <Card style={styles.card}>
      <SkeletonBlock width="35%" height={12} />
      <SkeletonBlock width="65%" height={18} />
      <SkeletonBlock height={TOUCH_TARGET} borderRadius={radii.control} />
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
