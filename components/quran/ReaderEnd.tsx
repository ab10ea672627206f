import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PreviousNextButtons } from '@/components/reader/PreviousNextButtons';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePartSummary } from '@/hooks/quran/usePartSummary';
import type { QuranTexts } from '@/hooks/quran/useQuranTexts';
import { useLanguage } from '@/hooks/useLanguage';
import { PART_COUNT, SURAH_COUNT } from '@/lib/content/packSchemas';
import type { ReaderScope } from '@/lib/quran/scope';
import { getSurah } from '@/lib/quran/verses';
import { getPartPath, getSurahPath } from '@/lib/routes';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';

interface Props {
  texts: QuranTexts;
  scope: ReaderScope;
  /** A task is exactly one part, so it offers no previous or next. */
  isTask: boolean;
}

/** What follows the last verse: the way on, and the credits. */
export const ReaderEnd = ({ texts, scope: { type, number }, isTask }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const partSummary = usePartSummary(number);
  const isTranslationShown = useReaderPreferencesStore(
    ({ quranLayout, showsTranslation }) => quranLayout === 'verses' && showsTranslation,
  );
  const isSurah = type === 'surah';
  const creditedPacks = isTranslationShown ? [texts.translation, texts.quran] : [texts.quran];

  return (
    <View style={styles.end}>
      <Separator />
      {!isSurah && (
        <View>
          <Text variant="heading" align="center">
            {t('quran.partEnd', { part: number })}
          </Text>
          <Text variant="footnote" color="textSecondary" align="center">
            {partSummary}
          </Text>
        </View>
      )}
      {!isTask && (
        <PreviousNextButtons
          previous={number > 1 ? number - 1 : undefined}
          next={number < (isSurah ? SURAH_COUNT : PART_COUNT) ? number + 1 : undefined}
          getName={(target) =>
            isSurah
              ? getSurah(texts.index, target).name[language]
              : t('quran.part', { part: target })
          }
          onSelect={(target) =>
            router.replace(isSurah ? getSurahPath(target) : getPartPath(target))
          }
        />
      )}
      <View>
        {creditedPacks.map(({ name, source }) => (
          <Text key={name} variant="footnote" color="textSecondary" align="center">
            {source.credit[language]}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  end: { gap: spacing.lg },
});
