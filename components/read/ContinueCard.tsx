import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuranIndexPack } from '@/lib/content/types';
import { getPageOfVerse, getPartOfVerse } from '@/lib/quran/pages';
import { formatVerseName, getSurah, parseVersePosition } from '@/lib/quran/verses';
import { getSurahPath } from '@/lib/routes';
import { useReadingStore } from '@/stores/readingStore';

const FIRST_VERSE = { surah: 1, verse: 1 };

interface Props {
  index: QuranIndexPack;
}

/** Opens the Qur'an at the saved position, or at its beginning. */
export const ContinueCard = ({ index }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const savedPosition = parseVersePosition(
    index,
    useReadingStore((state) => state.quran.ref),
  );
  const position = savedPosition ?? FIRST_VERSE;
  const surah = getSurah(index, position.surah);
  const page = getPageOfVerse(index, position);
  const action = t(savedPosition ? 'quran.hub.continue' : 'quran.hub.start');
  const name = savedPosition ? formatVerseName(index, position, language) : surah.name[language];
  const detail = savedPosition
    ? t('quran.location', { part: getPartOfVerse(index, position), page })
    : t(`quran.surahSummary.${surah.revelationPlace}`, { verseCount: surah.verseCount });

  return (
    <ThemeProvider scheme="dark">
      <Card
        accessibilityLabel={`${action}: ${name}`}
        onPress={() => router.push(getSurahPath(position.surah, position.verse))}
        style={styles.card}
      >
        <View style={styles.line}>
          <View style={styles.texts}>
            <Overline color="accentText">{action}</Overline>
            <Text variant="title">{name}</Text>
          </View>
          <ArabicText size={30} color="accentText" maxFontSizeMultiplier={1}>
            {surah.arabicName}
          </ArabicText>
        </View>
        <ProgressBar label={t('quran.progress')} fraction={page / (index.pages.length - 1)} />
        <View style={styles.line}>
          <Text variant="subhead" color="textSecondary" style={styles.texts}>
            {detail}
          </Text>
          <Icon name="arrow-forward" size={20} color="accentText" />
        </View>
      </Card>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
