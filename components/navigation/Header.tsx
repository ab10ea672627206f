import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SCREEN_INSET, spacing } from '@/constants/theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen: a large title and the Settings button, and no Back. */
  isRoot?: boolean;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

/** A screen that was opened by a link may have no history. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const Header = ({
  title,
  subtitle,
  isRoot = false,
  actions,
  isOnSky,
}: HeaderProps & { isOnSky: boolean }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {!isRoot && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
      <View style={[styles.titles, !isRoot && styles.titlesAfterBack]}>
        <Text
          role="heading"
          variant={isRoot ? 'largeTitle' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="footnote"
            color={isOnSky ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {isRoot && (
        <IconButton
          icon="settings-outline"
          label={t('common.settings')}
          onPress={() => router.push('/settings')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  titlesAfterBack: { marginLeft: spacing.xs },
});
