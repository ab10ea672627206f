import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOffline } from '@/hooks/sync/useIsOffline';

/** Renders nothing while the server is reachable. */
export const OfflineStrip = (): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useIsOffline()) return null;

  return (
    <View role="status" style={[styles.strip, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="cloud-offline-outline" size={17} />
      <Text variant="footnoteStrong" style={styles.label}>
        {t('common.offline')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
  },
  label: { flexShrink: 1 },
});
