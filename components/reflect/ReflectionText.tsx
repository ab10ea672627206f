import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/hooks/showToast';
import { useLanguage } from '@/hooks/useLanguage';
import type { Reflection } from '@/lib/content/types';
import { formatReflection } from '@/lib/reflections/formatReflection';

/** A longer text is set in the body font, which is easier to read at length. */
const MAX_QUOTE_LENGTH = 220;

interface Props {
  reflection: Reflection;
}

export const ReflectionText = ({ reflection }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useServices();
  const text = reflection.text[language];

  const shareReflection = (): void => {
    sharing
      .shareText(formatReflection(reflection, language))
      .catch(() => showToast(t('reflect.shareFailed'), 'error'));
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Overline role="heading" color="accentText" style={styles.kind}>
          {t(`reflect.kinds.${reflection.kind}`)}
        </Overline>
        <IconButton
          isPlain
          icon="share-outline"
          color="tint"
          label={t('reflect.share')}
          onPress={shareReflection}
        />
      </View>
      {reflection.title && <Text variant="title">{reflection.title[language]}</Text>}
      {reflection.arabic && <ArabicText size={22}>{reflection.arabic}</ArabicText>}
      <Text variant={text.length > MAX_QUOTE_LENGTH ? 'body' : 'quote'}>{text}</Text>
      <Text variant="subhead" color="textSecondary">
        {reflection.source[language]}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  kind: { flex: 1 },
});
