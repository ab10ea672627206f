import type { Reflection } from '@/lib/content/types';
import type { Language } from '@/lib/i18n/language';

/** The item as plain text, for the share sheet. */
export const formatReflection = (
  { title, arabic, text, source }: Reflection,
  language: Language,
): string =>
  [title?.[language], arabic, text[language], `— ${source[language]}`].filter(Boolean).join('\n\n');
