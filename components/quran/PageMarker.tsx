import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VerseBookmarkButton } from '@/components/quran/VerseBookmarkButton';
import { Text } from '@/components/ui/Text';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { QuranIndexPack, Verse } from '@/lib/content/types';
import { comparePositions } from '@/lib/quran/verses';

interface Props {
  index: QuranIndexPack;
  /** The first listed verse of the page. */
  verse: Verse;
  hasBookmark: boolean;
}

export const PageMarker = ({ index, verse, hasBookmark }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { part, page } = verse;
  const startsPart = index.parts.some(({ first }) => comparePositions(first, verse) === 0);
  const lineStyle = [
    styles.line,
    { backgroundColor: startsPart ? colors.accent : colors.separator },
  ];

  return (
    <View style={[styles.marker, hasBookmark && styles.markerWithBookmark]}>
      <View style={lineStyle} />
      <Text
        variant="footnoteStrong"
        color={startsPart ? 'accentText' : 'textSecondary'}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {startsPart ? t('quran.location', { part, page }) : t('quran.page', { page })}
      </Text>
      <View style={lineStyle} />
      {hasBookmark && <VerseBookmarkButton index={index} position={verse} />}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: { minHeight: 36, flexDirection: 'row', alignItems: 'center' },
  // Balances the button, so that the label stays centred.
  markerWithBookmark: { paddingLeft: TOUCH_TARGET },
  line: { flex: 1, height: 1 },
  label: { marginHorizontal: spacing.md },
});
