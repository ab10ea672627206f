import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import { isShortPhrase, needsMedicalNote } from '@/lib/duas/duas';
import { findDuaByText } from '@/lib/duas/findDuaByText';

const ARABIC_LETTER_PATTERN = /[\u0600-\u06FF]/;

interface Props {
  text: string;
}

/** A dua from the catalogue gains its transliteration and meaning; any other text stays as typed. */
export const ZikirText = ({ text }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const dua = findDuaByText(usePack('duas').pack?.items ?? [], text);

  return (
    <View style={styles.texts}>
      {ARABIC_LETTER_PATTERN.test(text) ? (
        <ArabicText align="center">{text}</ArabicText>
      ) : (
        <Text variant="quote" align="center">
          {text}
        </Text>
      )}
      {dua && (
        <>
          <Text
            variant={isShortPhrase(dua) ? 'bodyStrong' : 'subhead'}
            color="accentText"
            align="center"
          >
            {dua.transliteration}
          </Text>
          <Text variant="subhead" color="textSecondary" align="center">
            {dua.meaning[language]}
          </Text>
          {needsMedicalNote(dua) && (
            <Text variant="footnoteStrong" align="center">
              {t('duas.medicalNoteShort')}
            </Text>
          )}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
