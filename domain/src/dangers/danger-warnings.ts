import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { Course } from '../navigation/course';
import { listProjections } from '../navigation/indexed-line';
import { wrapDistanceM } from '../navigation/line-distances';
import type { NavigationProgress } from '../navigation/navigation-progress';
import type { Danger } from './danger';
import { DANGER_REACHED_M, DANGER_WARNING_THRESHOLDS } from './limits';

export interface DangerWarning {
  danger: Danger;
  /** Along the course, or in a straight line for a user who is not following it. */
  distanceM: number;
}

/** Lists the dangers that the user is about to reach, nearest first. */
export function listDangerWarnings(
  course: Course,
  { progressM, direction, snappedPosition, isWrongWay }: NavigationProgress,
  position: Coordinates,
  dangers: readonly Danger[],
): DangerWarning[] {
  const { radiusM, leadM } = DANGER_WARNING_THRESHOLDS[course.mode];

  function computeRemainingDistanceM(danger: Danger): number {
    const straightDistanceM = computeDistanceM(position, danger);
    const passes = listProjections(course.line, danger, radiusM);
    if (!snappedPosition || isWrongWay) {
      return passes.length > 0 || straightDistanceM <= radiusM ? straightDistanceM : Infinity;
    }
    const distancesM = passes
      .map(({ distanceM }) => direction * (distanceM - progressM) + DANGER_REACHED_M)
      .map((distanceM) => wrapDistanceM(course, distanceM) - DANGER_REACHED_M)
      .filter((distanceM) => distanceM >= -DANGER_REACHED_M);
    return Math.max(0, Math.min(...distancesM));
  }

  return dangers
    .map((danger) => ({ danger, distanceM: computeRemainingDistanceM(danger) }))
    .filter(({ distanceM }) => distanceM <= leadM)
    .sort((left, right) => left.distanceM - right.distanceM);
}
