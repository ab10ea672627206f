import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenPadding } from '@/components/navigation/Screen';
import { EarlierDayRow } from '@/components/reflect/EarlierDayRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useEarlierDays } from '@/hooks/reflect/useEarlierDays';

export const EarlierDayList = (): ReactElement => {
  const { t } = useTranslation();
  const days = useEarlierDays();

  return (
    <FlashList
      data={days}
      keyExtractor={(day) => day.date}
      contentContainerStyle={useScreenPadding()}
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          title={t('reflect.earlier.emptyTitle')}
          message={t('reflect.earlier.emptyMessage')}
        />
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === days.length - 1}>
          <EarlierDayRow day={item} />
        </RowGroupItem>
      )}
    />
  );
};
