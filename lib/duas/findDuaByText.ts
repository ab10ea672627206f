import type { Dua } from '@/lib/content/types';

/** Canonically equivalent texts can order their vowel marks differently. */
const normalizeText = (text: string): string => text.normalize('NFC').trim();

/** A room made from the catalogue stores the dua's `arabic` as its `zikirText`. */
export const findDuaByText = (
  duas: readonly Dua[],
  text: string | null | undefined,
): Dua | undefined => {
  if (!text) return undefined;
  const normalizedText = normalizeText(text);
  return duas.find((dua) => normalizeText(dua.arabic) === normalizedText);
};
