import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { CurrentTask } from '@/components/rooms/detail/CurrentTask';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRoomLabels } from '@/hooks/rooms/detail/useRoomLabels';
import { getIndexesInState } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
  onComplete(index: number): void;
  onOpenTask(index: number): void;
}

export const ShareCard = ({ view, onComplete, onOpenTask }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getTaskName } = useRoomLabels(view);
  const [currentIndex, ...laterIndexes] = getIndexesInState(view.myTasks, 'assigned');
  const isClaiming = view.waitingClaimCount > 0;

  return (
    <Card isHighlighted style={styles.card}>
      {currentIndex === undefined ? (
        <View style={styles.idle}>
          <Overline color="accentText">{t('room.share.title')}</Overline>
          {!isClaiming && (
            <Text variant="subhead">
              {t(view.myTasks.length > 0 ? 'room.share.done' : 'room.share.none')}
            </Text>
          )}
        </View>
      ) : (
        <CurrentTask view={view} index={currentIndex} onComplete={onComplete} />
      )}
      {laterIndexes.length > 0 && (
        <View style={[styles.later, { borderColor: colors.highlightBorder }]}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.line}
          >
            <Text variant="footnote" color="textSecondary">
              {t('room.share.others')}
            </Text>
            {laterIndexes.map((index) => (
              <View key={index}>
                <Chip label={getTaskName(index)} onPress={() => onOpenTask(index)} />
              </View>
            ))}
          </ScrollView>
        </View>
      )}
      {isClaiming && (
        <View role="status" style={styles.line}>
          <ActivityIndicator color={colors.accentText} aria-hidden />
          <Text variant="subhead">{t('room.share.claiming')}</Text>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14 },
  idle: { gap: spacing.xs },
  later: { borderTopWidth: 1, paddingTop: spacing.xs, marginBottom: -spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
