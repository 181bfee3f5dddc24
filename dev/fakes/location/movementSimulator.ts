import { computeBearingDeg } from '@vadrouille/domain/geo/bearing';
import {
  computeDistanceM,
  type Coordinates,
  offsetCoordinates,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { createCourse } from '@vadrouille/domain/navigation/create-course';
import { getPoseAtDistance } from '@vadrouille/domain/navigation/indexed-line';
import { wrapDistanceM } from '@vadrouille/domain/navigation/line-distances';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';

import type { Simulation } from './simulationStore';

const SPEEDS_MPS = { walk: 1.4, car: 14 };

/** Speed (m/s) at which the position leaves the line and returns to it. */
const STRAY_SPEED_MPS = 20;

/** Distance (m) from the line at which straying stops. */
const STRAY_DISTANCE_M = 150;

const CIRCLE_LENGTH_M = 3000;

/** Returns the position one second later. */
export type MovementSimulator = (position: Coordinates, simulation: Simulation) => Coordinates;

function moveOnBearing(origin: Coordinates, bearingDeg: number, distanceM: number): Coordinates {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  return offsetCoordinates(origin, distanceM * Math.sin(angle), distanceM * Math.cos(angle));
}

/** A distant target, such as a trailhead far from the chosen town, is reached at once. */
function moveToward(position: Coordinates, target: Coordinates): Coordinates {
  const distanceM = computeDistanceM(position, target);
  if (distanceM <= STRAY_SPEED_MPS || distanceM > 2 * STRAY_DISTANCE_M) return target;
  return moveOnBearing(position, computeBearingDeg(position, target), STRAY_SPEED_MPS);
}

/** Walks a circle from the current position, for a recording without guidance. */
export function createCircleSimulator(): MovementSimulator {
  let bearingDeg = 0;
  return (position, { movement, speedFactor }) => {
    if (movement === 'pause') return position;
    const stepM = SPEEDS_MPS.walk * Number(speedFactor);
    bearingDeg += (360 * stepM) / CIRCLE_LENGTH_M;
    return moveOnBearing(position, bearingDeg, stepM);
  };
}

export function createMovementSimulator(plan: NavigationPlan, startM: number): MovementSimulator {
  const course = createCourse(plan);
  const { line, mode } = course;
  let distanceM = startM;
  return (position, { movement, speedFactor }) => {
    if (movement === 'pause') return position;
    const { point, bearingDeg } = getPoseAtDistance(line, distanceM);
    if (movement === 'stray') {
      return moveToward(position, moveOnBearing(point, bearingDeg + 90, STRAY_DISTANCE_M));
    }
    if (computeDistanceM(position, point) > 1) return moveToward(position, point);
    distanceM = wrapDistanceM(course, distanceM + SPEEDS_MPS[mode] * Number(speedFactor));
    return getPoseAtDistance(line, distanceM).point;
  };
}
