export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Picks the first supported language from the device's preferences, or English. */
export const selectLanguage = (deviceLanguageCodes: (string | null)[]): Language =>
  deviceLanguageCodes.find((code): code is Language => LANGUAGES.some((item) => item === code)) ??
  'en';
