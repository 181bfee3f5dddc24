import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { DEDICATION_WORDS } from '../../../geography/names/vocabulary';
import type { Source } from '../sources';
import type { Candidate } from './candidate';
import { compareNames, type NameMatch } from './compare-names';
import { haveDistinctTracks } from './match-tracks';

/** Metres within which two records of the same name are one place. Large features get more. */
const MERGE_RADII_M: Record<PlaceCategory, number> = {
  beach: 800,
  waterfall: 500,
  castle: 1000,
  museum: 800,
  trail: 5000,
  village: 4000,
  cave: 700,
  lake: 2000,
  panorama: 500,
  viewpoint: 1500,
  market: 400,
  monument: 500,
  natural_site: 1000,
};

/** Metres. These sources geocode an address, often only to the centre of its commune. */
const GEOCODED_RADII_M: Partial<Record<Source, number>> = {
  museofile: 20_000,
  merimee: 2000,
  datatourisme: 2500,
};

/** Metres beyond which two records must also name the same commune. */
const ANY_COMMUNE_RADIUS_M = 6000;

/** A record may lie this many merge radii from the first record of its cluster. Limits chaining. */
const CLUSTER_MAX_RADII = 2;

/** Characters at the start of a description that are searched for another name of its subject. */
const SUBJECT_MAX_LENGTH = 160;

/** Metres. The radius when both names are generic. */
const GENERIC_MATCH_RADIUS_M = 400;

/** Metres. The radius of a partial match; in a town, distinct museums are a street apart. */
const PARTIAL_MATCH_RADIUS_M = 200;
const MUSEUM_PARTIAL_MATCH_RADIUS_M = 80;

/** Categories that sources use interchangeably for one feature. */
const CATEGORY_FAMILIES: readonly (readonly PlaceCategory[])[] = [
  ['castle', 'monument', 'museum', 'cave'],
  ['viewpoint', 'panorama'],

  ['natural_site', 'lake', 'waterfall', 'cave'],
];

/** Categories that no source confuses with another. */
const EXCLUSIVE_CATEGORIES: readonly PlaceCategory[] = ['trail', 'village', 'market'];

/** Categories of the sights after which a viewpoint may be named. */
const SIGHT_CATEGORIES: readonly PlaceCategory[] = [
  'natural_site',
  'castle',
  'monument',
  'waterfall',
  'cave',
  'lake',
];

export function getMergeRadiusM({ record, source }: Candidate): number {
  return Math.max(GEOCODED_RADII_M[source] ?? 0, MERGE_RADII_M[record.category]);
}

export function getClusterRadiusM(candidate: Candidate): number {
  return getMergeRadiusM(candidate) * CLUSTER_MAX_RADII;
}

export function areCategoriesCompatible(left: PlaceCategory, right: PlaceCategory): boolean {
  return (
    left === right ||
    CATEGORY_FAMILIES.some((family) => family.includes(left) && family.includes(right))
  );
}

function isViewpointOnSight(viewpoint: Candidate, sight: Candidate): boolean {
  return (
    viewpoint.record.category === 'viewpoint' &&
    SIGHT_CATEGORIES.includes(sight.record.category) &&
    !viewpoint.name.isGeneric &&
    viewpoint.name.normalized === sight.name.normalized
  );
}

/** Sources file a garden, a cove or an unusual site under various categories. */
function isCategoryUncertain(left: Candidate, right: Candidate): boolean {
  if ([left, right].some(({ record }) => EXCLUSIVE_CATEGORIES.includes(record.category)))
    return false;
  if (left.name.kind !== right.name.kind || left.name.isGeneric) return false;
  return left.name.kind === 'garden' || left.name.normalized === right.name.normalized;
}

/** A fast necessary condition of `matchCandidates`. Different kinds match only within a category. */
export function canMatch(left: Candidate, right: Candidate): boolean {
  const { category } = left.record;
  if (left.name.normalized === right.name.normalized) return true;
  if (category === right.record.category) return category !== 'trail';
  return (
    category === 'museum' ||
    (left.name.kind === right.name.kind && right.record.category !== 'trail')
  );
}

function areTracksSimilar(left: Candidate, right: Candidate, distanceM: number): boolean {
  if (!left.record.track || !right.record.track) return distanceM <= GENERIC_MATCH_RADIUS_M;
  return !haveDistinctTracks(left, right);
}

/** One publisher that gives two different names means two features, unless one is a bare noun. */
function areDistinctInSource(left: Candidate, right: Candidate, match: NameMatch): boolean {
  if (left.record.attribution !== right.record.attribution) return false;
  const isBareNoun = left.name.words.length === 0 || right.name.words.length === 0;
  return match === 'partial' && !isBareNoun;
}

/** Museums are often renamed, and a description then opens with both names. */
function isMuseumAlias({ record, name }: Candidate, { record: other }: Candidate): boolean {
  if (record.category !== 'museum' || name.words.length < 2 || !other.descriptionFr) return false;
  const opening = normalizeSearchText(other.descriptionFr.slice(0, SUBJECT_MAX_LENGTH));
  return opening.startsWith(name.normalized) || opening.includes(`anciennement ${name.normalized}`);
}

function isWithinNameRadius(left: Candidate, right: Candidate, distanceM: number): boolean {
  const { commune } = left.record;
  if (left.source === 'museofile' && commune && commune === right.record.commune) return true;
  // Neighbouring communes each have an "Église Saint-Martin".
  const isDistantListing =
    left.source === 'datatourisme' && distanceM > MERGE_RADII_M[left.record.category];
  if (
    isDistantListing &&
    left.name.words.some((word) => DEDICATION_WORDS.has(word)) &&
    left.name.kind !== 'abbey'
  ) {
    return false;
  }
  const areGeneric = left.name.isGeneric && right.name.isGeneric;
  return distanceM <= (areGeneric ? GENERIC_MATCH_RADIUS_M : ANY_COMMUNE_RADIUS_M);
}

/** Returns the kind of match when two records `distanceM` apart are one place. */
export function matchCandidates(
  left: Candidate,
  right: Candidate,
  distanceM: number,
): NameMatch | undefined {
  if (
    !areCategoriesCompatible(left.record.category, right.record.category) &&
    !isCategoryUncertain(left, right)
  ) {
    if (distanceM > MERGE_RADII_M.viewpoint) return undefined;
    return isViewpointOnSight(left, right) || isViewpointOnSight(right, left) ? 'equal' : undefined;
  }
  if (left.record.category === 'trail') {
    const isSameName = left.name.normalized === right.name.normalized;
    return isSameName && areTracksSimilar(left, right, distanceM) ? 'equal' : undefined;
  }
  if (!isWithinNameRadius(left, right, distanceM)) return undefined;

  const match = compareNames(left, right);
  if (!match) {
    const isAlias = distanceM <= MUSEUM_PARTIAL_MATCH_RADIUS_M && isMuseumAlias(left, right);
    return isAlias ? 'partial' : undefined;
  }
  if (areDistinctInSource(left, right, match)) return undefined;
  const partialRadiusM =
    left.record.category === 'museum' ? MUSEUM_PARTIAL_MATCH_RADIUS_M : PARTIAL_MATCH_RADIUS_M;
  return match === 'equal' || distanceM <= partialRadiusM ? match : undefined;
}
