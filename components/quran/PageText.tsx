import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as TextSpan, View } from 'react-native';

import { SajdaLabel } from '@/components/quran/SajdaLabel';
import { ArabicText } from '@/components/ui/ArabicText';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useReaderTextSizes } from '@/hooks/reader/useReaderTextSizes';
import type { Verse } from '@/lib/content/types';
import { formatVersePosition } from '@/lib/content/verseReference';
import { formatVerseEndMark } from '@/lib/quran/verseEndMark';

const NO_BREAK_SPACE = '\u00A0';
/** An opaque highlight would cover the vowel marks that hang from the line above. */
const HIGHLIGHT_ALPHA = '1A';

interface Props {
  verses: Verse[];
  highlightedVerse: Verse | undefined;
}

/** Verses as one flowing paragraph, each closed by its numbered mark. */
export const PageText = ({ verses, highlightedVerse }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { arabicSize } = useReaderTextSizes();
  const sajdaVerse = verses.find((verse) => verse.isSajda);

  return (
    <View style={styles.page}>
      <ArabicText align="center" size={arabicSize} style={styles.text}>
        {verses.map((verse) => (
          <TextSpan
            key={verse.verse}
            testID={`verse-${formatVersePosition(verse)}`}
            style={[
              verse.isSajda && { color: colors.accentText },
              verse === highlightedVerse && { backgroundColor: colors.accent + HIGHLIGHT_ALPHA },
            ]}
          >
            {verse.text + NO_BREAK_SPACE}
            <TextSpan style={{ color: colors.accentText }}>
              {formatVerseEndMark(verse.verse)}
            </TextSpan>{' '}
          </TextSpan>
        ))}
      </ArabicText>
      {sajdaVerse && <SajdaLabel label={t('quran.sajdaOnPage', { verse: sajdaVerse.verse })} />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch' },
});
