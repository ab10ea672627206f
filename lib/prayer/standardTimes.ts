import {
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  PolarCircleResolution,
  PrayerTimes,
} from 'adhan';

import { type EpochDay, toDeviceDate } from '@/lib/prayer/epochDay';
import { calculateSolarPosition, HORIZON_ANGLE } from '@/lib/prayer/solarPosition';
import type { DayTimes, PrayerLocation } from '@/lib/prayer/types';

const FAJR_ANGLE = 18;
const ISHA_ANGLE = 17;
/**
 * adhan's correction step diverges when the sun's lowest point is within this many degrees of the
 * angle it solves for. Unguarded, it puts Yakutsk's fajr of 2027-04-16 at 11:12.
 */
const DIVERGENCE_MARGIN = 0.3;

const createAdhanTimes = (latitude: number, longitude: number, day: EpochDay): PrayerTimes => {
  const parameters = new CalculationParameters('Other', FAJR_ANGLE, ISHA_ANGLE);
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  parameters.polarCircleResolution = PolarCircleResolution.AqrabBalad;
  return new PrayerTimes(new Coordinates(latitude, longitude), toDeviceDate(day), parameters);
};

/** Epoch milliseconds, not yet on whole minutes. */
export const calculateStandardTimes = ({ lat, lon }: PrayerLocation, day: EpochDay): DayTimes => {
  const midnightDepression = 90 - Math.abs(lat + calculateSolarPosition(day).declination);
  // Under the midnight sun, use the nearest latitude at which the sun clearly sets.
  const excessLatitude = Math.max(0, HORIZON_ANGLE + DIVERGENCE_MARGIN - midnightDepression);
  const latitude = lat - Math.sign(lat) * excessLatitude;

  const times = createAdhanTimes(latitude, lon, day);
  const sunrise = times.sunrise.getTime();
  const maghrib = times.maghrib.getTime();

  // Twilight that lasts almost until solar midnight always falls under the twilight-angle rule.
  const isDivergent = (angle: number): boolean =>
    Math.abs(midnightDepression - angle) < DIVERGENCE_MARGIN;
  const getNightPortion = (angle: number): number =>
    (angle / 60) * (createAdhanTimes(latitude, lon, day + 1).sunrise.getTime() - maghrib);

  return {
    fajr: isDivergent(FAJR_ANGLE) ? sunrise - getNightPortion(FAJR_ANGLE) : times.fajr.getTime(),
    sunrise,
    dhuhr: times.dhuhr.getTime(),
    asr: times.asr.getTime(),
    maghrib,
    isha: isDivergent(ISHA_ANGLE) ? maghrib + getNightPortion(ISHA_ANGLE) : times.isha.getTime(),
  };
};
