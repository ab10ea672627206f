const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’ʻʼʾʿ]/g;
const SEPARATORS = /[\s\-–—.,;:!?()[\]"“”/]+/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { ı: 'i', ß: 'ss', ø: 'o', æ: 'ae', đ: 'd', ł: 'l' };

/** Reduces `text` to a form without case, Latin diacritics or punctuation, for matching. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(/[ıßøæđł]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();

export const removeSpaces = (text: string): string => text.replace(/ /g, '');

/** Also drops spaces, since people type one name with and without them: "Al i Imran", "aliimran". */
export const foldName = (name: string): string => removeSpaces(foldForSearch(name));
