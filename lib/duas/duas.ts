import type { Dua, DuaCategory } from '@/lib/content/types';

const MAX_PHRASE_LENGTH = 36;

export const findDua = (duas: readonly Dua[], duaId: string | undefined): Dua | undefined =>
  duas.find((dua) => dua.id === duaId);

/** True for a zikir of a few words, which fits on a line or two at title size. */
export const isShortPhrase = (dua: Dua): boolean => dua.transliteration.length <= MAX_PHRASE_LENGTH;

export const needsMedicalNote = (dua: Dua): boolean => dua.category === 'well-being';

export const filterByCategory = (duas: readonly Dua[], category: DuaCategory): Dua[] =>
  duas.filter((dua) => dua.category === category);
