import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

interface Props {
  rowCount?: number;
}

export const RowsSkeleton = ({ rowCount = 8 }: Props): ReactElement => (
  <Skeleton>
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={34} height={34} />
          <View style={styles.texts}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="35%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  </Skeleton>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.sm },
});
