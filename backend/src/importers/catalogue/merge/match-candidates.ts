import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Candidate } from './candidate';
import { compareNames, type NameMatch } from './compare-names';

/** Metres within which two records of the same name are one place. Large features get more. */
const MERGE_RADII_M: Record<PlaceCategory, number> = {
  beach: 800,
  waterfall: 500,
  castle: 1000,
  museum: 600,
  trail: 5000,
  village: 4000,
  cave: 500,
  lake: 2000,
  panorama: 300,
  viewpoint: 300,
  market: 300,
  monument: 500,
  natural_site: 1000,
};

/** Metres. The radius when one name only contains the other, or when both are generic. */
const WEAK_MATCH_RADIUS_M = 200;

/** Metres between the centres of two tracks of one trail. A loop can start anywhere. */
const TRACK_CENTER_MAX_DISTANCE_M = 1000;

/** Length of the shorter of two tracks of one trail, as a share of the longer. */
const TRACK_MIN_LENGTH_RATIO = 0.8;

/** Categories that sources use interchangeably for one feature. */
const CATEGORY_FAMILIES: readonly (readonly PlaceCategory[])[] = [
  ['castle', 'monument', 'museum', 'cave'],
  ['viewpoint', 'panorama'],
  ['lake', 'beach'],
  ['natural_site', 'lake', 'waterfall', 'cave'],
];

/** Categories of the sights after which a viewpoint may be named. */
const SIGHT_CATEGORIES: readonly PlaceCategory[] = [
  'natural_site',
  'castle',
  'monument',
  'waterfall',
  'cave',
  'lake',
];

export function getMergeRadiusM({ record }: Candidate): number {
  return MERGE_RADII_M[record.category];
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
    viewpoint.name.normalized === sight.name.normalized
  );
}

function areTracksAlike(left: Candidate, right: Candidate, distanceM: number): boolean {
  const [leftTrack, rightTrack] = [left.record.track, right.record.track];
  if (!leftTrack || !rightTrack) return distanceM <= WEAK_MATCH_RADIUS_M;
  const lengthsM = [leftTrack.lengthM, rightTrack.lengthM];
  return (
    computeDistanceM(leftTrack.center, rightTrack.center) <= TRACK_CENTER_MAX_DISTANCE_M &&
    Math.min(...lengthsM) >= Math.max(...lengthsM) * TRACK_MIN_LENGTH_RATIO
  );
}

/** Tells whether two records `distanceM` apart are one place, and on what evidence. */
export function matchCandidates(
  left: Candidate,
  right: Candidate,
  distanceM: number,
): NameMatch | undefined {
  if (!areCategoriesCompatible(left.record.category, right.record.category)) {
    return isViewpointOnSight(left, right) || isViewpointOnSight(right, left) ? 'equal' : undefined;
  }
  if (left.record.category === 'trail') {
    const isSameName = left.name.normalized === right.name.normalized;
    return isSameName && areTracksAlike(left, right, distanceM) ? 'equal' : undefined;
  }
  const isAdjacent = distanceM <= WEAK_MATCH_RADIUS_M;
  const isSameFile = left.record.attribution === right.record.attribution;
  if (isSameFile && left.name.isGeneric && right.name.isGeneric && !isAdjacent) return undefined;

  const match = compareNames(left, right);
  if (match !== 'partial') return match;
  // Within one file, two names that differ are two features, unless one is no name at all.
  const isUnnamed = left.name.words.length === 0 || right.name.words.length === 0;
  return isAdjacent && (!isSameFile || isUnnamed) ? match : undefined;
}
