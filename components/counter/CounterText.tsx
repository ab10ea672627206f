import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SourceNote } from '@/components/reader/SourceNote';
import { ZikirText } from '@/components/rooms/ZikirText';
import { ArabicText } from '@/components/ui/ArabicText';
import { Text } from '@/components/ui/Text';
import { radii, SCREEN_INSET, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import type { Dua } from '@/lib/content/types';
import { isShortPhrase, needsMedicalNote } from '@/lib/duas/duas';

const SHORT_WINDOW_HEIGHT = 700;

/** A phrase has no panel that shows it scrolls, so its meaning must not grow out of view. */
const MAX_PHRASE_FONT_SCALE = 1.4;

interface Props {
  /** A dua of the catalogue, or the text that a room's creator typed. */
  text: Dua | string;
  onPress(): void;
}

/** A text that does not fit scrolls in its panel. A tap on it counts as well. */
export const CounterText = ({ text, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors, elevation } = useTheme();
  const { pack } = usePack('duas');
  const language = useLanguage();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isPhrase = typeof text !== 'string' && isShortPhrase(text);
  const isLarge = isPhrase && !isShortWindow;

  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      style={[styles.panel, !isPhrase && { ...elevation, backgroundColor: colors.surface }]}
    >
      <Pressable
        android_disableSound
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={[styles.content, !isPhrase && styles.padded, isLarge && styles.large]}
      >
        {typeof text === 'string' ? (
          <ZikirText text={text} />
        ) : (
          <>
            {needsMedicalNote(text) && (
              <Text variant="footnoteStrong" align="center">
                {t('duas.medicalNoteShort')}
              </Text>
            )}
            <ArabicText align="center" size={isLarge ? 34 : isShortWindow ? 22 : 24}>
              {text.arabic}
            </ArabicText>
            <Text variant={isLarge ? 'title' : isPhrase ? 'heading' : 'body'} align="center">
              {text.transliteration}
            </Text>
            <Text
              variant="subhead"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={isPhrase ? MAX_PHRASE_FONT_SCALE : undefined}
            >
              {text.meaning[language]}
            </Text>
            {!isPhrase && pack && <SourceNote source={pack.source} />}
          </>
        )}
      </Pressable>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 1, marginHorizontal: SCREEN_INSET, borderRadius: radii.card },
  content: { gap: spacing.xs, userSelect: 'none' },
  padded: { gap: spacing.sm, padding: spacing.md },
  large: { paddingVertical: spacing.lg },
});
