import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryMenu } from '@/components/duas/CategoryMenu';
import { DuaList } from '@/components/duas/DuaList';
import { MedicalNote } from '@/components/duas/MedicalNote';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { ContentError } from '@/components/ui/ContentError';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import type { Dua, DuaCategory } from '@/lib/content/types';
import { filterByCategory, needsMedicalNote } from '@/lib/duas/duas';
import { searchDuas } from '@/lib/duas/searchDuas';

interface Props {
  /** Absent: the menu of categories, with the search over all of them. */
  category?: DuaCategory;
}

export const DuaCatalogue = ({ category }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, pack, retry } = usePack('duas');
  const [query, setQuery] = useState('');

  const selectListedDuas = (duas: Dua[]): Dua[] | undefined => {
    if (category) return filterByCategory(duas, category);
    return query.trim() === '' ? undefined : searchDuas(duas, query, language);
  };
  const listedDuas = pack && selectListedDuas(pack.items);

  return (
    <Screen
      title={category ? t(`duas.categories.${category}`) : t('duas.title')}
      subtitle={category && t('duas.title')}
      pinned={
        <>
          {!category && (
            <SearchField label={t('duas.search')} value={query} onChangeText={setQuery} />
          )}
          {listedDuas?.some(needsMedicalNote) && <MedicalNote />}
        </>
      }
    >
      {listedDuas && <DuaList key={query} duas={listedDuas} />}
      {pack && !listedDuas && <CategoryMenu duas={pack.items} />}
      {!pack && (
        <ScreenScrollView>
          {status === 'error' ? <ContentError onRetry={retry} /> : <RowsSkeleton />}
        </ScreenScrollView>
      )}
    </Screen>
  );
};
