import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SajdaLabel } from '@/components/quran/SajdaLabel';
import { TranslationDefectNote } from '@/components/quran/TranslationDefectNote';
import { VerseBookmarkButton } from '@/components/quran/VerseBookmarkButton';
import { NumberStar } from '@/components/reader/NumberStar';
import { ArabicText } from '@/components/ui/ArabicText';
import { Overline } from '@/components/ui/Overline';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useReaderTextSizes } from '@/hooks/reader/useReaderTextSizes';
import type { QuranIndexPack } from '@/lib/content/types';
import { formatVersePosition } from '@/lib/content/verseReference';
import type { VerseItem } from '@/lib/quran/readerItems';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';

interface Props {
  index: QuranIndexPack;
  item: VerseItem;
  isHighlighted: boolean;
  /** The commentary. */
  children: ReactNode;
}

export const VerseBlock = ({ index, item, isHighlighted, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const { arabicSize, bodyStyle } = useReaderTextSizes();
  const showsTranslation = useReaderPreferencesStore((preferences) => preferences.showsTranslation);
  const { verse, translation, hasSeparator } = item;

  return (
    <View testID={`verse-${formatVersePosition(verse)}`}>
      {hasSeparator && <Separator />}
      <View style={styles.content}>
        <View style={styles.header}>
          <NumberStar
            number={verse.verse}
            accessibilityLabel={t('quran.verse', { verse: verse.verse })}
            isHighlighted={isHighlighted}
          />
          <View style={styles.sajda}>
            {verse.isSajda && <SajdaLabel label={t('quran.sajda')} />}
          </View>
          <VerseBookmarkButton index={index} position={verse} />
        </View>
        <ArabicText size={arabicSize}>{verse.text}</ArabicText>
        {showsTranslation && translation && (
          <>
            {translation.from < translation.to && (
              <Overline>
                {t('quran.verseRange', { from: translation.from, to: translation.to })}
              </Overline>
            )}
            <Text style={bodyStyle}>{translation.text}</Text>
            {translation.defect && <TranslationDefectNote defect={translation.defect} />}
          </>
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  // Above the Arabic text, whose padding would otherwise take taps from the bookmark button.
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.md,
  },
  sajda: { flex: 1, alignItems: 'flex-start' },
});
