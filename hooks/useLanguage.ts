import { useTranslation } from 'react-i18next';

import { formatters, type Formatters } from '@/lib/i18n/formatters';
import { selectLanguage, type Language } from '@/lib/i18n/language';

/** The language of the interface and of the content. */
export const useLanguage = (): Language => selectLanguage([useTranslation().i18n.language]);

export const useFormatters = (): Formatters => formatters[useLanguage()];
