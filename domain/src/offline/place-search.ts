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
import { NEARBY_DISTANCE_PENALTY, NEARBY_RADIUS_KM } from '../places/ranking';
import { removeVillageAdjective } from '../search/remove-village-adjective';
import type { IndexedPlace } from './archive-format';
import {
  hasUnknownHours,
  listFavorableDays,
  matchesFilter,
  summarizeWeather,
} from './place-filter';
import { createNameMatcher, createTextMatcher } from './place-text-match';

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

/** Returns the rows of all the pages of `GET /places`, without typo correction. */
export function searchIndexedPlaces(
  places: readonly IndexedPlace[],
  query: PlaceFilter & Pick<PlaceQuery, 'sort' | 'mildestMonth'>,
  today: string,
): PlaceSummary[] {
  const { sort = 'relevance', mildestMonth, ...filter } = removeVillageAdjective(query);
  const isMixed = sort === 'relevance' && !mildestMonth && filter.near && !filter.q?.trim();
  const order = mildestMonth ? 'mildness' : isMixed ? 'distance' : sort;
  const getSortKeys = SORT_KEYS[order];
  // The server lists equal distances in ascending order of id, and other ties in descending order.
  const idDirection = order === 'distance' ? -1 : 1;
  const matchText = filter.q?.trim() ? createTextMatcher(filter.q) : undefined;
  const isNamed = createNameMatcher(filter.q ?? '');
  const matches = places
    .filter((place) => filter.includeUnlisted || isListed(place) || isNamed(place))
    .filter((place) => matchesFilter(place, filter, today) && (!mildestMonth || isVisitable(place)))
    .flatMap((place) => {
      const relevanceBonus = matchText ? matchText(place) : 0;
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
  return isMixed ? orderByMix(matches, { origin: filter.near, today }) : matches;
}

export function listNearbyIndexedPlaces(
  places: readonly IndexedPlace[],
  origin: Coordinates & { id: string },
  today: string,
): PlaceSummary[] {
  const computeScore = ({ popularity, distanceKm = 0 }: PlaceSummary): number =>
    popularity - NEARBY_DISTANCE_PENALTY * Math.log2(1 + distanceKm);
  const query = { near: origin, radiusKm: NEARBY_RADIUS_KM, sort: 'popularity' } as const;
  return searchIndexedPlaces(places, query, today)
    .filter((place) => place.id !== origin.id && !hasAlertOn(place, [today]))
    .sort((left, right) => computeScore(right) - computeScore(left));
}

export function clusterIndexedPlaces(
  places: readonly IndexedPlace[],
  { bbox, zoom, includeWeather, ...filter }: ClusterQuery,
  today: string,
): ClusterList {
  const includeUnlisted = includesUnlistedPlaces({ zoom, includeWeather });
  const matches = searchIndexedPlaces(
    places,
    { ...filter, includeUnlisted, sort: 'popularity' },
    today,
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
