import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { calculateDiyanetDay } from '@/lib/prayer/diyanetDay';
import { calculateDiyanetTwilight } from '@/lib/prayer/diyanetTwilight';
import type { EpochDay } from '@/lib/prayer/epochDay';
import { calculateStandardTimes } from '@/lib/prayer/standardTimes';
import {
  type DayTimes,
  type PrayerLocation,
  type PrayerMethod,
  TIME_NAMES,
} from '@/lib/prayer/types';
import { getZoneDay } from '@/lib/prayer/zoneTime';

type Calculation = (location: PrayerLocation, epochDay: EpochDay) => DayTimes;

const mapTimes = (times: DayTimes, convert: (time: number) => number): DayTimes =>
  Object.fromEntries(TIME_NAMES.map((name) => [name, convert(times[name])])) as DayTimes;

const roundToMinute = (instant: number): number =>
  Math.round(instant / millisecondsInMinute) * millisecondsInMinute;

const calculateDiyanetTimes: Calculation = (location, epochDay) =>
  mapTimes(
    { ...calculateDiyanetDay(location, epochDay), ...calculateDiyanetTwilight(location, epochDay) },
    (minutes) => (epochDay * minutesInDay + minutes) * millisecondsInMinute,
  );

const CALCULATIONS: Record<PrayerMethod, Calculation> = {
  standard: calculateStandardTimes,
  diyanet: calculateDiyanetTimes,
};

/** Around the polar night the noon sun casts no usable shadow; asr is then mid-afternoon. */
const resolveAsr = ({ dhuhr, asr, maghrib }: DayTimes): number =>
  asr > dhuhr && asr < maghrib ? asr : roundToMinute((dhuhr + maghrib) / 2);

/** The six times of the date `epochDay` at `location`, whatever the device's time zone. */
export const calculatePrayerTimes = (
  location: PrayerLocation,
  method: PrayerMethod,
  epochDay: EpochDay,
): DayTimes => {
  const calculate = (solarDay: EpochDay): DayTimes =>
    mapTimes(CALCULATIONS[method](location, solarDay), roundToMinute);
  let times = calculate(epochDay);
  // Where a zone lies across the date line from its longitude, the solar date is off by a day.
  const dayError = getZoneDay(location.timeZone, times.dhuhr) - epochDay;
  if (dayError !== 0) times = calculate(epochDay - dayError);
  return { ...times, asr: resolveAsr(times) };
};
