import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountSheet } from '@/components/counter/AmountSheet';
import { DuaPickerSheet } from '@/components/duas/DuaPickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import type { Dua } from '@/lib/content/types';

interface Props {
  duas: Dua[];
  dua: Dua | undefined;
  target: number;
  onChooseDua(dua: Dua | undefined): void;
  onChooseTarget(target: number): void;
}

/** The personal counter's header button, and the sheets that it leads to. */
export const CounterOptions = ({
  duas,
  dua,
  target,
  onChooseDua,
  onChooseTarget,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'menu' | 'dua' | 'target' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const openHistory = (): void => {
    closeSheet();
    router.push('/history');
  };

  return (
    <>
      <IconButton
        icon="options-outline"
        label={t('counter.options.title')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title={t('counter.options.title')} onClose={closeSheet}>
        <RowGroup>
          <Row
            icon="book-outline"
            title={t('counter.options.dua')}
            subtitle={dua?.title[language] ?? t('counter.noDua')}
            onPress={() => setOpenSheet('dua')}
          />
          <Row
            icon="flag-outline"
            title={t('counter.options.target')}
            value={formatNumber(target)}
            onPress={() => setOpenSheet('target')}
          />
          <Row icon="stats-chart-outline" title={t('history.title')} onPress={openHistory} />
        </RowGroup>
      </Sheet>
      <DuaPickerSheet
        isOpen={openSheet === 'dua'}
        title={t('counter.options.dua')}
        duas={duas}
        selectedDua={dua}
        noDuaLabel={t('counter.noDua')}
        onSelect={onChooseDua}
        onClose={closeSheet}
      />
      <AmountSheet
        isOpen={openSheet === 'target'}
        title={t('counter.options.target')}
        label={t('counter.add.label')}
        submitLabel={t('common.save')}
        onSubmit={onChooseTarget}
        onClose={closeSheet}
      />
    </>
  );
};
