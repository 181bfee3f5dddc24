import { OPENING_HOURS_WEEKDAYS } from '@vadrouille/domain/places/practical-info';

import { listClauses } from './list-clauses';

const WEEKDAY_NAMES = 'lundi mardi mercredi jeudi vendredi samedi dimanche'.split(' ');
const MONTH_NAMES =
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre'.split(' ');
const MONTH_TOKENS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})s?`;
const WEEKDAY_LIST = `(?:(?:tous |les? |chaque |et )*${WEEKDAY} )+`;
const MONTH = `(${MONTH_NAMES.join('|')})`;
const TIME = String.raw`(\d\d?) ?h(?: ?(\d\d)\b(?! h))?`;

const TIME_RANGE = new RegExp(`(?:et )?(?:de |entre )?${TIME} (?:a |et )?${TIME} `, 'g');
const TIME_RANGE_LIST = new RegExp(`(?:${TIME_RANGE.source})+`);
const DATE_RANGE = new RegExp(
  String.raw`\b(?:du|de|d) (?:(\d\d?)(?:er)? )?${MONTH} au? (?:(\d\d?) )?${MONTH} (?:inclus )?`,
);
const WEEKDAY_RANGE = new RegExp(`du (${WEEKDAY}) au (${WEEKDAY}) `);
const CLOSED_WEEKDAYS = new RegExp(`sauf (${WEEKDAY_LIST})`);
const OPEN_WEEKDAYS = new RegExp(`(${WEEKDAY_LIST})`);
const EVERY_DAY = /(?:tous les jours|toute l annee|7 ?j(?:ours)? (?:sur )?7) /g;

/** All that may remain of a sentence once its dates, days and times are read. */
const REMAINDER =
  /^(?:(?:le|la|l) (?:eglise|chapelle|abbatiale|abbaye|musee|jardin|parc|site|chateau) (?:est )?)?(?:ouverte?|ouverture) (?:au public |a la visite |en visite libre |entree libre |et )*$/;

/** A second sentence on the subject would qualify the first. */
const SCHEDULE_WORD = /\b(?:ouvert\w*|fermee?s?|fermeture|horaires?|\d\d? ?h\d*)\b/;

function formatWeekdays(text: string): string {
  return OPENING_HOURS_WEEKDAYS.filter((_, index) => text.includes(WEEKDAY_NAMES[index]!)).join();
}

function formatDate(day: string | undefined, month: string | undefined): string {
  const token = MONTH_TOKENS[MONTH_NAMES.indexOf(month ?? '')]!;
  return day ? `${token} ${day.padStart(2, '0')}` : token;
}

function formatTime(hours = '', minutes = '00'): string {
  return `${hours.padStart(2, '0')}:${minutes}`;
}

/**
 * Converts "Ouvert du mardi au samedi de 9h à 17h." to the `opening_hours` syntax. Returns undefined
 * unless `description` has one such sentence, of which every word is understood.
 */
export function readStatedHours(description: string): string | undefined {
  if (!/\d ?h/i.test(description) || /(?:…|\.\.\.)$/.test(description)) return undefined;
  const [clause, otherClause] = listClauses(description).filter((text) => SCHEDULE_WORD.test(text));
  if (!clause || otherClause) return undefined;

  let remainder = `${clause} `;
  function consume(pattern: RegExp): (string | undefined)[] | undefined {
    const match = pattern.exec(remainder);
    remainder = remainder.replace(pattern, '');
    return match?.slice(1);
  }

  const times = Array.from(
    (TIME_RANGE_LIST.exec(remainder)?.[0] ?? '').matchAll(TIME_RANGE),
    ([, ...parts]) => `${formatTime(parts[0], parts[1])}-${formatTime(parts[2], parts[3])}`,
  );
  const isDaily = remainder.search(EVERY_DAY) >= 0;
  remainder = remainder.replace(TIME_RANGE_LIST, '').replace(EVERY_DAY, '');
  const dates = consume(DATE_RANGE);
  const [closedWeekdays] = consume(CLOSED_WEEKDAYS) ?? [];
  const weekdays = (consume(WEEKDAY_RANGE) ?? consume(OPEN_WEEKDAYS))
    ?.map((text = '') => formatWeekdays(text))
    .join('-');
  const hasDays = isDaily || Boolean(weekdays ?? closedWeekdays);
  const hasOneDayNumber = dates && Boolean(dates[0]) !== Boolean(dates[2]);
  if (times.length === 0 || !hasDays || hasOneDayNumber || !REMAINDER.test(remainder)) {
    return undefined;
  }
  const season = dates
    ? `${formatDate(dates[0], dates[1])}-${formatDate(dates[2], dates[3])}: `
    : '';
  const exception = closedWeekdays ? `; ${formatWeekdays(closedWeekdays)} off` : '';
  return `${season}${weekdays ?? 'Mo-Su'} ${times.join()}${exception}`;
}
