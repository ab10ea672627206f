import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as days since 1970-01-01. It has no time zone, so adding 1 is always a day. */
export type EpochDay = number;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** A `month` or `day` outside its range carries over, as in `Date.UTC`. */
export const toEpochDay = ({ year, month, day }: DateParts): EpochDay =>
  Date.UTC(year, month - 1, day) / millisecondsInDay;

export const toDateParts = (epochDay: EpochDay): DateParts => {
  const date = new Date(epochDay * millisecondsInDay);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
};

/** Noon of `epochDay` in the device's zone, for libraries that read a Date's local fields. */
export const toDeviceDate = (epochDay: EpochDay): Date => {
  const { year, month, day } = toDateParts(epochDay);
  return new Date(year, month - 1, day, 12);
};

export const parseIsoDate = (isoDate: string): EpochDay => Date.parse(isoDate) / millisecondsInDay;

export const formatIsoDate = (epochDay: EpochDay): string =>
  new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);

/** The dates of the month that is `monthOffset` months from the one containing `epochDay`. */
export const listMonthDays = (epochDay: EpochDay, monthOffset: number): EpochDay[] => {
  const { year, month } = toDateParts(epochDay);
  const firstDay = toEpochDay({ year, month: month + monthOffset, day: 1 });
  const nextFirstDay = toEpochDay({ year, month: month + monthOffset + 1, day: 1 });
  return Array.from({ length: nextFirstDay - firstDay }, (_, index) => firstDay + index);
};
