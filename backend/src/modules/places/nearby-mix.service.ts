import {
  CANDIDATE_RADII_KM,
  MIN_CANDIDATE_COUNT,
  MIX_LENGTH,
  type MixCandidate,
  type MixContext,
  mixPlaces,
} from '@vadrouille/domain/places/nearby-mix';

import type { Database } from '../../infrastructure/database/database';
import {
  listNearCandidates,
  listPopularCandidates,
  listSummaryRows,
} from './nearby-mix.repository';
import type { PlaceCriteria } from './place-conditions.sql';
import { listPlacesByDistance, listPlacesByPopularity } from './place-search.repository';
import type { PlaceRange } from './places.repository';
import type { SortedPlaceRow } from './places.sql';

/** The equivalent of `selectMixCandidates`. */
async function listCandidates(
  database: Database,
  criteria: PlaceCriteria,
  { origin, today }: MixContext,
): Promise<MixCandidate[]> {
  let candidates: MixCandidate[] = [];
  for (const radiusKm of CANDIDATE_RADII_KM) {
    if (!origin) break;
    candidates = await listNearCandidates(database, criteria, { origin, radiusKm, today });
    const hasAllMatches = ((criteria.circle ?? criteria).radiusKm ?? Infinity) <= radiusKm;
    if (hasAllMatches || candidates.length >= MIN_CANDIDATE_COUNT) return candidates;
  }
  candidates.push(...(await listPopularCandidates(database, criteria, today)));
  return [...new Map(candidates.map((place) => [place.id, place])).values()];
}

/** The sort key of a mixed place is its index less `MIX_LENGTH`. Other sort keys are not negative. */
function findStartIndex(mixedIds: readonly string[], after: PlaceRange['after']): number {
  if (!after) return 0;
  const [sortKey, id] = after;
  if (sortKey >= 0) return mixedIds.length;
  // The place keeps the position when an edit between two pages has shifted the indexes.
  return (mixedIds.includes(id) ? mixedIds.indexOf(id) : sortKey + MIX_LENGTH) + 1;
}

/**
 * Lists the places of `mixPlaces` around `criteria.circle` or `criteria.near`, then every other
 * match: by distance if the origin is `criteria.near`, or else by popularity.
 */
export async function listMixedPlaces(
  database: Database,
  criteria: PlaceCriteria,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { near, circle } = criteria;
  const { after, rowCount, today } = range;
  const context = { origin: circle ?? near, today };
  const candidates = await listCandidates(database, criteria, context);
  const mixedIds = mixPlaces(candidates, context).map(({ id }) => id);

  const startIndex = findStartIndex(mixedIds, after);
  const pageIds = mixedIds.slice(startIndex, startIndex + rowCount);
  const rows = (pageIds.length > 0 ? await listSummaryRows(database, pageIds, range) : [])
    .map((row) => ({ ...row, sortKey: mixedIds.indexOf(row.id) - MIX_LENGTH }))
    .sort((left, right) => left.sortKey - right.sortKey);
  if (rows.length === rowCount) return rows;

  const otherRange = {
    ...range,
    after: after && after[0] >= 0 ? after : undefined,
    rowCount: rowCount + mixedIds.length,
  };
  const otherRows = await (near && !circle
    ? listPlacesByDistance(database, { ...criteria, near }, otherRange)
    : listPlacesByPopularity(database, criteria, otherRange));
  return [...rows, ...otherRows.filter(({ id }) => !mixedIds.includes(id))].slice(0, rowCount);
}
