import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { groupBy } from '@vadrouille/domain/collections/group-by';
import { ascending } from 'd3-array';

import { createPointIndex } from '../../geography/point-index';

/** Two sources place one amenity up to this far apart. */
const MATCH_RADII_M: Record<AmenityKind, number> = {
  parking: 30,
  water: 30,
  toilets: 30,
  picnic: 30,
  shelter: 100,
  hut: 100,
  station: 500,
};

/** Within one source, closer rows are the parts of one amenity: a point and its outline, or tables. */
const SAME_SOURCE_RADII_M: Record<AmenityKind, number> = {
  parking: 10,
  water: 10,
  toilets: 15,
  picnic: 30,
  shelter: 10,
  hut: 10,
  station: 50,
};

/** The sources that know best which stations are served and which huts are staffed. */
const PREFERRED_SOURCES = ['sncf', 'refuges-info'];

function getSourcePrefix({ id }: Amenity): string {
  return id.slice(0, Math.max(0, id.indexOf(':')));
}

/** The first record gives the position, which for water must be that of the tap that was assessed. */
function getPriority(amenity: Amenity): number {
  if (amenity.kind === 'water') return amenity.isDrinkable === undefined ? 1 : 0;
  return PREFERRED_SOURCES.includes(getSourcePrefix(amenity)) ? 0 : 1;
}

function isDuplicate(amenity: Amenity, other: Amenity, distanceM: number): boolean {
  if (getSourcePrefix(amenity) !== getSourcePrefix(other)) return true;
  const isDistinctTap = amenity.isDrinkable !== other.isDrinkable;
  return distanceM <= SAME_SOURCE_RADII_M[amenity.kind] && !isDistinctTap;
}

function combineFacts(amenity: Amenity, duplicate: Amenity): Amenity {
  const knownFacts = Object.entries(amenity).filter(([, value]) => value !== undefined);
  return {
    ...duplicate,
    ...Object.fromEntries(knownFacts),
    // When sources disagree, the water is not drinkable.
    isDrinkable: duplicate.isDrinkable === false ? false : amenity.isDrinkable,
  };
}

function mergeKind(amenities: Amenity[]): Amenity[] {
  amenities.sort(
    (left, right) => getPriority(left) - getPriority(right) || ascending(left.id, right.id),
  );
  const index = createPointIndex(amenities);
  const mergedAmenities = new Set<Amenity>();
  const results: Amenity[] = [];
  for (const amenity of amenities) {
    if (mergedAmenities.has(amenity)) continue;
    mergedAmenities.add(amenity);
    let result = amenity;
    const radiusM = MATCH_RADII_M[amenity.kind];
    for (const { point, distanceM } of index.findWithin(amenity, radiusM)) {
      if (mergedAmenities.has(point) || !isDuplicate(amenity, point, distanceM)) continue;
      mergedAmenities.add(point);
      result = combineFacts(result, point);
    }
    results.push(result);
  }
  return results;
}

/** Keeps the last record of each id, then merges the records that describe one amenity. */
export function mergeAmenities(records: readonly Amenity[]): Amenity[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const groups = groupBy(recordsById.values(), ({ kind }) => (kind === 'shelter' ? 'hut' : kind));
  return [...groups.values()].flatMap(mergeKind);
}
