import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PartSummary } from '@/components/rooms/detail/PartSummary';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import { getTaskType } from '@/lib/roomStatus/roomTasks';
import { getTaskPath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  index: number;
  /** The user's other unfinished tasks. */
  laterCount: number;
  onComplete(index: number): void;
  onShowAll(): void;
}

/** The user's lowest unfinished task, with its actions. */
export const CurrentTask = ({
  view,
  index,
  laterCount,
  onComplete,
  onShowAll,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  const { getTaskName } = useRoomLabels(view);
  const { room } = view;
  const isWaiting = view.waitingTaskIndexes.includes(index) || view.waitingClaimCount > 0;

  return (
    <View>
      <View style={styles.headline}>
        <View style={styles.titles}>
          <Overline color="accentText">{t('room.share.title')}</Overline>
          <View style={styles.line}>
            <Text variant="heading" style={styles.name}>
              {getTaskName(index)}
            </Text>
            {isWaiting && (
              <View accessible role="img" aria-label={t('room.waiting')}>
                <Icon name="time-outline" size={18} color="textSecondary" />
              </View>
            )}
          </View>
        </View>
        <Button
          isCompact
          label={t('room.task.open')}
          onPress={() => router.push(getTaskPath(room, index))}
          style={styles.open}
        />
      </View>
      {room.type === 'hatim' && <PartSummary part={index} />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.actions}
        contentContainerStyle={[styles.line, styles.actionsContent]}
      >
        <Chip label={t('room.share.markDone')} onPress={() => onComplete(index)} />
        <Chip label={t('room.task.release')} onPress={() => roomSync.releaseTask(room.id, index)} />
        {laterCount > 0 && (
          <Chip
            label={t(`rooms.shares.moreTasks.${getTaskType(room)}`, { count: laterCount })}
            onPress={onShowAll}
          />
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: 2 },
  titles: { flex: 1, gap: 2 },
  open: { minWidth: 76 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  // The chips scroll to the card's edges instead of wrapping, which would change its height.
  actions: { marginHorizontal: -spacing.lg, marginTop: spacing.xs, marginBottom: -spacing.xs },
  actionsContent: { paddingHorizontal: spacing.lg },
});
