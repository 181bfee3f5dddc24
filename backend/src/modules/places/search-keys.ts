import {
  computeWeatherScore,
  SCORED_DAY_COUNT,
} from '@vadrouille/domain/weather/favorable-weather';
import { getMonth, listDates } from '@vadrouille/domain/weather/paris-days';

import type { DaySummary } from './day-code';

/** A tag from 1 up is the weather score on a day. This one marks the day itself as favourable. */
export const FAVORABLE_DAY_TAG = 0;
const TAG_COUNT = SCORED_DAY_COUNT + 1;

/** `dayIndex` is an epoch day, or a result of `getTypicalDayIndex`. */
export function buildSearchKey(dayIndex: number, tag: number): number {
  return dayIndex * TAG_COUNT + tag;
}

/** `overflowCount` is the number of scored days that fall in the next month. */
export function getTypicalDayIndex(month: number, overflowCount: number): number {
  return month * SCORED_DAY_COUNT + overflowCount;
}

export function countOverflowDays(date: string): number {
  const month = getMonth(date);
  return listDates(date, SCORED_DAY_COUNT).filter((other) => getMonth(other) !== month).length;
}

/** `days` has consecutive dates from `firstDay`. The last ones only complete earlier scores. */
export function listDatedKeys(firstDay: number, days: readonly DaySummary[]): number[] {
  const keys: number[] = [];
  for (let index = 0; index <= days.length - SCORED_DAY_COUNT; index += 1) {
    const score = computeWeatherScore(days.slice(index));
    if (days[index]?.isFavorable) keys.push(buildSearchKey(firstDay + index, FAVORABLE_DAY_TAG));
    if (score > 0) keys.push(buildSearchKey(firstDay + index, score));
  }
  return keys;
}

/** `typicalDays` contains one day per month, from January. */
export function listTypicalKeys(typicalDays: readonly DaySummary[]): number[] {
  const keys: number[] = [];
  typicalDays.forEach(({ isFavorable }, index) => {
    const month = index + 1;
    const isNextFavorable = typicalDays[month % typicalDays.length]?.isFavorable;
    if (isFavorable) keys.push(buildSearchKey(getTypicalDayIndex(month, 0), FAVORABLE_DAY_TAG));
    for (let overflowCount = 0; overflowCount < SCORED_DAY_COUNT; overflowCount += 1) {
      const score =
        (isFavorable ? SCORED_DAY_COUNT - overflowCount : 0) +
        (isNextFavorable ? overflowCount : 0);
      if (score > 0) keys.push(buildSearchKey(getTypicalDayIndex(month, overflowCount), score));
    }
  });
  return keys;
}
