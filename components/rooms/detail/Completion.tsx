import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { BeadRing, createBeads } from '@/components/brand/BeadRing';
import { createStarPath } from '@/components/brand/starPath';
import { DuaDateChip } from '@/components/rooms/duaDate/DuaDateChip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { RoomView } from '@/lib/sync/roomView';

const RING_SIZE = 136;
const STAR_SIZE = 76;
const BEADS = createBeads(30, 30);
const STAR_PATH = createStarPath(STAR_SIZE / 2, STAR_SIZE / 2, STAR_SIZE / 2 - 1);

interface Props {
  view: RoomView;
}

export const Completion = ({ view: { room, progress } }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Animated.View entering={FadeIn.duration(700)} style={styles.completion}>
      <BeadRing size={RING_SIZE} beads={BEADS}>
        <View aria-hidden style={styles.star}>
          <Svg width={STAR_SIZE} height={STAR_SIZE}>
            <Path d={STAR_PATH} fill={colors.highlight} stroke={colors.accent} />
          </Svg>
        </View>
        <View>
          <Icon name="checkmark" size={30} color="accentText" />
        </View>
      </BeadRing>
      <View style={styles.titles}>
        <Text role="heading" variant="title" align="center">
          {t(`room.${room.type}.completed`)}
        </Text>
        <Text variant="subhead" align="center">
          {room.type === 'zikir' && `${t('room.status.zikirTotal', { ...progress })}. `}
          {t('room.completion.accept')}
        </Text>
      </View>
      {room.note !== null && (
        <Text variant="quote" align="center">
          {room.note}
        </Text>
      )}
      <DuaDateChip room={room} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  completion: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  star: { position: 'absolute' },
  titles: { gap: spacing.xs },
});
