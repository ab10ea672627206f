import moment from 'moment-timezone';

import type { TimeZoneOffsets } from '@/lib/content/types';

const RANGE_START = Date.UTC(2020, 0, 1);
const RANGE_END = Date.UTC(2061, 0, 1);

export const buildTimeZoneOffsets = (zoneName: string): TimeZoneOffsets => {
  const zone = moment.tz.zone(zoneName);
  if (!zone) throw new Error(`moment-timezone has no zone named ${zoneName}`);
  // moment-timezone counts minutes west of UTC.
  const getOffsetMinutes = (instant: number): number => -zone.utcOffset(instant);
  return {
    initialOffsetMinutes: getOffsetMinutes(RANGE_START),
    transitions: zone.untils
      .filter((instant) => instant > RANGE_START && instant < RANGE_END)
      .map((instant) => [instant, getOffsetMinutes(instant)]),
  };
};
