import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useReaderTextSizes } from '@/hooks/reader/useReaderTextSizes';
import { useLanguage } from '@/hooks/useLanguage';
import type { Surah } from '@/lib/content/types';

/** In Fâtiha the basmala is the first verse, and Tevbe has none. */
const SURAHS_WITHOUT_BASMALA_HEADING = [1, 9];

interface Props {
  surah: Surah;
  basmala: string | undefined;
}

export const SurahHeading = ({ surah, basmala }: Props): ReactElement => {
  const { t } = useTranslation();
  const { arabicSize } = useReaderTextSizes();
  const { number, name, arabicName, revelationPlace, verseCount } = surah;

  return (
    <View style={styles.heading}>
      <Card isHighlighted style={styles.card}>
        <View style={styles.names}>
          <Text role="heading" variant="heading">
            {number}. {name[useLanguage()]}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {t(`quran.surahSummary.${revelationPlace}`, { verseCount })}
          </Text>
        </View>
        <ArabicText color="accentText">{arabicName}</ArabicText>
      </Card>
      {!SURAHS_WITHOUT_BASMALA_HEADING.includes(number) && (
        <ArabicText align="center" size={arabicSize}>
          {basmala}
        </ArabicText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1, gap: 2 },
});
