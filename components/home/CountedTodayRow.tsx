import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { useHistoryStore } from '@/stores/historyStore';

export const CountedTodayRow = (): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const count = useHistoryStore((history) => history.countsByDay[today] ?? 0);

  return (
    <RowGroup>
      <Row
        icon="finger-print"
        title={t('home.countedToday')}
        trailing={<Text variant="heading">{formatNumber(count)}</Text>}
        onPress={() => router.push('/history')}
      />
    </RowGroup>
  );
};
