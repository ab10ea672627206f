import { type EpochDay, toDeviceDate } from '@/lib/prayer/epochDay';
import { fromHijriDate, toHijriDate } from '@/lib/prayer/hijriDate';

const FRIDAY = 5;

/** A kandil is dated by the evening on which it begins, so Mirac, the 27th night, is on the 26th. */
const HIJRI_DATES = {
  newYear: { month: 1, day: 1 },
  ashura: { month: 1, day: 10 },
  mawlid: { month: 3, day: 11 },
  threeMonths: { month: 7, day: 1 },
  miraj: { month: 7, day: 26 },
  baraat: { month: 8, day: 14 },
  ramadan: { month: 9, day: 1 },
  qadr: { month: 9, day: 26 },
  // Day 0 is the last day of Ramadan, which has 29 or 30.
  fitrEve: { month: 10, day: 0 },
  fitr: { month: 10, day: 1 },
  adhaEve: { month: 12, day: 9 },
  adha: { month: 12, day: 10 },
};

type ReligiousDayName = keyof typeof HIJRI_DATES | 'raghaib';

const DAY_COUNTS: Partial<Record<ReligiousDayName, number>> = { fitr: 3, adha: 4 };

export interface ReligiousDay {
  name: ReligiousDayName;
  firstDay: EpochDay;
  lastDay: EpochDay;
}

/** The eve of the first Friday of Rajab. */
const getRaghaibDay = (year: number): EpochDay => {
  const rajabStart = fromHijriDate({ year, month: 7, day: 1 });
  return rajabStart + ((FRIDAY - toDeviceDate(rajabStart).getDay() + 7) % 7) - 1;
};

const createReligiousDay = (name: ReligiousDayName, firstDay: EpochDay): ReligiousDay => ({
  name,
  firstDay,
  lastDay: firstDay + (DAY_COUNTS[name] ?? 1) - 1,
});

const listYearDays = (year: number): ReligiousDay[] => [
  createReligiousDay('raghaib', getRaghaibDay(year)),
  ...Object.entries(HIJRI_DATES).map(([name, date]) =>
    createReligiousDay(name as ReligiousDayName, fromHijriDate({ year, ...date })),
  ),
];

/** One Hijri year of religious days in order, beginning with any that `epochDay` is part of. */
export const listUpcomingReligiousDays = (epochDay: EpochDay): ReligiousDay[] => {
  const { year } = toHijriDate(epochDay);
  const thisYear = listYearDays(year);
  return [...thisYear, ...listYearDays(year + 1)]
    .filter(({ lastDay }) => lastDay >= epochDay)
    .sort((first, second) => first.firstDay - second.firstDay)
    .slice(0, thisYear.length);
};
