import {
  countDaysBetween,
  type IsoDate,
  parseIsoDate,
  type YearMonth,
} from '@tallypaw/domain/calendar/dates';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

const FORMAT_OPTIONS = {
  day: { weekday: 'short', month: 'long', day: 'numeric' },
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { year: 'numeric', month: 'long' },
  monthName: { month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

const cachedFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats the local fields of `date` as UTC, so a cached format survives a time zone change. */
function formatLocalDate(
  date: Date,
  languageTag: string,
  style: keyof typeof FORMAT_OPTIONS,
): string {
  const cacheKey = `${languageTag} ${style}`;
  const format =
    cachedFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...FORMAT_OPTIONS[style], timeZone: 'UTC' });
  cachedFormats.set(cacheKey, format);
  return format.format(date.getTime() - date.getTimezoneOffset() * 60_000);
}

/** Returns `time` (`HH:mm`) on a fixed day that has no daylight-saving transition. */
export function parseTimeOfDay(time: string): Date {
  return new Date(2020, 0, 15, Number(time.slice(0, 2)), Number(time.slice(3, 5)));
}

interface DateFormat {
  /** `Today`, `Yesterday`, `Fri, March 19`, or the full date in another year. */
  formatDay: (date: IsoDate, today: IsoDate) => string;
  /** As `formatDay`, with `Mar 19` for other days of this year. */
  formatShortDay: (date: IsoDate, today: IsoDate) => string;
  /** `March 21, 2027`. */
  formatDate: (date: IsoDate) => string;
  /** `Mar 21`. */
  formatShortDate: (date: IsoDate) => string;
  /** `Sun`. */
  formatWeekday: (date: IsoDate) => string;
  /** `March 2027`. */
  formatMonth: (month: YearMonth) => string;
  /** `March`. */
  formatMonthName: (month: YearMonth) => string;
  /** `8:30 PM` for `20:30`. */
  formatTime: (time: string) => string;
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation('common');
  const { languageTag } = useServices().locale;

  function formatAs(style: keyof typeof FORMAT_OPTIONS, date: IsoDate): string {
    return formatLocalDate(parseIsoDate(date), languageTag, style);
  }

  function formatRelativeTo(today: IsoDate, date: IsoDate, style: 'day' | 'shortDate'): string {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    if (relativeKey) return t(relativeKey);
    return formatAs(date.slice(0, 4) === today.slice(0, 4) ? style : 'date', date);
  }

  return {
    formatDay: (date, today) => formatRelativeTo(today, date, 'day'),
    formatShortDay: (date, today) => formatRelativeTo(today, date, 'shortDate'),
    formatDate: (date) => formatAs('date', date),
    formatShortDate: (date) => formatAs('shortDate', date),
    formatWeekday: (date) => formatAs('weekday', date),
    formatMonth: (month) => formatAs('month', `${month}-01`),
    formatMonthName: (month) => formatAs('monthName', `${month}-01`),
    formatTime: (time) => formatLocalDate(parseTimeOfDay(time), languageTag, 'time'),
  };
}
