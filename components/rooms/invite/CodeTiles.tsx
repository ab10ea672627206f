import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  code: string;
}

/** A screen reader spells the code out as one element. */
export const CodeTiles = ({ code }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const characters = [...code];

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('rooms.invite.code')}: ${characters.join(' ')}`}
      style={styles.tiles}
    >
      {characters.map((character, index) => (
        <View key={index} style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}>
          <Text variant="largeTitle" maxFontSizeMultiplier={1}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  tile: {
    flex: 1,
    maxWidth: 46,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
});
