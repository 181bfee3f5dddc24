import type { Coordinates } from '../geo/coordinates';
import { formatPointQuery } from '../geo/geo-query';

// A position that the walk passes several times is one point to the user, so each edit applies to
// all its occurrences: a closed loop stays closed, and a return stays on the way out.

type Points = readonly Coordinates[];

export function isSamePoint(left?: Coordinates, right?: Coordinates): boolean {
  return left !== undefined && left.lon === right?.lon && left.lat === right.lat;
}

export function getLegKey(from: Coordinates, to: Coordinates): string {
  return `${formatPointQuery(from)};${formatPointQuery(to)}`;
}

export function listLegEnds(points: Points): { from: Coordinates; to: Coordinates }[] {
  return points.slice(1).map((to, index) => ({ from: points[index]!, to }));
}

function removeRepeats(points: Points): Coordinates[] {
  return points.filter((point, index) => !isSamePoint(point, points[index - 1]));
}

export function appendPoint(points: Points, point: Coordinates): Coordinates[] {
  return removeRepeats([...points, point]);
}

export function movePoint(points: Points, point: Coordinates, target: Coordinates): Coordinates[] {
  return removeRepeats(points.map((other) => (isSamePoint(other, point) ? target : other)));
}

export function deletePoint(points: Points, point: Coordinates): Coordinates[] {
  return removeRepeats(points.filter((other) => !isSamePoint(other, point)));
}

/** Inserts `point` into each leg between `ends`, in either direction. */
export function insertPoint(points: Points, ends: Points, point: Coordinates): Coordinates[] {
  const isEnd = (other?: Coordinates): boolean => ends.some((end) => isSamePoint(end, other));
  return removeRepeats(
    points.flatMap((other, index) =>
      isEnd(other) && isEnd(points[index - 1]) ? [point, other] : [other],
    ),
  );
}

export function canReturnToStart(points: Points): boolean {
  return points.length > 1 && !isSamePoint(points[0], points.at(-1));
}

export function closeLoop(points: Points): Coordinates[] {
  return [...points, ...(canReturnToStart(points) ? points.slice(0, 1) : [])];
}

export function appendReturnTrip(points: Points): Coordinates[] {
  return [...points, ...(canReturnToStart(points) ? points.slice(0, -1).reverse() : [])];
}
