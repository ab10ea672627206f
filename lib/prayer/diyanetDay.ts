import type { EpochDay } from '@/lib/prayer/epochDay';
import {
  calculateHourAngleMinutes,
  calculateSolarPosition,
  HORIZON_ANGLE,
  MINUTES_PER_DEGREE,
} from '@/lib/prayer/solarPosition';
import type { PrayerLocation, TimeName } from '@/lib/prayer/types';
import { toDegrees, toRadians } from '@/lib/qibla/angles';

export const FAJR_ANGLE = 18;
const OFFSET_MINUTES = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };
const HALF_DAY_MINUTES = 720;
/** Day and night each last at least 5 hours. */
const MIN_HALF_DAYLIGHT_MINUTES = 150;
const MAX_HALF_DAYLIGHT_MINUTES = HALF_DAY_MINUTES - MIN_HALF_DAYLIGHT_MINUTES;

/** Times are unrounded minutes after 00:00 UTC. */
interface DiyanetDay extends Record<TimeName, number> {
  /** False when the sun never sinks to FAJR_ANGLE; `fajr` is then solar midnight. */
  hasFajr: boolean;
}

/** North America, and the parts of Europe whose zone name does not begin with `Europe/`. */
const FURTHER_16_DEGREE_COUNTRIES = ['US', 'CA', 'IS', 'FO', 'SJ'];

export const getIshaAngle = ({ country, tz }: PrayerLocation): number => {
  if (country === 'TR') return 17;
  return tz.startsWith('Europe/') || FURTHER_16_DEGREE_COUNTRIES.includes(country) ? 16 : 17;
};

const clampHalfDaylight = (minutes: number): number =>
  Math.min(MAX_HALF_DAYLIGHT_MINUTES, Math.max(MIN_HALF_DAYLIGHT_MINUTES, minutes));

/** The day's times with astronomical fajr and isha, before any high-latitude estimate. */
export const calculateDiyanetDay = (location: PrayerLocation, epochDay: EpochDay): DiyanetDay => {
  const { declination, equationOfTime } = calculateSolarPosition(epochDay);
  const getHourAngle = (altitude: number): number =>
    calculateHourAngleMinutes(location.lat, declination, altitude);

  const transit = HALF_DAY_MINUTES - MINUTES_PER_DEGREE * location.lon - equationOfTime;
  const dhuhr = transit + OFFSET_MINUTES.dhuhr;
  const horizonHourAngle = getHourAngle(-HORIZON_ANGLE);
  const sunrise = transit - horizonHourAngle + OFFSET_MINUTES.sunrise;
  const maghrib = transit + horizonHourAngle + OFFSET_MINUTES.maghrib;
  const noonShadowRatio = Math.tan(toRadians(Math.abs(location.lat - declination)));
  const asrAltitude = toDegrees(Math.atan(1 / (1 + Math.abs(noonShadowRatio))));
  const fajrHourAngle = getHourAngle(-FAJR_ANGLE);

  return {
    fajr: transit - fajrHourAngle,
    sunrise: dhuhr - clampHalfDaylight(dhuhr - sunrise),
    dhuhr,
    asr: transit + getHourAngle(asrAltitude) + OFFSET_MINUTES.asr,
    maghrib: dhuhr + clampHalfDaylight(maghrib - dhuhr),
    isha: transit + getHourAngle(-getIshaAngle(location)),
    hasFajr: fajrHourAngle < HALF_DAY_MINUTES,
  };
};
