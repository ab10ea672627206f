const MAX_LENGTH = 72;

/** The start of `text`, cut between words, for a row of a list. */
export const createExcerpt = (text: string): string =>
  text.length <= MAX_LENGTH
    ? text
    : `${text.slice(0, MAX_LENGTH + 1).replace(/[\s,;:.]*\s\S*$/, '')}…`;
