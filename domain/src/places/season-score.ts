import { getMonth, listDates } from '../weather/paris-days';
import type { PlaceCategory } from './category';
import { isAvailableOnDate } from './market-days';
import { getDayOpening, type OpeningPeriod } from './opening-periods';
import type { PlaceSummary } from './place';

export interface SeasonalPlace extends Pick<
  PlaceSummary,
  'name' | 'category' | 'access' | 'elevationM' | 'marketWeekdays' | 'marketSchedule'
> {
  trail?: { maxElevationM?: number | null };
  openingPeriods?: readonly OpeningPeriod[];
}

/** How much of summer each month has, from January. */
const SUMMER_SHARES = [0, 0, 0.15, 0.35, 0.6, 0.9, 1, 1, 0.8, 0.45, 0.1, 0];

const CATEGORY_SCORES: Partial<Record<PlaceCategory, readonly [winter: number, summer: number]>> = {
  beach: [-0.2, 0.35],
  lake: [-0.1, 0.15],
  trail: [0, 0.1],
  museum: [0.1, -0.1],
};

/** The altitude (m) above which snow usually lies, from January. */
const SNOW_LINES_M = [1100, 1100, 1300, 1600, 2000, 2500, 4000, 4000, 3500, 2300, 1600, 1200];

/** A place loses `max` at `rampM` above the snow line, and proportionally less below. */
const SNOW_PENALTY = { max: 0.8, rampM: 600 };

/** Snow does not hinder a visit to these, nor to a place that has opening hours. */
const WINTER_CATEGORIES: readonly PlaceCategory[] = ['village', 'museum', 'market'];

const OPENING_SCORES = { marketSoon: 0.2, marketLater: -0.1, closedAllWeek: -0.8 };
const SOON_DAY_COUNT = 2;
const WEEK_DAY_COUNT = 7;

function computeSnowPenalty(place: SeasonalPlace, month: number): number {
  if (WINTER_CATEGORIES.includes(place.category) || place.openingPeriods) return 0;
  const elevationM = place.trail?.maxElevationM ?? place.elevationM ?? 0;
  const share = (elevationM - SNOW_LINES_M[month - 1]!) / SNOW_PENALTY.rampM;
  // A sight that admits visitors at that altitude usually has a lift or a road.
  const factor = place.access === 'open' && place.category === 'natural_site' ? 0.5 : 1;
  return factor * SNOW_PENALTY.max * Math.min(1, Math.max(0, share));
}

function computeOpeningScore(place: SeasonalPlace, today: string): number {
  const isMarket = place.category === 'market';
  if (!isMarket && !place.openingPeriods) return 0;
  const dayIndex = listDates(today, WEEK_DAY_COUNT).findIndex((date) =>
    isMarket ? isAvailableOnDate(place, date) : getDayOpening(place, date).status !== 'closed',
  );
  if (dayIndex < 0) return OPENING_SCORES.closedAllWeek;
  if (!isMarket) return 0;
  return dayIndex < SOON_DAY_COUNT ? OPENING_SCORES.marketSoon : OPENING_SCORES.marketLater;
}

/** Scores how well `place` suits the week from `today`, in the unit of `FAME_SCALES`. */
export function computeSeasonScore(place: SeasonalPlace, today: string): number {
  const month = getMonth(today);
  const [winter, summer] = CATEGORY_SCORES[place.category] ?? [0, 0];
  const categoryScore = winter + (summer - winter) * SUMMER_SHARES[month - 1]!;
  return categoryScore - computeSnowPenalty(place, month) + computeOpeningScore(place, today);
}
