import { groupBy } from '@vadrouille/domain/collections/group-by';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { ascending, greatest } from 'd3-array';

import type { Geography } from '../../../geography/create-geography';
import { listSharedWords } from '../../../geography/names/compare-words';
import type { ParsedName } from '../../../geography/names/parse-name';
import { VIEW_WORD } from '../../../geography/names/vocabulary';
import { createPointIndex, type PointIndex } from '../../../geography/point-index';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { CatalogueEntry } from '../catalogue-place';
import { estimatePageviews, scoreEvidence, scorePageviews } from './score-evidence';

interface RankingEntry extends CatalogueEntry {
  hasImportedPhoto: boolean;
}

/** Inhabitants. Page views of a larger town are scaled down: most are not about visiting it. */
const VILLAGE_MAX_POPULATION = 2500;

/** The n-th most viewed place of a commune counts 1 / n^exponent of its page views. */
const COMMUNE_DECAY_EXPONENT = 0.55;

/** Categories for which no source gives popularity metrics. */
const UNMEASURED_CATEGORIES: readonly PlaceCategory[] = [
  'viewpoint',
  'panorama',
  'market',
  'beach',
];

/** Notability from which a place raises its neighbours of an unmeasured category. */
const MAJOR_SIGHT_MIN_NOTABILITY = 400;

/** Metres. The bonus falls linearly to half at this distance from the major sight, then to 0. */
const MAJOR_SIGHT_RADIUS_M = 2500;

/** Share of the major sight's notability above the minimum: for any neighbour, and for a homonym. */
const NEIGHBOR_SHARE = 0.25;
const HOMONYM_SHARE = 0.5;

const MAJOR_SIGHT_MAX_BONUS = 170;

function computeVisitorPageviews({ place, cluster }: RankingEntry, geography: Geography): number {
  const pageviews = estimatePageviews(place, cluster);
  if (place.category !== 'village') return pageviews;
  const population = geography.communes.findByName(place.name, place)?.population ?? 0;
  return pageviews / Math.max(1, population / VILLAGE_MAX_POPULATION);
}

/** The decay keeps one city from filling the first page, and leaves its own order unchanged. */
function addPageviewPoints(entries: readonly RankingEntry[], geography: Geography): void {
  const viewedPlaces = entries
    .map((entry) => ({ place: entry.place, pageviews: computeVisitorPageviews(entry, geography) }))
    .filter(({ pageviews }) => pageviews > 0)
    .sort((left, right) => right.pageviews - left.pageviews);
  const communes = groupBy(viewedPlaces, ({ place }) =>
    place.commune === null ? place : `${place.departmentCode} ${place.commune}`,
  );
  for (const communePlaces of communes.values()) {
    for (const [index, { place, pageviews }] of communePlaces.entries()) {
      place.notability += scorePageviews(pageviews / (index + 1) ** COMMUNE_DECAY_EXPONENT);
    }
  }
}

function canReceiveMajorSightBonus({ place, cluster }: CatalogueEntry): boolean {
  if (place.category === 'viewpoint' && !VIEW_WORD.test(cluster[0].name.normalized)) return false;
  return UNMEASURED_CATEGORIES.includes(place.category) && estimatePageviews(place, cluster) === 0;
}

interface MajorSight extends Coordinates {
  place: CataloguePlace;
  name: ParsedName;
}

interface MajorSightBonus {
  place: CataloguePlace;
  sight: CataloguePlace;
  points: number;
}

function findMajorSightBonus(
  { place, cluster: [{ name }] }: RankingEntry,
  sights: PointIndex<MajorSight>,
): MajorSightBonus | undefined {
  const bonuses = sights
    .findWithin(place, MAJOR_SIGHT_RADIUS_M)
    .filter(({ point }) => point.place !== place)
    .map(({ point: { place: sight, name: sightName }, distanceM }) => {
      const isHomonym = listSharedWords(name, sightName).length > 0;
      const share = isHomonym ? HOMONYM_SHARE : NEIGHBOR_SHARE;
      const proximity = 1 - distanceM / MAJOR_SIGHT_RADIUS_M / 2;
      const points = (sight.notability - MAJOR_SIGHT_MIN_NOTABILITY) * share * proximity;
      return { place, sight, points };
    });
  return greatest(bonuses, ({ points }) => points);
}

/** The n-th place of one category beside a major sight gets 1 / n of its bonus. */
function addMajorSightPoints(entries: readonly RankingEntry[]): void {
  const sights = createPointIndex(
    entries
      .filter(({ place }) => place.notability > MAJOR_SIGHT_MIN_NOTABILITY)
      .map(({ place, cluster }) => ({
        lat: place.lat,
        lon: place.lon,
        place,
        name: cluster[0].name,
      })),
  );
  const bonuses = entries
    .filter(canReceiveMajorSightBonus)
    .flatMap((entry) => findMajorSightBonus(entry, sights) ?? [])
    .sort((left, right) => right.points - left.points);
  const groups = groupBy(bonuses, ({ place, sight }) => `${place.category} ${sight.sourceIds[0]}`);
  for (const group of groups.values()) {
    for (const [index, { place, points }] of group.entries()) {
      place.notability += Math.min(points, MAJOR_SIGHT_MAX_BONUS) / (index + 1);
    }
  }
}

/** Visitors read about a closed original, and go to its replica. */
function raiseAlternatives(entries: readonly RankingEntry[]): void {
  const originalsById = groupBy(
    entries.filter(({ place }) => place.alternativeSourceId),
    ({ place }) => place.alternativeSourceId,
  );
  for (const { place } of entries) {
    for (const original of place.sourceIds.flatMap((id) => originalsById.get(id) ?? [])) {
      place.notability = Math.max(place.notability, original.place.notability - 1);
      place.isImportedLandmark = false;
    }
  }
}

/** Sets the notability of each entry's place. `rankHikes` then replaces that of most hikes. */
export function rankPlaces(entries: readonly RankingEntry[], geography: Geography): void {
  for (const { place, cluster, hasImportedPhoto } of entries) {
    place.notability = scoreEvidence(place, cluster, hasImportedPhoto);
  }
  addPageviewPoints(entries, geography);
  addMajorSightPoints(entries);
  raiseAlternatives(entries);
  for (const { place } of entries) place.notability = Math.round(place.notability);
}

export function sortByNotability(entries: readonly CatalogueEntry[]): CataloguePlace[] {
  return entries
    .map(({ place }) => place)
    .sort((left, right) => right.notability - left.notability || ascending(left.name, right.name));
}
