import { type PrayerCity, toPrayerCity } from '@/lib/cities/prayerCity';
import { readBuiltPack } from '@/test/fakes/packFiles';

export const citiesPack = readBuiltPack('cities');

/** The most populous bundled city called `name`. */
export const getBundledCity = (name: string): PrayerCity => {
  const city = citiesPack.items.find((item) => item.name === name);
  if (!city) throw new Error(`cities pack has no city with name=${name}`);
  return toPrayerCity(city, citiesPack);
};
