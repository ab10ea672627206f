import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useReaderTextSizes } from '@/hooks/reader/useReaderTextSizes';
import { useLanguage } from '@/hooks/useLanguage';
import type { CevsenLine } from '@/lib/content/types';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';

interface Props {
  line: CevsenLine;
}

export const CevsenLineBlock = ({ line }: Props): ReactElement => {
  const language = useLanguage();
  const { arabicSize, subheadStyle } = useReaderTextSizes();
  const showsMeaning = useReaderPreferencesStore((preferences) => preferences.showsTranslation);

  return (
    <View style={styles.line}>
      <ArabicText align="center" size={arabicSize}>
        {line.arabic}
      </ArabicText>
      <Text
        accessibilityLanguage="tr"
        variant="subheadStrong"
        color="accentText"
        align="center"
        style={[subheadStyle, styles.transliteration]}
      >
        {line.transliteration}
      </Text>
      {showsMeaning && (
        <Text color="textSecondary" align="center" style={subheadStyle}>
          {line.meaning[language]}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  // Clears the vowel marks that hang below the Arabic line.
  transliteration: { marginTop: spacing.sm },
});
