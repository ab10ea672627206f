import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { RoomUnavailable } from '@/components/rooms/RoomUnavailable';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';

const RoomSkeleton = (): ReactElement => (
  <Skeleton>
    <View style={styles.summary}>
      <SkeletonBlock width={96} height={96} borderRadius={radii.full} />
      <View style={styles.texts}>
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="90%" />
      </View>
    </View>
    <SkeletonBlock height={136} borderRadius={radii.card} />
    <SkeletonBlock height={TOUCH_TARGET} borderRadius={radii.control} />
    <SkeletonBlock height={240} borderRadius={radii.card} />
  </Skeleton>
);

export const RoomPlaceholder = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('room.missing.header')}>
      <ScreenScrollView>
        <RoomUnavailable skeleton={<RoomSkeleton />} />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.md },
});
