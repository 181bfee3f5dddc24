import { hasAlertOn } from '../bulletins/bulletin';
import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { PLACE_CATEGORIES, type PlaceCategory } from './category';
import type { PlaceSummary } from './place';
import { computeSeasonScore, type SeasonalPlace } from './season-score';

export type MixCandidate = SeasonalPlace &
  Pick<PlaceSummary, 'id' | 'lat' | 'lon' | 'popularity' | 'alerts'>;

export interface MixContext {
  /** Without it, distance does not count. */
  origin?: Coordinates;
  today: string;
}

/**
 * The popularity of a good local place and of a national sight, which score 0 and 1. The sources
 * measure the fame of a castle, and hardly that of a beach, so each category has its own scale.
 */
export const FAME_SCALES: Record<PlaceCategory, readonly [local: number, national: number]> = {
  beach: [150, 620],
  waterfall: [220, 680],
  castle: [480, 860],
  museum: [380, 820],
  trail: [240, 560],
  village: [520, 860],
  cave: [300, 780],
  lake: [400, 830],
  panorama: [160, 520],
  viewpoint: [160, 520],
  market: [150, 520],
  monument: [480, 870],
  natural_site: [420, 840],
};

/** A place loses `weight × ln(1 + (distance / scaleKm)²)`: little within `scaleKm`, then steadily. */
export const DISTANCE_PENALTY = { weight: 0.28, scaleKm: 12 } as const;

/**
 * A national sight is worth a trip: over `popularityRange`, up to `share` of that loss is waived,
 * from the row at `startIndex` so that the first cards stay close.
 */
const DAY_TRIP_WAIVER = {
  popularityRange: [790, 850],
  share: 0.45,
  maxDistanceKm: 40,
  startIndex: 5,
} as const;

/** Candidates are the best by fame and distance: `overall` of them, and `perCategory` of each kind. */
export const CANDIDATE_COUNTS = { overall: 80, perCategory: 12 } as const;

/** Candidates are searched within each radius in turn, then among the most popular of each kind. */
export const CANDIDATE_RADII_KM = [40, 120] as const;

/** With fewer candidates, the search widens. */
export const MIN_CANDIDATE_COUNT = 20;

/** The most places that are mixed. The other matches follow them. */
export const MIX_LENGTH = 80;

/** Score lost for each place of the same category higher in the list, and for following one. */
const REPEAT_PENALTIES = { category: 0.16, adjacent: 0.2 };

/** The first `length` places have `categoryCount` kinds, with a hike, and a beach near the sea. */
const FIRST_PAGE = { length: 20, categoryCount: 6, beachRadiusKm: 25 };

/** A higher beach (m) is on a lake or a river. */
const SEA_BEACH_MAX_ELEVATION_M = 10;

interface ScoredPlace<Place> {
  place: Place;
  score: number;
}

function computeDistanceKm(place: Coordinates, origin?: Coordinates): number {
  return origin ? computeDistanceM(origin, place) / 1000 : 0;
}

function computeDistanceLoss(distanceKm: number): number {
  const { weight, scaleKm } = DISTANCE_PENALTY;
  return weight * Math.log(1 + (distanceKm / scaleKm) ** 2);
}

function computeDayTripBonus(place: MixCandidate, origin?: Coordinates): number {
  const { popularityRange, share, maxDistanceKm } = DAY_TRIP_WAIVER;
  const [min, max] = popularityRange;
  const fameRatio = Math.min(Math.max((place.popularity - min) / (max - min), 0), 1);
  const distanceKm = Math.min(computeDistanceKm(place, origin), maxDistanceKm);
  return share * fameRatio * computeDistanceLoss(distanceKm);
}

/** Scores the fame of `place` within its category, less its distance from `origin`. */
export function computeBaseScore(
  place: Pick<MixCandidate, 'category' | 'popularity' | 'lat' | 'lon'>,
  origin?: Coordinates,
): number {
  const [local, national] = FAME_SCALES[place.category];
  const fame = (place.popularity - local) / (national - local);
  return fame - computeDistanceLoss(computeDistanceKm(place, origin));
}

function sortByScore<Place extends MixCandidate>(
  places: readonly Place[],
  computeScore: (place: Place) => number,
): ScoredPlace<Place>[] {
  return places
    .map((place) => ({ place, score: computeScore(place) }))
    .sort((left, right) => right.score - left.score || (left.place.id < right.place.id ? 1 : -1));
}

function selectBest<Place extends MixCandidate>(
  places: readonly Place[],
  computeScore: (place: Place) => number,
): Place[] {
  const counts = new Map<PlaceCategory, number>();
  return sortByScore(places, computeScore)
    .map(({ place }) => place)
    .filter(({ category }, index) => {
      const count = (counts.get(category) ?? 0) + 1;
      counts.set(category, count);
      return index < CANDIDATE_COUNTS.overall || count <= CANDIDATE_COUNTS.perCategory;
    });
}

/** Selects the candidates of `mixPlaces` among all the matches. The server does so in SQL. */
function selectMixCandidates<Place extends MixCandidate>(
  matches: readonly Place[],
  { origin, today }: MixContext,
): Place[] {
  const places = matches.filter((place) => !hasAlertOn(place, [today]));
  let candidates: Place[] = [];
  for (const radiusKm of origin ? CANDIDATE_RADII_KM : []) {
    const nearPlaces = places.filter((place) => computeDistanceKm(place, origin) <= radiusKm);
    candidates = selectBest(nearPlaces, (place) => computeBaseScore(place, origin));
    if (candidates.length >= MIN_CANDIDATE_COUNT) return candidates;
  }
  const popularPlaces = PLACE_CATEGORIES.flatMap((category) =>
    sortByScore(
      places.filter((place) => place.category === category),
      ({ popularity }) => popularity,
    ).slice(0, CANDIDATE_COUNTS.perCategory),
  );
  return [...new Set([...candidates, ...popularPlaces.map(({ place }) => place)])];
}

/** Lists the categories that the first page lacks, and the number of rows that they need. */
function findMissingCategories(
  available: readonly MixCandidate[],
  counts: ReadonlyMap<PlaceCategory, number>,
  origin?: Coordinates,
): { categories: PlaceCategory[]; rowCount: number } {
  const absent = available.filter(({ category }) => !counts.has(category));
  const required = absent.filter(
    (place) =>
      place.category === 'trail' ||
      (place.category === 'beach' &&
        (place.elevationM ?? 0) <= SEA_BEACH_MAX_ELEVATION_M &&
        computeDistanceKm(place, origin) <= FIRST_PAGE.beachRadiusKm),
  );
  const requiredCategories = [...new Set(required.map(({ category }) => category))];
  return {
    categories: (required.length > 0 ? required : absent).map(({ category }) => category),
    rowCount: Math.max(requiredCategories.length, FIRST_PAGE.categoryCount - counts.size),
  };
}

/**
 * Orders `candidates` by fame within their category, distance and season, and alternates the
 * categories. Returns at most `MIX_LENGTH` places, whatever the order of `candidates`.
 */
export function mixPlaces<Place extends MixCandidate>(
  candidates: readonly Place[],
  { origin, today }: MixContext,
): Place[] {
  const remaining = sortByScore(
    candidates,
    (place) => computeBaseScore(place, origin) + computeSeasonScore(place, today),
  );
  const counts = new Map<PlaceCategory, number>();
  const mix: Place[] = [];

  function listEligible(): ScoredPlace<Place>[] {
    const freeRowCount = FIRST_PAGE.length - mix.length;
    if (freeRowCount <= 0 || freeRowCount > FIRST_PAGE.categoryCount) return remaining;
    const available = remaining.map(({ place }) => place);
    const { categories, rowCount } = findMissingCategories(available, counts, origin);
    return rowCount >= freeRowCount && categories.length > 0
      ? remaining.filter(({ place }) => categories.includes(place.category))
      : remaining;
  }

  function computeMixScore({ place, score }: ScoredPlace<Place>): number {
    const { category } = place;
    const bonus = mix.length >= DAY_TRIP_WAIVER.startIndex ? computeDayTripBonus(place, origin) : 0;
    const adjacentPenalty = category === mix.at(-1)?.category ? REPEAT_PENALTIES.adjacent : 0;
    return (
      score + bonus - REPEAT_PENALTIES.category * (counts.get(category) ?? 0) - adjacentPenalty
    );
  }

  while (remaining.length > 0 && mix.length < MIX_LENGTH) {
    const eligible = listEligible();
    const scores = eligible.map(computeMixScore);
    const best = eligible[scores.indexOf(Math.max(...scores))]!;
    remaining.splice(remaining.indexOf(best), 1);
    counts.set(best.place.category, (counts.get(best.place.category) ?? 0) + 1);
    mix.push(best.place);
  }
  return mix;
}

/** Moves the mixed places of `matches` to the front. The others keep their order. */
export function orderByMix<Place extends MixCandidate>(
  matches: readonly Place[],
  context: MixContext,
): Place[] {
  return [...new Set([...mixPlaces(selectMixCandidates(matches, context), context), ...matches])];
}
