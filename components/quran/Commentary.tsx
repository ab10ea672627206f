import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceNote } from '@/components/reader/SourceNote';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useReaderTextSizes } from '@/hooks/reader/useReaderTextSizes';
import { useLanguage } from '@/hooks/useLanguage';
import type { PackSource, VerseRangeText } from '@/lib/content/types';

interface Props {
  note: VerseRangeText;
  source: PackSource;
}

export const Commentary = ({ note, source }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const { subheadStyle } = useReaderTextSizes();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [note]);
  const { from, to } = note;
  const verses =
    from === to ? t('quran.verse', { verse: from }) : t('quran.verseRange', { from, to });
  const title = t('quran.commentary.title', { verses });

  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
      <PressableScale
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Overline color="accentText" style={styles.title}>
          {title}
        </Overline>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </PressableScale>
      {isExpanded && (
        <View style={styles.body}>
          {language !== 'tr' && (
            <Text variant="footnoteStrong" color="textSecondary">
              {t('quran.commentary.turkishOnly')}
            </Text>
          )}
          <Text accessibilityLanguage="tr" style={subheadStyle}>
            {note.text}
          </Text>
          <Text variant="footnoteStrong" color="textSecondary">
            {source.credit[language]}
          </Text>
          <SourceNote source={source} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { marginTop: spacing.xs, borderRadius: radii.control },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
