import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DuaDateChip } from '@/components/rooms/duaDate/DuaDateChip';
import { RoomRing } from '@/components/rooms/RoomRing';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { getFreeIndexes } from '@/lib/rooms/tasks';
import type { RoomView } from '@/lib/sync/roomView';

const RING_SIZE = 96;

interface Props {
  view: RoomView;
}

export const TaskSummary = ({ view }: Props): ReactElement => {
  const { t } = useTranslation();
  const { doneCount, target } = view.progress;
  const freeCount = getFreeIndexes(view.tasks).length;

  return (
    <View style={styles.summary}>
      <RoomRing view={view} size={RING_SIZE} />
      <View style={styles.texts}>
        <Text variant="title">{t('room.summary.done', { doneCount, target })}</Text>
        {view.room.status === 'open' && (
          <Text variant="subhead" color="textSecondary">
            {t('room.summary.rest', { assignedCount: target - doneCount - freeCount, freeCount })}
          </Text>
        )}
        <DuaDateChip room={view.room} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
