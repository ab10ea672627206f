import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { ReflectionView } from '@/components/reflect/ReflectionView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useLanguage';
import { parseDateKey, type DateKey } from '@/lib/dates/dateKey';
import { findDay } from '@/lib/reflections/reflectionDays';
import { useReflectionStore } from '@/stores/reflectionStore';

interface Props {
  date: DateKey;
}

export const EarlierDayScreen = ({ date }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const day = useReflectionStore((state) => findDay(state.days, date));

  return (
    <Screen
      sky="brand"
      title={t('common.tabs.reflect')}
      subtitle={day && formatDate(parseDateKey(day.date), 'weekdayDayMonth')}
    >
      <ScreenScrollView>
        {day ? (
          <ReflectionView day={day} />
        ) : (
          <EmptyState icon="time-outline" title={t('reflect.earlier.missingTitle')}>
            <Button
              label={t('reflect.earlier.openToday')}
              onPress={() => router.dismissTo('/reflect')}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
