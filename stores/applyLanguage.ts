import { getLocales } from 'expo-localization';

import { i18n } from '@/lib/i18n/i18n';
import { selectLanguage } from '@/lib/i18n/language';
import { useProfileStore } from '@/stores/profileStore';

/** Switches i18next to the profile's language, which defaults to the device's. */
export const applyLanguage = (): void => {
  const language =
    useProfileStore.getState().language ??
    selectLanguage(getLocales().map((locale) => locale.languageCode));
  if (i18n.language !== language) void i18n.changeLanguage(language);
};
