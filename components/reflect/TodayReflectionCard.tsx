import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReflectionExcerpt } from '@/components/reflect/ReflectionExcerpt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useTodayReflection } from '@/hooks/reflect/useTodayReflection';

/** Home's card. It is dark in both colour schemes. */
export const TodayReflectionCard = (): ReactElement => {
  const { t } = useTranslation();
  const { day, hasError, retry } = useTodayReflection();

  return (
    <ThemeProvider scheme="dark">
      <Card style={styles.card}>
        <Overline role="heading" color="accentText">
          {t('reflect.todayTitle')}
        </Overline>
        {day && <ReflectionExcerpt day={day} />}
        {hasError && (
          <>
            <Text>{t('common.contentError.title')}</Text>
            <Button isCompact variant="secondary" label={t('common.retry')} onPress={retry} />
          </>
        )}
        {!day && !hasError && (
          <Skeleton>
            <SkeletonBlock height={18} />
            <SkeletonBlock height={18} width="70%" />
            <SkeletonBlock height={14} width="35%" />
          </Skeleton>
        )}
      </Card>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
