import { LANGUAGE_TAGS } from '@vadrouille/domain/i18n/locale';
import { WEATHER_TIME_ZONE } from '@vadrouille/domain/weather/paris-days';

import { addDayOrdinal } from './formatters';
import { useLocale } from './useLocale';

const CLOCK_OPTIONS = { hour: '2-digit', minute: '2-digit' } as const;

const FORMAT_OPTIONS = {
  // A YYYY-MM-DD date is parsed as UTC midnight.
  shortDay: { weekday: 'short', day: 'numeric', timeZone: 'UTC' },
  dayAndMonth: { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' },
  compactDate: { day: 'numeric', month: 'short', timeZone: 'UTC' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' },
  shortWeekday: { weekday: 'short', timeZone: 'UTC' },
  longWeekday: { weekday: 'long', timeZone: 'UTC' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' },
  monthName: { month: 'long', timeZone: 'UTC' },
  parisTime: { ...CLOCK_OPTIONS, timeZone: WEATHER_TIME_ZONE },
  deviceDateTime: { day: 'numeric', month: 'short', ...CLOCK_OPTIONS },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatDate = (value: string | number, formatName: keyof typeof FORMAT_OPTIONS) => string;

// Constructing an Intl formatter is slow on Hermes.
const formatCache: Record<string, Intl.DateTimeFormat> = {};

/** Returns a timestamp whose UTC date is in `month`, which is 1 for January. */
export function getMonthTimestamp(month: number): number {
  return Date.UTC(2001, month - 1);
}

/** Returns a timestamp whose UTC date is on `isoWeekday`, which is 1 for Monday. */
export function getWeekdayTimestamp(isoWeekday: number): number {
  return Date.UTC(2001, 0, isoWeekday);
}

export function useDateFormatter(): FormatDate {
  const locale = useLocale();
  return (value, formatName) => {
    const key = `${locale} ${formatName}`;
    formatCache[key] ??= new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], FORMAT_OPTIONS[formatName]);
    const text = addDayOrdinal(formatCache[key].format(new Date(value)), locale);
    // Keeps a day on the same line as its month.
    return text.replace(/(\d|1er) /, '$1\u00A0');
  };
}
