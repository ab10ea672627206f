import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/brand/ProgressRing';
import { DuaDateChip } from '@/components/rooms/duaDate/DuaDateChip';
import { ZikirText } from '@/components/rooms/ZikirText';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLanguage';
import type { RoomView } from '@/lib/sync/roomView';

const RING_SIZE = 164;

interface Props {
  view: RoomView;
}

export const ZikirSummary = ({ view: { room, progress } }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.summary}>
      <ProgressRing size={RING_SIZE} fraction={progress.doneCount / progress.target}>
        <Text variant="largeTitle" maxFontSizeMultiplier={1}>
          {formatNumber(progress.doneCount)}
        </Text>
        <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t('room.zikir.ofTarget', { target: progress.target })}
        </Text>
      </ProgressRing>
      {room.zikirText !== null && <ZikirText text={room.zikirText} />}
      <DuaDateChip room={room} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
});
