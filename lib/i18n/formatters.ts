import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

import type { Language } from '@/lib/i18n/language';

const DATE_LOCALES = { en: enGB, tr };

const DATE_PATTERNS = {
  dayMonth: { en: 'd MMMM', tr: 'd MMMM' },
  dayMonthYear: { en: 'd MMMM yyyy', tr: 'd MMMM yyyy' },
  monthYear: { en: 'LLLL yyyy', tr: 'LLLL yyyy' },
  weekday: { en: 'EEEE', tr: 'EEEE' },
  shortWeekday: { en: 'EEE', tr: 'EEE' },
  weekdayDayMonth: { en: 'EEEE, d MMMM', tr: 'd MMMM EEEE' },
  shortWeekdayDayMonth: { en: 'EEE d MMM', tr: 'd MMM EEEE' },
};

export interface Formatters {
  formatNumber(value: number): string;
  /** `percent` is 0-100. */
  formatPercent(percent: number): string;
  formatDate(date: Date, style: keyof typeof DATE_PATTERNS): string;
  toUpperCase(text: string): string;
}

const createFormatters = (language: Language): Formatters => {
  const numberFormat = new Intl.NumberFormat(language);
  return {
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => (language === 'tr' ? `%${percent}` : `${percent}%`),
    formatDate: (date, style) =>
      format(date, DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] }),
    toUpperCase: (text) => text.toLocaleUpperCase(language),
  };
};

export const formatters: Record<Language, Formatters> = {
  en: createFormatters('en'),
  tr: createFormatters('tr'),
};
