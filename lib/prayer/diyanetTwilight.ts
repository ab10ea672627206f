import { minutesInDay } from 'date-fns/constants';

import { calculateDiyanetDay, FAJR_ANGLE, getIshaAngle } from '@/lib/prayer/diyanetDay';
import { type EpochDay, toDateParts, toEpochDay } from '@/lib/prayer/epochDay';
import type { PrayerLocation } from '@/lib/prayer/types';

type TwilightName = 'fajr' | 'isha';

const MIN_ESTIMATE_LATITUDE = 44.5;
const RAMP_MINUTES = 20;
const HALF_YEAR_DAYS = 183;
/** Multiplying by this makes a time that lies deeper in the night the larger one. */
const NIGHTWARD_SIGN: Record<TwilightName, number> = { fajr: -1, isha: 1 };

/** Joins the astronomical time on `outerDay` to the estimate on `edgeDay`. */
interface Ramp {
  edgeDay: EpochDay;
  outerDay: EpochDay;
  edgeEstimate: number;
}

/** The days around the summer solstice without an astronomical fajr, or the solstice alone. */
interface EstimatePeriod {
  firstDay: EpochDay;
  lastDay: EpochDay;
  /** The part of the night that lies between maghrib and the estimated isha. */
  nightFraction: number;
  rampsBefore: Record<TwilightName, Ramp>;
  rampsAfter: Record<TwilightName, Ramp>;
}

/** Finding a period takes hundreds of solar positions, so each is kept, by its solstice. */
const periodCache = new WeakMap<PrayerLocation, Map<EpochDay, EstimatePeriod>>();

/** Steps from `startDay` in `direction` (1 or -1) to the first day that matches. */
const findDay = (
  startDay: EpochDay,
  direction: number,
  isMatch: (epochDay: EpochDay) => boolean,
): EpochDay => {
  let distance = 1;
  while (distance < HALF_YEAR_DAYS && !isMatch(startDay + direction * distance)) distance += 1;
  return startDay + direction * distance;
};

const getSummerSolstice = (latitude: number, epochDay: EpochDay): EpochDay => {
  const { year, month } = toDateParts(epochDay);
  if (latitude > 0) return toEpochDay({ year, month: 6, day: 21 });
  return toEpochDay({ year: month > 6 ? year : year - 1, month: 12, day: 21 });
};

const estimateTwilight = (
  location: PrayerLocation,
  epochDay: EpochDay,
  nightFraction: number,
): Record<TwilightName, number> => {
  const { sunrise, maghrib } = calculateDiyanetDay(location, epochDay);
  const ishaInterval = nightFraction * (sunrise + minutesInDay - maghrib);
  return {
    fajr: sunrise - (ishaInterval * FAJR_ANGLE) / getIshaAngle(location),
    isha: maghrib + ishaInterval,
  };
};

const findRamps = (
  location: PrayerLocation,
  edgeDay: EpochDay,
  direction: number,
  nightFraction: number,
): Record<TwilightName, Ramp> => {
  const estimates = estimateTwilight(location, edgeDay, nightFraction);
  const findRamp = (name: TwilightName): Ramp => {
    const isMilder = (day: EpochDay): boolean =>
      NIGHTWARD_SIGN[name] * (estimates[name] - calculateDiyanetDay(location, day)[name]) >=
      RAMP_MINUTES;
    return {
      edgeDay,
      outerDay: findDay(edgeDay, direction, isMilder),
      edgeEstimate: estimates[name],
    };
  };
  return { fajr: findRamp('fajr'), isha: findRamp('isha') };
};

const findEstimatePeriod = (location: PrayerLocation, solstice: EpochDay): EstimatePeriod => {
  const hasFajr = (day: EpochDay): boolean => calculateDiyanetDay(location, day).hasFajr;
  const firstDay = findDay(solstice, -1, hasFajr) + 1;
  const lastDay = findDay(solstice, 1, hasFajr) - 1;
  const { fajr, sunrise, maghrib } = calculateDiyanetDay(location, firstDay - 1);
  const nightFraction = (fajr + minutesInDay - maghrib) / 3 / (sunrise + minutesInDay - maghrib);
  return {
    firstDay,
    lastDay,
    nightFraction,
    rampsBefore: findRamps(location, firstDay, -1, nightFraction),
    rampsAfter: findRamps(location, lastDay, 1, nightFraction),
  };
};

const getEstimatePeriod = (location: PrayerLocation, epochDay: EpochDay): EstimatePeriod => {
  const solstice = getSummerSolstice(location.lat, epochDay);
  const periods = periodCache.get(location) ?? new Map<EpochDay, EstimatePeriod>();
  const period = periods.get(solstice) ?? findEstimatePeriod(location, solstice);
  periodCache.set(location, periods.set(solstice, period));
  return period;
};

/** The ramp's value on `epochDay`, or `astronomical` where that is the milder. */
const applyRamp = (
  name: TwilightName,
  { edgeDay, outerDay, edgeEstimate }: Ramp,
  epochDay: EpochDay,
  astronomical: number,
): number => {
  const position = (epochDay - edgeDay) / (outerDay - edgeDay);
  if (position > 1) return astronomical;
  const sign = NIGHTWARD_SIGN[name];
  return sign * Math.min(sign * astronomical, sign * edgeEstimate - RAMP_MINUTES * position);
};

/** Fajr and isha in minutes after 00:00 UTC, estimated where summer nights are too short. */
export const calculateDiyanetTwilight = (
  location: PrayerLocation,
  epochDay: EpochDay,
): Record<TwilightName, number> => {
  const { fajr, isha } = calculateDiyanetDay(location, epochDay);
  if (Math.abs(location.lat) < MIN_ESTIMATE_LATITUDE) return { fajr, isha };

  const period = getEstimatePeriod(location, epochDay);
  if (epochDay >= period.firstDay && epochDay <= period.lastDay) {
    return estimateTwilight(location, epochDay, period.nightFraction);
  }
  const ramps = epochDay < period.firstDay ? period.rampsBefore : period.rampsAfter;
  return {
    fajr: applyRamp('fajr', ramps.fajr, epochDay, fajr),
    isha: applyRamp('isha', ramps.isha, epochDay, isha),
  };
};
