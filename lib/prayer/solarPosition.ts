import type { EpochDay } from '@/lib/prayer/epochDay';
import { getShortestRotation, toDegrees, toRadians } from '@/lib/qibla/angles';

export const MINUTES_PER_DEGREE = 4;
/** Degrees below the horizon at sunrise and sunset: refraction plus the radius of the disc. */
export const HORIZON_ANGLE = 0.833;
const J2000_EPOCH_DAY = 10_957.5;

interface SolarPosition {
  /** Degrees. */
  declination: number;
  /** Apparent minus mean solar time, in minutes. */
  equationOfTime: number;
}

/** The sun at 00:00 UTC of `epochDay`, by the Astronomical Almanac's low-precision formulae. */
export const calculateSolarPosition = (epochDay: EpochDay): SolarPosition => {
  const elapsedDays = epochDay - J2000_EPOCH_DAY;
  const meanAnomaly = toRadians(357.529 + 0.98560028 * elapsedDays);
  const meanLongitude = 280.459 + 0.98564736 * elapsedDays;
  const longitude = toRadians(
    meanLongitude + 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly),
  );
  const obliquity = toRadians(23.439 - 0.00000036 * elapsedDays);
  const rightAscension = toDegrees(
    Math.atan2(Math.cos(obliquity) * Math.sin(longitude), Math.cos(longitude)),
  );
  return {
    declination: toDegrees(Math.asin(Math.sin(obliquity) * Math.sin(longitude))),
    equationOfTime: MINUTES_PER_DEGREE * getShortestRotation(rightAscension, meanLongitude),
  };
};

/**
 * Minutes between the sun's transit and its crossing of `altitude`. It is 720 if the sun stays
 * above `altitude` all day and 0 if it stays below. All angles are in degrees.
 */
export const calculateHourAngleMinutes = (
  latitude: number,
  declination: number,
  altitude: number,
): number => {
  const phi = toRadians(latitude);
  const delta = toRadians(declination);
  const cosine =
    (Math.sin(toRadians(altitude)) - Math.sin(phi) * Math.sin(delta)) /
    (Math.cos(phi) * Math.cos(delta));
  return MINUTES_PER_DEGREE * toDegrees(Math.acos(Math.min(1, Math.max(-1, cosine))));
};
