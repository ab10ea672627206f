import { useEffect, useMemo, useState } from 'react';

import type { QuranIndexPack, Translation } from '@/lib/content/types';
import { createReferenceSearch, type ReferenceMatch } from '@/lib/quran/referenceSearch';
import {
  loadTranslationIndex,
  parseSearchTerms,
  searchTranslation,
  type TranslationIndex,
} from '@/lib/quran/translationSearch';

interface QuranSearchResult {
  references: ReferenceMatch[];
  terms: string[];
  matches: Translation[];
  /** The query has terms, but the translation is not indexed yet. */
  isIndexing: boolean;
}

export const useQuranSearch = (
  index: QuranIndexPack,
  translations: Translation[],
  query: string,
): QuranSearchResult => {
  const searchReferences = useMemo(() => createReferenceSearch(index), [index]);
  const [translationIndex, setTranslationIndex] = useState<TranslationIndex>();

  useEffect(() => {
    let isCurrent = true;
    void loadTranslationIndex(translations).then(
      (loadedIndex) => isCurrent && setTranslationIndex(loadedIndex),
    );
    return () => {
      isCurrent = false;
    };
  }, [translations]);

  return useMemo(() => {
    const terms = parseSearchTerms(query);
    return {
      references: searchReferences(query),
      terms,
      matches: searchTranslation(translationIndex ?? [], terms),
      isIndexing: terms.length > 0 && !translationIndex,
    };
  }, [searchReferences, translationIndex, query]);
};
