import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoneLabel } from '@/components/reflect/DoneLabel';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenTab } from '@/hooks/useOpenTab';
import { getActPath } from '@/lib/reflections/actPath';
import type { ReflectionDay } from '@/lib/reflections/reflectionDays';

const MAX_LINE_COUNT = 4;

interface Props {
  day: ReflectionDay;
}

/** The start of an item's text, which opens the Reflect tab, above its source and its act. */
export const ReflectionExcerpt = ({ day }: Props): ReactElement => {
  const { t } = useTranslation();
  const openReflectTab = useOpenTab('reflect');
  const language = useLanguage();
  const { text, source } = day.reflection;

  return (
    <>
      <PressableScale
        accessibilityHint={t('reflect.open')}
        onPress={openReflectTab}
        style={styles.text}
      >
        <Text variant="quote" numberOfLines={MAX_LINE_COUNT}>
          {text[language]}
        </Text>
      </PressableScale>
      <View style={styles.footer}>
        <Text variant="footnote" color="textSecondary" style={styles.source}>
          {source[language]}
        </Text>
        {day.isDone ? (
          <DoneLabel />
        ) : (
          <PressableScale
            aria-label={t('reflect.act.start')}
            onPress={() => router.push(getActPath(day))}
            style={styles.action}
          >
            <Text variant="subheadStrong" color="accentText">
              {t('reflect.act.start')}
            </Text>
            <Icon name="arrow-forward" size={16} color="accentText" />
          </PressableScale>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  text: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  footer: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  source: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
