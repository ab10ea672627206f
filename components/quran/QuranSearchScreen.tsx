import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { SearchResults } from '@/components/quran/SearchResults';
import { PackFallback } from '@/components/reader/PackFallback';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';

export const QuranSearchScreen = (): ReactElement => {
  const { t } = useTranslation();
  const index = usePack('quran-index');
  const translation = usePack(`translation-${useLanguage()}`);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const packStates = [index, translation];

  return (
    <Screen
      title={t('quran.search.title')}
      pinned={
        <SearchField
          autoFocus
          label={t('quran.search.field')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {index.pack && translation.pack ? (
        <SearchResults
          index={index.pack}
          translations={translation.pack.items}
          query={deferredQuery}
        />
      ) : (
        <PackFallback
          hasFailed={packStates.some(({ status }) => status === 'error')}
          onRetry={() => packStates.forEach(({ retry }) => retry())}
          skeleton={<RowsSkeleton rowCount={3} />}
        />
      )}
    </Screen>
  );
};
