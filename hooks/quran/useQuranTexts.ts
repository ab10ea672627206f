import { useMemo } from 'react';

import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import type { Packs } from '@/lib/content/types';

export interface QuranTexts {
  index: Packs['quran-index'];
  quran: Packs['quran'];
  translation: Packs['translation-tr' | 'translation-en'];
  commentary: Packs['commentary-tr'];
}

interface QuranTextsState {
  /** Undefined until every pack has loaded. */
  texts: QuranTexts | undefined;
  hasFailed: boolean;
  retry(): void;
}

export const useQuranTexts = (): QuranTextsState => {
  const states = [
    usePack('quran-index'),
    usePack('quran'),
    usePack(`translation-${useLanguage()}`),
    usePack('commentary-tr'),
  ] as const;
  const [{ pack: index }, { pack: quran }, { pack: translation }, { pack: commentary }] = states;

  return {
    texts: useMemo(
      () =>
        index && quran && translation && commentary && { index, quran, translation, commentary },
      [index, quran, translation, commentary],
    ),
    hasFailed: states.some(({ status }) => status === 'error'),
    retry: () => states.forEach(({ retry }) => retry()),
  };
};
