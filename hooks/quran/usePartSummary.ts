import { useTranslation } from 'react-i18next';

import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import { formatVerseName } from '@/lib/quran/verses';

/**
 * A part's verses and pages with `separator` between them, as in `Mâide 83 – En'âm 110 · pages
 * 121–140`. Undefined until the index has loaded.
 */
export const usePartSummary = (partNumber: number, separator = ' · '): string | undefined => {
  const { t } = useTranslation();
  const language = useLanguage();
  const index = usePack('quran-index').pack;
  const part = index?.parts[partNumber - 1];
  if (!index || !part) return undefined;

  return t('quran.partSummary', {
    first: formatVerseName(index, part.first, language),
    last: formatVerseName(index, part.last, language),
    separator,
    firstPage: part.firstPage,
    lastPage: part.lastPage,
  });
};
