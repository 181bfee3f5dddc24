import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { LANGUAGE_TAGS, type Locale } from '@vadrouille/domain/i18n/locale';
import { OPENING_HOURS_WEEKDAYS } from '@vadrouille/domain/places/practical-info';
import type { TFunction } from 'i18next';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;
/** A leap year that starts on a Monday. */
const REFERENCE_YEAR = 2024;

const KEYWORDS = [
  ['24/7', 'always'],
  ['Mo-Su', 'everyDay'],
  ['off', 'closed'],
  ['closed', 'closed'],
  ['open', 'open'],
  ['unknown', 'unknown'],
  ['PH', 'publicHolidays'],
  ['SH', 'schoolHolidays'],
  ['sunrise', 'sunrise'],
  ['sunset', 'sunset'],
  ['dawn', 'dawn'],
  ['dusk', 'dusk'],
  ['easter', 'easter'],
  ['week', 'week'],
] as const;

const TOKEN_PATTERN = new RegExp(
  [
    '"[^"]*"',
    ...KEYWORDS.map(([keyword]) => keyword),
    String.raw`(?:${OPENING_HOURS_WEEKDAYS.join('|')})(?:\[(?:-1|[1-5])(?:,(?:-1|[1-5]))*\])?`,
    String.raw`(?:${MONTHS.join('|')})(?: \d\d?(?:-\d\d?)?\b(?!:\d))?`,
    String.raw`\d\d?:\d\d`,
    ' ?- ?',
    ', ?',
    ':',
  ].join('|'),
  'g',
);

/** A semicolon, `||`, or a comma between a time and a selector, outside a quoted comment. */
const RULE_END_PATTERN = /(?:;|\|\||(:\d\d|off), ?(?=[A-Z]))(?=(?:[^"]*"[^"]*")*[^"]*$)/g;

type Translate = TFunction<'practicalInfo'>;

function formatDate(
  monthIndex: number,
  day: number,
  locale: Locale,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Date(REFERENCE_YEAR, monthIndex, day).toLocaleDateString(
    LANGUAGE_TAGS[locale],
    options,
  );
}

function formatTime(token: string, locale: Locale): string {
  const [hours, minutes] = token.split(':');
  if (locale === 'en') return token;
  return `${Number(hours)}\u00a0h${minutes === '00' ? '' : `\u00a0${minutes}`}`;
}

export function formatMinuteOfDay(minute: number, locale: Locale): string {
  const parts = [Math.floor(minute / 60) % 24, minute % 60];
  return formatTime(parts.map((part) => String(part).padStart(2, '0')).join(':'), locale);
}

function translateToken(token: string, locale: Locale, t: Translate): string {
  const keyword = KEYWORDS.find(([text]) => text === token);
  if (keyword) return t(`hours.${keyword[1]}`);
  if (token.startsWith('"')) return token.slice(1, -1);
  if (/^\d/.test(token)) return formatTime(token, locale);

  const [name = '', argument] = token.split(/[ [\]]/);
  if (MONTHS.includes(name)) {
    const month = formatDate(MONTHS.indexOf(name), 1, locale, { month: 'short' });
    const days = argument
      ?.split('-')
      .map(Number)
      .map((day) => (day === 1 && locale === 'fr' ? t('hours.ordinals.first') : day));
    return days ? `${days.join('–')}\u00a0${month}` : month;
  }
  if (OPENING_HOURS_WEEKDAYS.includes(name)) {
    const weekday = formatDate(0, OPENING_HOURS_WEEKDAYS.indexOf(name) + 1, locale, {
      weekday: 'short',
    });
    const ordinals = argument
      ?.split(',')
      .map((rank) => t(`hours.ordinals.${ORDINALS[Number(rank) - 1] ?? 'last'}`))
      .join(', ');
    return ordinals ? t('hours.monthlyWeekday', { ordinals, weekday }) : weekday;
  }
  if (token === ':') return locale === 'fr' ? '\u00a0:' : ':';
  return token.includes('-') ? '–' : ', ';
}

/** Formats an OpenStreetMap `opening_hours` value, one rule per line. Free text is unchanged. */
export function formatOpeningHours(value: string, locale: Locale, t: Translate): string {
  return value
    .replace(RULE_END_PATTERN, '$1\n')
    .split('\n')
    .map((rule) => rule.trim())
    .filter(Boolean)
    .map((rule) => {
      const isFreeText = /[a-z]/i.test(rule.replace(TOKEN_PATTERN, ''));
      const text = isFreeText
        ? rule
        : rule.replace(TOKEN_PATTERN, (token) => translateToken(token, locale, t));
      return capitalizeText(text);
    })
    .join('\n');
}
