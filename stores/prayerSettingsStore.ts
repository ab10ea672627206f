import Joi from 'joi';

import { toPrayerCity, type PrayerCity } from '@/lib/cities/prayerCity';
import type { CitiesPack } from '@/lib/content/types';
import { PRAYER_METHODS, PRAYER_NAMES, type PrayerMethod } from '@/lib/prayer/types';
import type { PrayerSettings } from '@/lib/reminders/prayerNotifications';
import {
  DEFAULT_REMINDERS,
  MAX_MINUTES_BEFORE,
  MINUTES_BEFORE_STEP,
} from '@/lib/reminders/prayerReminders';
import { createPersistedStore } from '@/stores/createPersistedStore';

interface PrayerSettingsState extends PrayerSettings {
  /** Android does not tell the app whether exact alarms are allowed, so it asks once. */
  hasOpenedExactAlarmSettings: boolean;
}

const citySchema = Joi.object({
  id: Joi.string(),
  name: Joi.string(),
  country: Joi.string(),
  countryName: Joi.object({ tr: Joi.string(), en: Joi.string() }),
  lat: Joi.number().min(-90).max(90),
  lon: Joi.number().min(-180).max(180),
  tz: Joi.string(),
  timeZone: Joi.object({
    initialOffsetMinutes: Joi.number(),
    transitions: Joi.array().items(Joi.array().ordered(Joi.number(), Joi.number())),
  }),
  packVersion: Joi.number(),
}).unknown();

const reminderSchema = Joi.object({
  prayer: Joi.valid(...PRAYER_NAMES),
  enabled: Joi.boolean(),
  minutesBefore: Joi.number().min(0).max(MAX_MINUTES_BEFORE).multiple(MINUTES_BEFORE_STEP),
});

export const usePrayerSettingsStore = createPersistedStore<PrayerSettingsState>({
  key: 'prayerSettings',
  version: 1,
  schema: Joi.object({
    city: citySchema.allow(null),
    method: Joi.valid(...PRAYER_METHODS),
    reminders: Joi.array().items(reminderSchema).length(PRAYER_NAMES.length).unique('prayer'),
    hasOpenedExactAlarmSettings: Joi.boolean(),
  }).prefs({ presence: 'required' }),
  initialState: {
    city: null,
    method: 'standard',
    reminders: DEFAULT_REMINDERS,
    hasOpenedExactAlarmSettings: false,
  },
});

export const setPrayerCity = (city: PrayerCity): void => usePrayerSettingsStore.setState({ city });

export const setPrayerMethod = (method: PrayerMethod): void =>
  usePrayerSettingsStore.setState({ method });

/** Copies the stored city anew from `pack`. A city that `pack` dropped keeps its record. */
export const refreshPrayerCity = (pack: CitiesPack): void => {
  const { city } = usePrayerSettingsStore.getState();
  if (!city) return;
  const updated = pack.items.find(({ id }) => id === city.id);
  setPrayerCity(updated ? toPrayerCity(updated, pack) : { ...city, packVersion: pack.version });
};
