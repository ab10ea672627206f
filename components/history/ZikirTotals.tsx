import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentError } from '@/components/ui/ContentError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Section } from '@/components/ui/Section';
import { usePack } from '@/hooks/content/usePack';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import { OTHER_ZIKIR_KEY } from '@/lib/history/history';
import { listZikirTotals } from '@/lib/history/summaries';
import { useHistoryStore } from '@/stores/historyStore';

export const ZikirTotals = (): ReactElement | null => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { status, pack, retry } = usePack('duas');
  const totalsByZikir = useHistoryStore((history) => history.totalsByZikir);

  if (!pack) {
    return status === 'error' ? <ContentError onRetry={retry} /> : <RowsSkeleton rowCount={3} />;
  }
  const totals = listZikirTotals(totalsByZikir, pack.items);
  if (totals.length === 0) return null;

  return (
    <Section title={t('history.totalsTitle')}>
      <RowGroup>
        {totals.map(({ dua, total }) => (
          <Row
            key={dua?.id ?? OTHER_ZIKIR_KEY}
            title={dua?.title[language] ?? t('history.otherZikir')}
            value={formatNumber(total)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
