import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const MIN_TILE_WIDTH = 84;

const TILES = [
  { list: 'surahs', icon: 'book-outline' },
  { list: 'parts', icon: 'layers-outline' },
  { list: 'bookmarks', icon: 'bookmark-outline' },
] as const;

export const QuranTiles = (): ReactElement => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {TILES.map(({ list, icon }) => (
        <Card
          key={list}
          onPress={() => router.push(`/read/quran?list=${list}`)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <IconBadge name={icon} />
          <Text variant="subheadStrong" align="center">
            {t(`quran.lists.${list}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
