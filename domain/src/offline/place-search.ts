import { hasAlertOn } from '../bulletins/bulletin';
import { computeComfortGapC } from '../climate/month-filter';
import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { clusterPoints } from '../map/cluster-points';
import type { ClusterList, ClusterQuery } from '../map/clusters';
import { createPointSet } from '../map/point-set';
import { isVisitable } from '../places/access';
import { includesUnlistedPlaces, isListed } from '../places/listing';
import { orderByMix } from '../places/nearby-mix';
import type { PlaceSummary } from '../places/place';
import type { PlaceFilter, PlaceQuery, PlaceSort } from '../places/place-query';
import { NAMED_PLACE_BONUS, NEARBY_DISTANCE_PENALTY, NEARBY_RADIUS_KM } from '../places/ranking';
import { mergeCriteria, type QueryCriteria } from '../search/query-criteria';
import { selectRelevanceOrder } from '../search/relevance-order';
import type { IndexedPlace } from './archive-format';
import {
  hasUnknownHours,
  listFavorableDays,
  matchesFilter,
  summarizeWeather,
} from './place-filter';
import { createNameMatcher, createSubjectMatcher, createTextMatcher } from './place-text-match';

/** The highest keys come first. */
const SORT_KEYS: Record<
  PlaceSort | 'mildness',
  (place: PlaceSummary, relevanceBonus: number) => [primary: number, secondary?: number]
> = {
  relevance: ({ popularity }, relevanceBonus) => [popularity + relevanceBonus],
  popularity: ({ popularity }) => [popularity],
  distance: ({ distanceKm = 0 }) => [-distanceKm],
  weather: ({ weatherScore = -1, popularity }) => [weatherScore, popularity],
  mildness: ({ typicalMonth, popularity }) => [
    -computeComfortGapC(typicalMonth?.avgHighC ?? 0),
    popularity,
  ],
};

function findTypicalMonth(place: IndexedPlace, month = 0): PlaceSummary['typicalMonth'] {
  const avgHighC = place.monthlyHighsC?.[month - 1];
  return avgHighC === undefined ? undefined : { month, avgHighC };
}

function computeDistancePenalty(distanceKm: number): number {
  return NEARBY_DISTANCE_PENALTY * Math.log2(1 + distanceKm);
}

function computeCircleBonus(place: IndexedPlace, circle: QueryCriteria['circle']): number {
  if (!circle) return 0;
  const namedBonus = place.id === circle.namedPlaceId ? NAMED_PLACE_BONUS : 0;
  return namedBonus - computeDistancePenalty(computeDistanceM(circle, place) / 1000);
}

/** Returns the rows of all the pages of `GET /places`. `criteria` is the reading of its `q`. */
export function searchIndexedPlaces(
  places: readonly IndexedPlace[],
  query: Omit<PlaceFilter, 'q'> & Pick<PlaceQuery, 'sort' | 'mildestMonth'>,
  today: string,
  criteria: QueryCriteria = {},
): PlaceSummary[] {
  const { sort = 'relevance', mildestMonth, ...filter } = mergeCriteria(query, criteria);
  const { words, circle } = filter;
  const relevanceOrder = sort === 'relevance' && !mildestMonth && selectRelevanceOrder(filter);
  const isMixed = relevanceOrder === 'mix';
  const order = mildestMonth ? 'mildness' : isMixed && !circle ? 'distance' : sort;
  const getSortKeys = SORT_KEYS[order];
  // The server lists equal distances in ascending order of id, and other ties in descending order.
  const idDirection = order === 'distance' ? -1 : 1;
  const matchText = words && createTextMatcher(words);
  const isNamed = createNameMatcher(words ?? []);
  const subjectMatchers = filter.subjects?.map(createSubjectMatcher);
  const matches = places
    .filter((place) => filter.includeUnlisted || isListed(place) || isNamed(place))
    .filter((place) => matchesFilter(place, filter, today) && (!mildestMonth || isVisitable(place)))
    .filter((place) => subjectMatchers?.some((isSubject) => isSubject(place)) ?? true)
    .flatMap((place) => {
      const relevanceBonus = matchText
        ? matchText(place)
        : computeCircleBonus(place, isMixed ? undefined : circle);
      if (relevanceBonus === null) return [];
      const distanceKm = filter.near && Math.round(computeDistanceM(filter.near, place)) / 1000;
      const favorableDays = filter.favorableDate && listFavorableDays(place, filter.favorableDate);
      const typicalMonth = findTypicalMonth(place, mildestMonth ?? filter.bestMonth);
      const weather = { ...summarizeWeather(place, today), favorableDays, typicalMonth };
      const hours = filter.openDate && hasUnknownHours(place) && { hasUnknownHours: true };
      const summary = { ...place, ...weather, ...hours, distanceKm };
      const [primaryKey, secondaryKey = 0] = getSortKeys(summary, relevanceBonus);
      return { summary, primaryKey, secondaryKey };
    })
    .sort(
      (left, right) =>
        right.primaryKey - left.primaryKey ||
        right.secondaryKey - left.secondaryKey ||
        (left.summary.id < right.summary.id ? idDirection : -idDirection),
    )
    .map(({ summary }) => summary);
  return isMixed ? orderByMix(matches, { origin: circle ?? filter.near, today }) : matches;
}

export function listNearbyIndexedPlaces(
  places: readonly IndexedPlace[],
  origin: Coordinates & { id: string },
  today: string,
): PlaceSummary[] {
  const computeScore = ({ popularity, distanceKm = 0 }: PlaceSummary): number =>
    popularity - computeDistancePenalty(distanceKm);
  const query = { near: origin, radiusKm: NEARBY_RADIUS_KM, sort: 'popularity' } as const;
  return searchIndexedPlaces(places, query, today)
    .filter((place) => place.id !== origin.id && !hasAlertOn(place, [today]))
    .sort((left, right) => computeScore(right) - computeScore(left));
}

export function clusterIndexedPlaces(
  places: readonly IndexedPlace[],
  { bbox, zoom, includeWeather, ...filter }: ClusterQuery,
  today: string,
  criteria?: QueryCriteria,
): ClusterList {
  const includeUnlisted = includesUnlistedPlaces({ zoom, includeWeather });
  const matches = searchIndexedPlaces(
    places,
    { ...filter, includeUnlisted, sort: 'popularity' },
    today,
    criteria,
  );
  const points = createPointSet(
    matches.length,
    (index) => matches[index]!,
    (index) => matches[index]!.id,
  );
  const placeById = new Map(matches.map((place) => [place.id, place]));
  const items = clusterPoints(points, bbox, zoom).map((cluster) => ({
    ...cluster,
    weatherScore: includeWeather ? cluster.weatherScore : undefined,
    place: cluster.placeCount === 1 ? placeById.get(cluster.id) : undefined,
  }));
  return { items, extent: points.extent };
}
