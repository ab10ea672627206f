import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentCounts } from '@/components/history/RecentCounts';
import { ZikirTotals } from '@/components/history/ZikirTotals';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useLanguage';
import { isHistoryEmpty } from '@/lib/history/summaries';
import { getCounterPath } from '@/lib/routes';
import { useHistoryStore } from '@/stores/historyStore';

export const HistoryScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isEmpty = useHistoryStore(isHistoryEmpty);
  const { hatim, cevsen } = useHistoryStore((history) => history.completedTaskCounts);

  return (
    <Screen title={t('history.title')} subtitle={t('history.subtitle')}>
      <ScreenScrollView>
        {isEmpty ? (
          <EmptyState
            icon="stats-chart-outline"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          >
            <Button
              label={t('counter.openPersonal')}
              onPress={() => router.push(getCounterPath())}
            />
          </EmptyState>
        ) : (
          <>
            <RecentCounts />
            <Section title={t('history.completedTitle')}>
              <RowGroup>
                <Row icon="book-outline" title={t('history.parts')} value={formatNumber(hatim)} />
                <Row
                  icon="shield-outline"
                  title={t('history.sections')}
                  value={formatNumber(cevsen)}
                />
              </RowGroup>
            </Section>
            <ZikirTotals />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
