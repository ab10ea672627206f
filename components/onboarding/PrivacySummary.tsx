import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const STATEMENTS = [
  { name: 'account', icon: 'person-outline' },
  { name: 'tracking', icon: 'eye-off-outline' },
  { name: 'history', icon: 'phone-portrait-outline' },
] as const;

export const PrivacySummary = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {STATEMENTS.map(({ name, icon }) => (
        <View key={name} style={styles.statement}>
          <IconBadge name={icon} />
          <Text variant="subhead" style={styles.text}>
            {t(`onboarding.privacy.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  statement: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
