import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { EarlierDayRow } from '@/components/reflect/EarlierDayRow';
import { ReflectionSkeleton } from '@/components/reflect/ReflectionSkeleton';
import { ReflectionView } from '@/components/reflect/ReflectionView';
import { ContentError } from '@/components/ui/ContentError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useEarlierDays } from '@/hooks/reflect/useEarlierDays';
import { useTodayReflection } from '@/hooks/reflect/useTodayReflection';
import { useFormatters } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { parseDateKey } from '@/lib/dates/dateKey';

const PREVIEW_DAY_COUNT = 3;

export const ReflectScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { day, hasError, retry } = useTodayReflection();
  const earlierDays = useEarlierDays().slice(0, PREVIEW_DAY_COUNT);

  return (
    <Screen
      isRoot
      sky="brand"
      title={t('common.tabs.reflect')}
      subtitle={formatDate(parseDateKey(today), 'weekdayDayMonth')}
    >
      <ScreenScrollView>
        {day && <ReflectionView day={day} />}
        {hasError && <ContentError onRetry={retry} />}
        {!day && !hasError && <ReflectionSkeleton />}
        {earlierDays.length > 0 && (
          <Section
            title={t('reflect.earlier.title')}
            action={{
              label: t('reflect.earlier.all'),
              onPress: () => router.push('/reflect/earlier'),
            }}
          >
            <RowGroup>
              {earlierDays.map((earlierDay) => (
                <EarlierDayRow key={earlierDay.date} day={earlierDay} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
