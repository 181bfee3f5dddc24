import { OPENING_HOURS_WEEKDAYS } from '@vadrouille/domain/places/practical-info';

const DAY = `(${OPENING_HOURS_WEEKDAYS.join('|')})`;
/** "Su[1]", the first Sunday of the month, is not a weekly day. */
const WEEKLY_RANGE = new RegExp(String.raw`\b${DAY}(?: ?- ?${DAY})?\b(?!\[)`, 'g');
const DATE_SELECTOR = /\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|week|SH)\b/;
const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function listRuleWeekdays(rule: string): number[] {
  if (/^(?:24\/7|\d\d?:\d\d[\d\s:,-]+)$/.test(rule)) return ALL_WEEKDAYS;
  return [...rule.matchAll(WEEKLY_RANGE)].flatMap(([, firstDay = '', lastDay = firstDay]) => {
    const first = OPENING_HOURS_WEEKDAYS.indexOf(firstDay) + 1;
    const last = OPENING_HOURS_WEEKDAYS.indexOf(lastDay) + 1;
    return ALL_WEEKDAYS.filter((day) =>
      first <= last ? day >= first && day <= last : day >= first || day <= last,
    );
  });
}

/** Lists the ISO weekdays on which an `opening_hours` value opens every week. */
export function parseOpenWeekdays(openingHours: string): number[] {
  const openWeekdays = new Set<number>();
  for (const rule of openingHours.replace(/"[^"]*"/g, '').split(/;|\|\||(?<=\d), ?(?=[A-Z])/)) {
    const isClosure = /\b(?:off|closed)\b/.test(rule);
    // A closure for some dates or hours leaves the weekday open.
    if (isClosure && (DATE_SELECTOR.test(rule) || rule.includes(':'))) continue;
    for (const weekday of listRuleWeekdays(rule.trim())) {
      if (isClosure) openWeekdays.delete(weekday);
      else openWeekdays.add(weekday);
    }
  }
  return ALL_WEEKDAYS.filter((weekday) => openWeekdays.has(weekday));
}
