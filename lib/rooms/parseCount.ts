/** Digits alone, or in groups of three behind one kind of separator. */
const COUNT_PATTERN = /^(?:\d+|\d{1,3}([.,'’ ])\d{3}(?:\1\d{3})*)$/;

/** Arabic-Indic and Persian digits both start at a multiple of 16. */
const toLatinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** "70.000", "70,000" and "70 000" are 70000. Anything but a whole number ("1.5") is null. */
export const parseCount = (input: string): number | null => {
  const text = toLatinDigits(input).trim().replace(/\s+/g, ' ');
  return COUNT_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : null;
};
