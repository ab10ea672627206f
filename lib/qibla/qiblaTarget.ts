import { model as getMagneticModel } from 'geomagnetism';

import type { City } from '@/lib/content/types';
import { normalizeAngle, toDegrees, toRadians } from '@/lib/qibla/angles';

type Position = Pick<City, 'lat' | 'lon'>;

const KAABA: Position = { lat: 21.4225, lon: 39.8262 };
const NANOTESLA_PER_MICROTESLA = 1000;
/** About 20 km. Any closer, the bearing from a city's centre says little about the user's own. */
const NEAR_KAABA_DEGREES = 0.18;

export interface QiblaTarget {
  /** Degrees clockwise from true north. */
  bearing: number;
  /** Degrees that magnetic north lies east of true north. */
  declination: number;
  /** The undisturbed field, in microtesla. */
  fieldStrength: number;
}

/** The initial great-circle bearing to the Kaaba, in [0, 360). */
export const calculateQiblaBearing = ({ lat, lon }: Position): number => {
  const phi = toRadians(lat);
  const kaabaPhi = toRadians(KAABA.lat);
  const deltaLambda = toRadians(KAABA.lon - lon);
  const east = Math.sin(deltaLambda) * Math.cos(kaabaPhi);
  const north =
    Math.cos(phi) * Math.sin(kaabaPhi) - Math.sin(phi) * Math.cos(kaabaPhi) * Math.cos(deltaLambda);
  return normalizeAngle(toDegrees(Math.atan2(east, north)));
};

export const isNearKaaba = ({ lat, lon }: Position): boolean =>
  Math.hypot(lat - KAABA.lat, lon - KAABA.lon) < NEAR_KAABA_DEGREES;

export const calculateQiblaTarget = (position: Position, date: Date): QiblaTarget => {
  // Past its five years the model is extrapolated, which is better than no correction.
  const field = getMagneticModel(date, { allowOutOfBoundsModel: true }).point([
    position.lat,
    position.lon,
  ]);
  return {
    bearing: calculateQiblaBearing(position),
    declination: field.decl,
    fieldStrength: field.f / NANOTESLA_PER_MICROTESLA,
  };
};
