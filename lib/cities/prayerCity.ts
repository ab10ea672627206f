import type { CitiesPack, City, Localized, TimeZoneOffsets } from '@/lib/content/types';
import type { Language } from '@/lib/i18n/language';

/** A city with everything that its times and label need, so that no pack has to be loaded. */
export interface PrayerCity extends City {
  countryName: Localized;
  timeZone: TimeZoneOffsets;
  /** The version of the cities pack that the record was copied from. */
  packVersion: number;
}

export const toPrayerCity = (city: City, pack: CitiesPack): PrayerCity => {
  const countryName = pack.countries[city.country];
  const timeZone = pack.timeZones[city.tz];
  if (!countryName || !timeZone) {
    throw new Error(`cities pack lacks country ${city.country} or zone ${city.tz} of ${city.id}`);
  }
  return { ...city, countryName, timeZone, packVersion: pack.version };
};

export const getCityName = (city: City, language: Language): string =>
  (language === 'tr' && city.turkishName) || city.name;

/** "İstanbul, Türkiye". */
export const formatCityLabel = (city: PrayerCity, language: Language): string =>
  `${getCityName(city, language)}, ${city.countryName[language]}`;
