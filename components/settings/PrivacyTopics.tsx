import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'server', icon: 'cloud-outline' },
  { name: 'identity', icon: 'key-outline' },
  { name: 'tracking', icon: 'eye-off-outline' },
] as const;

export const PrivacyTopics = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} style={styles.card}>
          <View style={styles.titleLine}>
            <IconBadge name={icon} />
            <Text role="heading" variant="heading" style={styles.title}>
              {t(`settings.about.topics.${name}.title`)}
            </Text>
          </View>
          <Text variant="subhead" color="textSecondary">
            {t(`settings.about.topics.${name}.text`)}
          </Text>
        </Card>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
