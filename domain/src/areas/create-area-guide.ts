import { groupBy } from '../collections/group-by';
import { computeBoundingBox, computeDistanceM, type Coordinates } from '../geo/coordinates';
import { expandBoundingBox } from '../geo/expand-bounding-box';
import { computeMedian } from '../math/compute-median';
import type { PlaceCategory } from '../places/category';
import { computeBaseScore } from '../places/nearby-mix';
import type { PlaceSummary } from '../places/place';
import type { PlaceFilter } from '../places/place-query';
import { normalizeSearchText } from '../search/normalize-search-text';
import type { Town } from '../towns/town';
import { type Area, type AreaSite, listAreaNames } from './area';
import { type AreaGuide, TOWN_GUIDE_RADIUS_KM } from './area-guide';
import { createAreaReference, createTownReference } from './area-reference';
import { listContainingAreas, listOverlappingAreas } from './related-areas';

const ESSENTIALS_PER_CATEGORY = 8;
const HIGHLIGHT_COUNT = 12;
/** Score that a highlight loses for each better place of its category. */
const REPEAT_PENALTY = 0.2;
const BBOX_MARGIN_M = 1000;

/** The weather place is among this share of the places, nearest to the centre. */
const CENTRAL_SHARE = 0.4;
const MIN_CENTRAL_COUNT = 8;
/** Popularity points. Visitors stay in villages. A metre from the typical altitude costs one. */
const VILLAGE_BONUS = 400;

const UNLOCATED_CATEGORIES: readonly PlaceCategory[] = ['trail', 'viewpoint', 'panorama'];

export type GuideCandidate = AreaSite &
  Pick<PlaceSummary, 'id' | 'category' | 'popularity' | 'elevationM'>;

export type GuideSubject = { area: Area; town?: never } | { town: Town; area?: never };

export function createGuideFilter({ area, town }: GuideSubject): PlaceFilter {
  return area ? { area: area.id } : { near: town, radiusKm: TOWN_GUIDE_RADIUS_KM };
}

function sortByScore<Item extends { id: string }>(
  items: readonly Item[],
  computeScore: (item: Item) => number,
): Item[] {
  return items
    .map((item) => ({ item, score: computeScore(item) }))
    .sort((left, right) => right.score - left.score || (left.item.id < right.item.id ? 1 : -1))
    .map(({ item }) => item);
}

function selectWeatherPlace(
  candidates: readonly GuideCandidate[],
  town?: Coordinates,
): GuideCandidate | undefined {
  const center = town ?? {
    lon: computeMedian(candidates.map(({ lon }) => lon)),
    lat: computeMedian(candidates.map(({ lat }) => lat)),
  };
  // The name of a hike or a viewpoint does not tell where its weather applies.
  const sites = candidates.filter(({ category }) => !UNLOCATED_CATEGORIES.includes(category));
  const centralPlaces = sortByScore(
    sites.length > 0 ? sites : candidates,
    (place) => -computeDistanceM(center, place),
  ).slice(0, Math.max(MIN_CENTRAL_COUNT, town ? 0 : sites.length * CENTRAL_SHARE));
  // Summits outnumber the settlements of a massif, but the trailheads show where people stay.
  const trailheads = candidates.filter(({ category }) => category === 'trail');
  const areaSample = trailheads.length >= MIN_CENTRAL_COUNT ? trailheads : centralPlaces;
  const typicalElevationM = computeMedian(
    (town ? centralPlaces.slice(0, 1) : areaSample).flatMap(({ elevationM }) => elevationM ?? []),
  );
  return sortByScore(
    centralPlaces,
    (place) =>
      place.popularity +
      (place.category === 'village' ? VILLAGE_BONUS : 0) -
      Math.abs((place.elevationM ?? typicalElevationM) - typicalElevationM) -
      (town ? computeDistanceM(town, place) / 10 : 0),
  )[0];
}

/** `candidates` are all the places of `createGuideFilter(subject)`, in any order. */
export async function createAreaGuide(
  { area, town }: GuideSubject,
  candidates: readonly GuideCandidate[],
  readSummaries: (placeIds: string[]) => Promise<PlaceSummary[]>,
): Promise<AreaGuide> {
  const computeScore = (place: GuideCandidate): number => computeBaseScore(place, town);
  const groups = [...groupBy(sortByScore(candidates, computeScore), ({ category }) => category)];
  const rankedEssentials = groups.flatMap(([, places]) =>
    places.slice(0, ESSENTIALS_PER_CATEGORY).map((place, index) => ({ ...place, index })),
  );
  const weatherPlaceId = selectWeatherPlace(candidates, town)?.id;
  const placeIds = [...rankedEssentials.map(({ id }) => id), weatherPlaceId ?? []].flat();
  const summaryById = new Map((await readSummaries(placeIds)).map((place) => [place.id, place]));
  // The catalogue has a place for many an island or massif, which is no highlight of itself.
  const areaNames = area ? listAreaNames(area).map(normalizeSearchText) : [];
  const isWholeArea = ({ id }: GuideCandidate): boolean =>
    candidates.length > 1 &&
    areaNames.includes(normalizeSearchText(summaryById.get(id)?.name ?? ''));
  const positions = candidates.map(({ lon, lat }) => [lon, lat] as const);
  return {
    area: area ? createAreaReference(area) : createTownReference(town),
    town,
    bbox:
      positions.length > 0 ? expandBoundingBox(computeBoundingBox(positions), BBOX_MARGIN_M) : null,
    categories: groups.map(([category, places]) => ({
      category,
      placeCount: places.length,
      essentials: places
        .slice(0, ESSENTIALS_PER_CATEGORY)
        .flatMap(({ id }) => summaryById.get(id) ?? []),
    })),
    highlightIds: sortByScore(
      rankedEssentials.filter((place) => !isWholeArea(place)),
      (place) => computeScore(place) - REPEAT_PENALTY * place.index,
    )
      .slice(0, HIGHLIGHT_COUNT)
      .map(({ id }) => id),
    weatherPlace: summaryById.get(weatherPlaceId ?? '') ?? null,
    relatedAreas: area ? listOverlappingAreas(area, candidates) : listContainingAreas(town),
  };
}
