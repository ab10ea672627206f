import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as YYYY-MM-DD. Keys sort in date order. */
export type DateKey = string;

/** The calendar date of `date` in the device's time zone. */
export const toDateKey = (date: Date): DateKey => lightFormat(date, 'yyyy-MM-dd');

/** Midnight at the start of `dateKey` in the device's time zone. */
export const parseDateKey = (dateKey: DateKey): Date => parseISO(dateKey);
