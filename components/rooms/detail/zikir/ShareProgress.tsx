import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ZikirShare } from '@/lib/api/types';

interface Props {
  title: string;
  share: ZikirShare;
  waitingCount?: number;
}

export const ShareProgress = ({ title, share, waitingCount = 0 }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
          {waitingCount !== 0 && (
            <Text variant="footnote" color="textSecondary" style={styles.waiting}>
              {` · ${t('room.zikir.waiting', { amount: waitingCount })}`}
            </Text>
          )}
        </Text>
        <Text variant="subhead" color="textSecondary">
          {t('room.zikir.count', { done: share.count, share: share.share })}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar fraction={share.count / Math.max(share.share, 1)} label={title} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  waiting: { fontWeight: '400' },
});
