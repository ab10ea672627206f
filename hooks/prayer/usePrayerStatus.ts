import { useMemo, useSyncExternalStore } from 'react';

import { subscribeToSeconds } from '@/hooks/prayer/subscribeToSeconds';
import type { PrayerCity } from '@/lib/cities/prayerCity';
import { createPrayerStatusReader, type PrayerStatus } from '@/lib/prayer/prayerStatus';
import type { PrayerMethod } from '@/lib/prayer/types';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

export interface CityPrayerStatus extends PrayerStatus {
  city: PrayerCity;
  method: PrayerMethod;
}

/** Null while no city is chosen. Re-renders only at each prayer time and the city's midnight. */
export const usePrayerStatus = (): CityPrayerStatus | null => {
  const city = usePrayerSettingsStore((settings) => settings.city);
  const method = usePrayerSettingsStore((settings) => settings.method);
  const readStatus = useMemo(
    () => (city ? createPrayerStatusReader(city, method) : (): null => null),
    [city, method],
  );
  const status = useSyncExternalStore(subscribeToSeconds, readStatus);
  return city && status && { ...status, city, method };
};
