import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import {
  getLengthM,
  measureTrack,
  type TrackPoint,
  type TrackSegment,
} from '@vadrouille/domain/trails/track';

import type { DemoHike, Waypoint } from './demo-hikes';

const POINT_SPACING_M = 12;
const BEND_WAVELENGTHS_M = [620, 270, 110];
const BISECTION_STEP_COUNT = 16;

/** `bendRatio` is the amplitude of each bend as a share of its wavelength. Omits the end point. */
function generateLeg(from: Waypoint, to: Waypoint, bendRatio: number): TrackSegment {
  const getRandom = createSeededRandom(from.join());
  const waves = BEND_WAVELENGTHS_M.map((wavelengthM) => ({ wavelengthM, phase: getRandom() }));
  const metersPerLon = METERS_PER_DEGREE * Math.cos(from[1] * RADIANS_PER_DEGREE);
  const eastM = (to[0] - from[0]) * metersPerLon;
  const northM = (to[1] - from[1]) * METERS_PER_DEGREE;
  const lengthM = Math.hypot(eastM, northM);
  const pointCount = Math.ceil(lengthM / POINT_SPACING_M);

  return Array.from({ length: pointCount }, (_, index): TrackPoint => {
    const ratio = index / pointCount;
    const waveM = waves.reduce(
      (sum, { wavelengthM, phase }) =>
        sum + wavelengthM * Math.sin(2 * Math.PI * ((ratio * lengthM) / wavelengthM + phase)),
      0,
    );
    const lateralRatio = (bendRatio * waveM * Math.sin(Math.PI * ratio)) / lengthM;
    // Monotonic, so that the waypoints alone determine D+ and D−.
    const climbRatio = ratio - 0.06 * Math.sin(2 * Math.PI * ratio);
    return [
      from[0] + (ratio * eastM - lateralRatio * northM) / metersPerLon,
      from[1] + (ratio * northM + lateralRatio * eastM) / METERS_PER_DEGREE,
      from[2] + climbRatio * (to[2] - from[2]),
    ];
  });
}

/** Returns a winding line through the waypoints, whose bends give it the length `distanceKm`. */
export function generateTrack({ waypoints, distanceKm, isOutAndBack }: DemoHike): TrackSegment {
  let [minBendRatio, maxBendRatio] = [0, 0.5];
  let points: TrackSegment = [];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const bendRatio = (minBendRatio + maxBendRatio) / 2;
    points = waypoints.flatMap((waypoint, index) => {
      const next = waypoints[index + 1];
      return next ? generateLeg(waypoint, next, bendRatio) : [waypoint];
    });
    if (isOutAndBack) points = [...points, ...points.toReversed().slice(1)];
    if (getLengthM(measureTrack([points])) < distanceKm * 1000) minBendRatio = bendRatio;
    else maxBendRatio = bendRatio;
  }
  return points;
}
