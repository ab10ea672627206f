import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TranslationDefectNote } from '@/components/quran/TranslationDefectNote';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuranIndexPack, Translation } from '@/lib/content/types';
import { createSnippet } from '@/lib/quran/translationSearch';
import { formatVerseName } from '@/lib/quran/verses';
import { getSurahPath } from '@/lib/routes';

interface Props {
  index: QuranIndexPack;
  range: Translation;
  terms: string[];
}

export const TranslationMatchRow = ({ index, range, terms }: Props): ReactElement => {
  const { surah, from, to, text, defect } = range;
  const firstVerseName = formatVerseName(index, { surah, verse: from }, useLanguage());

  return (
    <PressableScale onPress={() => router.push(getSurahPath(surah, from))} style={styles.row}>
      <Text variant="subheadStrong">
        {from === to ? firstVerseName : `${firstVerseName}–${to}`}
      </Text>
      <Text variant="subhead" color="textSecondary">
        {createSnippet(text, terms).map((word, wordIndex) =>
          word.isMatch ? (
            <Text key={wordIndex} variant="subheadStrong" color="accentText">
              {`${word.text} `}
            </Text>
          ) : (
            `${word.text} `
          ),
        )}
      </Text>
      {defect && <TranslationDefectNote defect={defect} />}
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
