import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { findLowestFreeIndex } from '@/lib/rooms/tasks';
import { getTaskType } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
}

/** The share card's content while the user has no unfinished task. */
export const NoTask = ({ view }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isClaiming = view.waitingClaimCount > 0;
  const isDone = view.myTasks.length > 0;
  const title = t(isDone ? 'room.share.done' : 'room.share.none');
  const takeHint =
    findLowestFreeIndex(view.tasks) === undefined
      ? t('rooms.list.allTaken')
      : t(`room.${getTaskType(view.room)}.takeHint`);
  useAnnouncement(isClaiming ? t('room.share.claiming') : undefined);

  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <Overline color="accentText">{t('room.share.title')}</Overline>
        <Text variant="heading">{isClaiming ? t('room.share.claiming') : title}</Text>
        {!isClaiming && (
          <Text variant="footnote" color="textSecondary">
            {isDone ? t('room.completion.accept') : takeHint}
          </Text>
        )}
      </View>
      {isClaiming ? (
        <ActivityIndicator color={colors.accentText} aria-hidden />
      ) : (
        <Icon name={isDone ? 'checkmark-circle' : 'book-outline'} size={32} color="accent" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
