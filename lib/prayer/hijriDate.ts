import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';

import {
  type DateParts,
  type EpochDay,
  parseIsoDate,
  toDateParts,
  toEpochDay,
} from '@/lib/prayer/epochDay';

/** Keyed by `year-month`: the months that Diyanet begins on another day than Umm al-Qura. */
const DIYANET_MONTH_STARTS: Record<string, string> = {
  '1447-9': '2026-02-19',
  '1448-6': '2026-11-10',
};

export const fromHijriDate = ({ year, month, day }: DateParts): EpochDay => {
  const diyanetStart = DIYANET_MONTH_STARTS[`${year}-${month}`];
  const monthStart = diyanetStart
    ? parseIsoDate(diyanetStart)
    : toEpochDay(hijriToGregorian({ year, month, day: 1 }));
  return monthStart + day - 1;
};

/** The date changes at midnight, as on printed calendars, not at sunset. */
export const toHijriDate = (epochDay: EpochDay): DateParts => {
  // The calendars differ by a day at most, so the month is that of tomorrow or of an earlier day.
  for (let lookupDay = epochDay + 1; ; lookupDay -= 1) {
    const { year, month } = gregorianToHijri(toDateParts(lookupDay));
    const day = epochDay - fromHijriDate({ year, month, day: 1 }) + 1;
    if (day >= 1) return { year, month, day };
  }
};
