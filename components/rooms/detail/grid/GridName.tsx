import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { CELL_SIZE, MAX_GRID_FONT_SCALE } from '@/components/rooms/detail/grid/useGridMetrics';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Member } from '@/lib/api/types';

interface Props {
  member: Member;
  name: string;
  rowIndex: number;
  onPress(memberId: string): void;
}

export const GridName = memo(function GridName({
  member,
  name,
  rowIndex,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => onPress(member.id)}
      style={({ pressed }) => [
        styles.name,
        { top: rowIndex * CELL_SIZE },
        pressed && { backgroundColor: colors.overlay },
      ]}
    >
      <Text
        variant={rowIndex === 0 ? 'subheadStrong' : 'subhead'}
        color={member.removed ? 'textSecondary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {name}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CELL_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
