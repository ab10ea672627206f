import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DoneFill } from '@/components/rooms/detail/DoneFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Task } from '@/lib/api/types';

export const TILE_GAP = 6;

export type TileState = Task['state'] | 'selected';

const TILE_COLORS: Record<TileState, { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  free: { text: 'textSecondary', fill: 'surfaceMuted' },
  selected: { text: 'background', fill: 'tint' },
  assigned: { text: 'text', border: 'tint' },
  done: { text: 'onAccent' },
};

interface Props {
  index: number;
  state: TileState;
  caption: string;
  label: string;
  columnCount: number;
  isOwn: boolean;
  isWaiting: boolean;
  onPress(index: number): void;
}

export const BoardTile = memo(function BoardTile({
  index,
  state,
  caption,
  label,
  columnCount,
  isOwn,
  isWaiting,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill, border } = TILE_COLORS[state];

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: state === 'selected' }}
      onPress={() => onPress(index)}
      style={({ pressed }) => [
        styles.slot,
        { width: `${100 / columnCount}%` },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.tile, fill && { backgroundColor: colors[fill] }]}>
        {border && (
          <View
            style={[
              styles.outline,
              isWaiting && styles.waiting,
              { borderColor: colors[border] },
              isOwn && { backgroundColor: colors.highlight },
            ]}
          />
        )}
        {!fill && <DoneFill isDone={state === 'done'} borderRadius={radii.control} />}
        <View style={styles.number}>
          <Text variant="heading" color={text} maxFontSizeMultiplier={1.5}>
            {index}
          </Text>
          {(isWaiting || state === 'done') && (
            <Icon name={isWaiting ? 'time-outline' : 'checkmark'} size={13} color={text} />
          )}
        </View>
        <Text
          variant="caption"
          color={text}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {caption}
        </Text>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  slot: { padding: TILE_GAP / 2 },
  pressed: { opacity: 0.7 },
  tile: { paddingHorizontal: 3, paddingVertical: spacing.sm, borderRadius: radii.control },
  outline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: radii.control },
  waiting: { borderStyle: 'dashed' },
  number: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1 },
});
