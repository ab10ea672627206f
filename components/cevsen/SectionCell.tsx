import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getCevsenPath } from '@/lib/routes';

export const CELL_MARGIN = spacing.xs;

interface Props {
  section: number;
  isLastRead: boolean;
}

export const SectionCell = ({ section, isLastRead }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const colorStyle = isLastRead
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.separator };

  return (
    <PressableScale
      aria-label={t('cevsen.section', { section })}
      onPress={() => router.push(getCevsenPath(section))}
      style={[styles.cell, colorStyle]}
    >
      <Text variant="heading" color={isLastRead ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
        {section}
      </Text>
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  cell: {
    minHeight: 54,
    margin: CELL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
