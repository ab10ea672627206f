/** The integer from 1 to `max` that `text` spells, or undefined. */
export const parseOrdinal = (text: string | undefined, max: number): number | undefined => {
  const ordinal = /^\d+$/.test(text ?? '') ? Number(text) : 0;
  return ordinal >= 1 && ordinal <= max ? ordinal : undefined;
};
