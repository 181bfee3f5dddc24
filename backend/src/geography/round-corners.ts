import { computePointDistanceM, type TrackPoint } from '@vadrouille/domain/trails/track';
import { pairs } from 'd3-array';
import type { Position } from 'geojson';

const PASS_COUNT = 3;

/** Keeps a cape between two long edges near its true position. */
const MAX_CUT_M = 200;

function cutCorners(ring: Position[]): Position[] {
  const positions = pairs(ring as TrackPoint[]).flatMap(([from, to]) => {
    const cutRatio = Math.min(0.25, MAX_CUT_M / computePointDistanceM(from, to));
    return [cutRatio, 1 - cutRatio].map((ratio) => [
      from[0] + ratio * (to[0] - from[0]),
      from[1] + ratio * (to[1] - from[1]),
    ]);
  });
  return [...positions, ...positions.slice(0, 1)];
}

/** Smooths a closed ring of longitudes and latitudes with Chaikin's algorithm. */
export function roundCorners(ring: Position[]): Position[] {
  let roundedRing = ring;
  for (let pass = 0; pass < PASS_COUNT; pass++) roundedRing = cutCorners(roundedRing);
  return roundedRing;
}
