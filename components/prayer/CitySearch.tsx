import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CityResults } from '@/components/prayer/CityResults';
import { ContentError } from '@/components/ui/ContentError';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { usePack } from '@/hooks/content/usePack';
import type { PrayerCity } from '@/lib/cities/prayerCity';

interface Props {
  selectedCityId?: string;
  onSelect(city: PrayerCity): void;
}

export const CitySearch = (resultProps: Props): ReactElement => {
  const { t } = useTranslation();
  const { status, pack, retry } = usePack('cities');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <>
      <SearchField label={t('prayer.city.search')} value={query} onChangeText={setQuery} />
      {status === 'loading' && <RowsSkeleton />}
      {status === 'error' && <ContentError onRetry={retry} />}
      {pack && <CityResults pack={pack} query={deferredQuery} {...resultProps} />}
    </>
  );
};
