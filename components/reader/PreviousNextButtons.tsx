import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props<Id> {
  previous: Id | undefined;
  next: Id | undefined;
  getName(id: Id): string;
  onSelect(id: Id): void;
}

export const PreviousNextButtons = <Id,>({
  previous,
  next,
  getName,
  onSelect,
}: Props<Id>): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const renderButton = (direction: 'previous' | 'next', id: Id): ReactElement => {
    const isNext = direction === 'next';
    const color = isNext ? 'onPrimary' : 'tint';
    return (
      <PressableScale
        aria-label={`${t(`quran.reader.${direction}`)}: ${getName(id)}`}
        onPress={() => onSelect(id)}
        style={[styles.button, { backgroundColor: isNext ? colors.primary : colors.surfaceMuted }]}
      >
        {!isNext && <Icon name="chevron-back" size={18} color={color} />}
        <Text
          variant="subheadStrong"
          color={color}
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {getName(id)}
        </Text>
        {isNext && <Icon name="chevron-forward" size={18} color={color} />}
      </PressableScale>
    );
  };

  return (
    <View style={styles.row}>
      {previous !== undefined && renderButton('previous', previous)}
      {next !== undefined && renderButton('next', next)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  name: { flexShrink: 1 },
});
