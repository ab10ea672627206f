import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupedList } from '@/components/quran/GroupedList';
import { ReferenceRow } from '@/components/quran/ReferenceRow';
import { TranslationMatchRow } from '@/components/quran/TranslationMatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useQuranSearch } from '@/hooks/quran/useQuranSearch';
import type { QuranIndexPack, Translation } from '@/lib/content/types';

/** One letter starts dozens of surah names, and these rows are not virtualised. */
const MAX_REFERENCE_COUNT = 6;

interface Props {
  index: QuranIndexPack;
  translations: Translation[];
  query: string;
}

export const SearchResults = memo(function SearchResults({
  index,
  translations,
  query,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { references, terms, matches, isIndexing } = useQuranSearch(index, translations, query);
  const isEmpty = references.length === 0 && matches.length === 0 && !isIndexing;
  const hasQuery = query.trim() !== '';

  // The empty states sit in the header, at the top, where the keyboard does not cover them.
  const header = (
    <View style={styles.header}>
      {isEmpty && (
        <EmptyState
          icon="search-outline"
          title={t(hasQuery ? 'quran.search.noResults' : 'quran.search.hintTitle')}
          message={t(hasQuery ? 'quran.search.noResultsHint' : 'quran.search.hint')}
        />
      )}
      {references.length > 0 && (
        <RowGroup>
          {references.slice(0, MAX_REFERENCE_COUNT).map((match, matchIndex) => (
            <ReferenceRow key={matchIndex} index={index} match={match} />
          ))}
        </RowGroup>
      )}
      {isIndexing && <RowsSkeleton rowCount={3} />}
      {matches.length > 0 && (
        <SectionHeader title={t('quran.search.matchCount', { matchCount: matches.length })} />
      )}
    </View>
  );

  return (
    <GroupedList
      key={query}
      items={matches}
      ListHeaderComponent={header}
      renderRow={(range) => <TranslationMatchRow index={index} range={range} terms={terms} />}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
