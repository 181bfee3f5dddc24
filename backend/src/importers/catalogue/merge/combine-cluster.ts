import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceCredit } from '@vadrouille/domain/places/place';
import { PLACE_LABELS, type PlaceLabel } from '@vadrouille/domain/places/place-label';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';

import type { Geography } from '../../../geography/create-geography';
import type { FeatureKind } from '../../../geography/names/vocabulary';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { CleanRecord } from '../source-record';
import { buildSourceUrl } from '../sources';
import { shortenName } from '../text/clean-text';
import { completeName } from '../text/complete-name';
import { selectDescriptions } from '../text/select-descriptions';
import type { Candidate, Cluster } from './candidate';
import { listOtherNames } from './list-other-names';
import { selectTrackCandidate } from './match-tracks';
import { selectElevationM } from './select-elevation';
import { selectSourceCommune } from './select-source-commune';

/** When sources disagree, the category that the name's noun suggests is used if a source has it. */
const CATEGORIES_BY_KIND: Partial<Record<FeatureKind, PlaceCategory>> = {
  castle: 'castle',
  fort: 'castle',
  museum: 'museum',
  cave: 'cave',
  pit: 'cave',
  lake: 'lake',
  beach: 'beach',
  tower: 'monument',
  church: 'monument',
  chapel: 'monument',
  abbey: 'monument',
  antiquity: 'monument',
  lighthouse: 'monument',
  megalith: 'monument',
  gate: 'monument',
  summit: 'natural_site',
  island: 'natural_site',
  headland: 'natural_site',
  gorge: 'natural_site',
  garden: 'natural_site',
};

/** Otherwise the most specific category is selected. */
const CATEGORIES_BY_SPECIFICITY: readonly PlaceCategory[] = [
  'trail',
  'village',
  'waterfall',
  'cave',
  'lake',
  'beach',
  'castle',
  'museum',
  'market',
  'natural_site',
  'monument',
  'panorama',
  'viewpoint',
];

export function selectCategory(cluster: Cluster): PlaceCategory {
  const [{ name, record: primary }] = cluster;
  const suggested = name.kind && CATEGORIES_BY_KIND[name.kind];
  if (
    suggested &&
    primary.category !== 'village' &&
    cluster.some(({ record }) => record.category === suggested)
  )
    return suggested;
  // A source can repeat one id under several categories.
  return (
    CATEGORIES_BY_SPECIFICITY.find((category) =>
      cluster.some(({ record }) => record.id === primary.id && record.category === category),
    ) ?? primary.category
  );
}

/** Metres. An OSM feature farther from the most trusted record is only a part of the place. */
const POSITION_MAX_CORRECTION_M = 1000;

/** OSM positions are surveyed; the others are often rounded, or geocoded from an address. */
function selectPosition(cluster: Cluster, category: PlaceCategory): Candidate {
  const surveyed = cluster.find(
    (candidate) =>
      candidate.source === 'osm' &&
      candidate.record.category === category &&
      candidate.name.kind === cluster[0].name.kind &&
      computeDistanceM(candidate, cluster[0]) <= POSITION_MAX_CORRECTION_M,
  );
  return category === 'trail' ? cluster[0] : (surveyed ?? cluster[0]);
}

/** A listing may name something at the place: "Promenade de la Grande Plage". */
function isProperName({ name, source }: Candidate, [primary]: Cluster): boolean {
  return (
    !name.isGeneric &&
    (source !== 'datatourisme' || name.normalized.startsWith(primary.name.noun ?? ''))
  );
}

export function listCredits(records: readonly CleanRecord[]): PlaceCredit[] {
  return [
    ...groupBy(records, ({ credit, attribution }) =>
      credit ? `${credit}, ${attribution}` : attribution,
    ),
  ]
    .filter(([attribution]) => attribution !== '')
    .map(([attribution, [record]]) => ({ attribution, url: buildSourceUrl(record) }));
}

function listLabels(records: readonly CleanRecord[]): PlaceLabel[] {
  const labels = new Set(records.flatMap((record) => record.labels ?? []));
  // A private estate with an article or a listing, such as Chenonceau, usually receives visitors.
  const isKnown = records.some(({ wikipedia, listingClasses }) => wikipedia ?? listingClasses);
  if (!isKnown && records.some(({ privatelyOwned }) => privatelyOwned)) {
    labels.add('private_property');
  }
  if (labels.has('classified_monument') || labels.has('registered_monument')) {
    labels.delete('historic_monument');
  }
  return PLACE_LABELS.filter((label) => labels.has(label));
}

/** Takes each field from the first record that has it, preferring those of the place's category. */
function mergePracticalInfo(
  records: readonly CleanRecord[],
  category: PlaceCategory,
): PracticalInfo {
  const entries = records
    .toSorted(
      (left, right) => Number(right.category === category) - Number(left.category === category),
    )
    .flatMap(({ practicalInfo }) => (practicalInfo ? Object.entries(practicalInfo) : []))
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.reverse());
}

/** Builds a place from the best value of each field. Its notability is left at 0. */
export function combineCluster(
  cluster: Cluster,
  category: PlaceCategory,
  geography: Geography,
): CataloguePlace {
  const records = cluster.map(({ record }) => record);
  const trackCandidate = category === 'trail' ? selectTrackCandidate(cluster) : undefined;
  const { lat, lon } = trackCandidate ?? selectPosition(cluster, category);
  const {
    name: parsedName,
    record: { name },
  } =
    cluster.find((candidate) => candidate.record.wikipedia ?? isProperName(candidate, cluster)) ??
    cluster[0];
  const sourceCommune =
    selectSourceCommune(records) ??
    (category === 'village' ? geography.communes.findByName(name, { lat, lon })?.name : undefined);
  const sourceDepartmentCode = records.find((record) => record.departmentCode)?.departmentCode;
  const areas = geography.findAreas({ lat, lon }, sourceCommune, sourceDepartmentCode);
  const placeName = shortenName(completeName(name, parsedName, category, areas));

  return {
    sourceIds: [...new Set(records.map(({ id }) => id))],
    trackHash: trackCandidate?.record.track?.hash,
    name: placeName,
    otherNames: listOtherNames(cluster, placeName),
    category,
    lat,
    lon,
    ...areas,
    ...selectDescriptions(cluster),
    elevationM: selectElevationM(cluster, { lat, lon, category }, geography),
    isElevationEstimated: false,
    labels: listLabels(records),
    marketWeekdays: [
      ...new Set(records.flatMap(({ marketWeekdays }) => marketWeekdays ?? [])),
    ].sort(),
    practicalInfo: mergePracticalInfo(records, category),
    wikipediaUrl: records.find(({ wikipedia }) => wikipedia)?.wikipedia ?? null,
    wikipediaEnUrl: records.find(({ wikipediaEn }) => wikipediaEn)?.wikipediaEn,
    credits: listCredits(records),
    access: 'unknown',
    isImportedLandmark: false,
    notability: 0,
  };
}
