import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PartSummary } from '@/components/rooms/detail/PartSummary';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import { getTaskPath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  index: number;
  onComplete(index: number): void;
}

/** The user's lowest unfinished task, with its actions. */
export const CurrentTask = ({ view, index, onComplete }: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { getTaskName } = useRoomLabels(view);
  const { room } = view;

  return (
    <View>
      <View style={styles.headline}>
        <View style={styles.titles}>
          <Overline color="accentText">{t('room.share.title')}</Overline>
          <Text variant="heading">{getTaskName(index)}</Text>
        </View>
        <Button
          isCompact
          label={t('room.task.open')}
          onPress={() => router.push(getTaskPath(room, index))}
          style={styles.open}
        />
      </View>
      {room.type === 'hatim' && <PartSummary part={index} />}
      {view.waitingTaskIndexes.includes(index) && (
        <Text variant="footnoteStrong" color="textSecondary">
          {t('room.waiting')}
        </Text>
      )}
      <View style={styles.actions}>
        <Chip label={t('common.markDone')} onPress={() => onComplete(index)} />
        <Chip label={t('room.task.release')} onPress={() => roomSync.releaseTask(room.id, index)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: 2 },
  titles: { flex: 1, gap: 2 },
  open: { minWidth: 76 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -6,
  },
});
