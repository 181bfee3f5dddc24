import { addDays, getMonth, getParisDate, getParisDayStart } from '../weather/paris-days';
import {
  type Bulletin,
  BULLETIN_LEVELS,
  type BulletinKind,
  type BulletinReport,
  type PlaceAlert,
  type Rating,
} from './bulletin';

/** The months in which the publisher issues each bulletin. */
const SEASON_MONTHS: Partial<Record<BulletinKind, number[]>> = {
  fire: [6, 7, 8, 9],
  avalanche: [11, 12, 1, 2, 3, 4, 5],
};

export interface DayBulletins {
  /** Highest level first. Each has only its ratings of the day, in the same order. */
  bulletins: Bulletin[];
  /** The bulletins that are due in this season, and are missing or have expired. */
  unavailable: BulletinReport['coverage'];
}

export function getTopRating({ ratings }: Bulletin): Rating {
  return ratings[0]!;
}

/** Selects what applies to the part of `date` that has not passed. */
export function selectDayBulletins(
  { bulletins, coverage }: BulletinReport,
  date: string,
  nowMs: number,
): DayBulletins {
  const fromMs = Math.max(nowMs, getParisDayStart(date).getTime());
  const untilMs = getParisDayStart(addDays(date, 1)).getTime();
  const selected = bulletins
    .map((bulletin) => ({
      ...bulletin,
      ratings: bulletin.ratings
        .filter(
          ({ startsAt, endsAt }) => Date.parse(startsAt) < untilMs && Date.parse(endsAt) > fromMs,
        )
        .sort((left, right) => right.level - left.level),
    }))
    .filter(({ ratings }) => ratings.length > 0)
    .sort((left, right) => getTopRating(right).level - getTopRating(left).level);
  const unavailable = coverage.filter(
    ({ kind, zoneName }) =>
      (SEASON_MONTHS[kind]?.includes(getMonth(date)) ?? true) &&
      !selected.some((bulletin) => bulletin.kind === kind && bulletin.zoneName === zoneName),
  );
  return { bulletins: selected, unavailable };
}

/** Lists one alert for each date from `nowMs` on that has an orange or red rating. */
export function listAlerts(bulletins: readonly Bulletin[], nowMs: number): PlaceAlert[] {
  const alertsByDate = new Map<string, PlaceAlert>();
  for (const { kind, ratings, isDemo } of bulletins) {
    for (const { level, phenomenon, startsAt, endsAt } of ratings) {
      if (level < BULLETIN_LEVELS.orange || Date.parse(endsAt) <= nowMs) continue;
      const lastDate = getParisDate(new Date(Date.parse(endsAt) - 1));
      let date = getParisDate(new Date(Math.max(nowMs, Date.parse(startsAt))));
      for (; date <= lastDate; date = addDays(date, 1)) {
        const other = alertsByDate.get(date);
        const top = other && other.level >= level ? other : { kind, level, phenomenon, isDemo };
        const lastEnd = other && other.endsAt > endsAt ? other.endsAt : endsAt;
        alertsByDate.set(date, { ...top, date, endsAt: lastEnd });
      }
    }
  }
  return [...alertsByDate.values()].sort((left, right) => left.date.localeCompare(right.date));
}
