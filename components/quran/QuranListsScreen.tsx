import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { BookmarkList } from '@/components/quran/BookmarkList';
import { GroupedList } from '@/components/quran/GroupedList';
import { PartRow } from '@/components/quran/PartRow';
import { SearchButton } from '@/components/quran/SearchButton';
import { SurahRow } from '@/components/quran/SurahRow';
import { PackFallback } from '@/components/reader/PackFallback';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePack } from '@/hooks/content/usePack';

export const QURAN_LISTS = ['surahs', 'parts', 'bookmarks'] as const;

type QuranList = (typeof QURAN_LISTS)[number];

interface Props {
  initialList: QuranList;
}

export const QuranListsScreen = ({ initialList }: Props): ReactElement => {
  const { t } = useTranslation();
  const { status, pack: index, retry } = usePack('quran-index');
  const [list, setList] = useState(initialList);

  return (
    <Screen
      title={t('quran.title')}
      actions={<SearchButton />}
      pinned={
        <SegmentedControl<QuranList>
          options={QURAN_LISTS.map((value) => ({ value, label: t(`quran.lists.${value}`) }))}
          value={list}
          onChange={setList}
        />
      }
    >
      {!index && (
        <PackFallback hasFailed={status === 'error'} onRetry={retry} skeleton={<RowsSkeleton />} />
      )}
      {index && list === 'surahs' && (
        <GroupedList items={index.items} renderRow={(surah) => <SurahRow surah={surah} />} />
      )}
      {index && list === 'parts' && (
        <GroupedList items={index.parts} renderRow={(part) => <PartRow part={part.number} />} />
      )}
      {index && list === 'bookmarks' && (
        <BookmarkList index={index} onShowSurahs={() => setList('surahs')} />
      )}
    </Screen>
  );
};
