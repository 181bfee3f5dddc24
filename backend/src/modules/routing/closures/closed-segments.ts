import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { MAX_DESTINATION_GAP_M } from '@vadrouille/domain/routing/limits';
import type { TravelMode } from '@vadrouille/domain/routing/route';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { groups } from 'd3-array';

import type { Position, RestrictedSegment } from './restriction-index';

/** Each search excludes the closures that the previous ones found. An alpine drive needs a few. */
export const MAX_SEARCH_COUNT = 16;

const JUNCTION_TOLERANCE_M = 1;

/** Returns the points that make Valhalla avoid the ways of `closedSegments` from either end. */
export function listExclusions(closedSegments: RestrictedSegment[]): Coordinates[] {
  return groups(closedSegments, ({ way }) => way).flatMap(([, segments]) =>
    [...new Set([segments[0]!, segments.at(-1)!])].map(({ midpoint }) => midpoint),
  );
}

/** Returns the first closure that `line` enters. One that it starts well inside of is only left. */
export function findEnteredClosure(
  line: Position[],
  closedSegments: RestrictedSegment[],
): RestrictedSegment | undefined {
  const start = getCoordinates(line[0]!);
  return closedSegments.find(({ index, way: { positions } }, rank) => {
    if (index > 0) {
      return positions.length === 1 || index > (closedSegments[rank - 1]?.index ?? -1) + 1;
    }
    return [positions[0]!, positions.at(-1)!].some(
      (position) => computeDistanceM(start, getCoordinates(position)) < JUNCTION_TOLERANCE_M,
    );
  });
}

/** True when `line`, cut at the first closure that it enters, still ends near its destination. */
export function isUsableUntilClosure(
  line: Position[],
  closedSegments: RestrictedSegment[],
  mode: TravelMode,
): boolean {
  const entry = findEnteredClosure(line, closedSegments);
  const [cut, end] = [line.at(entry?.index ?? -1)!, line.at(-1)!];
  return computeDistanceM(getCoordinates(cut), getCoordinates(end)) <= MAX_DESTINATION_GAP_M[mode];
}
