import type { Course } from './course';

/** 1 along a course's line, −1 against it. */
export type Direction = 1 | -1;

type Shape = Pick<Course, 'line' | 'isLoop'>;

/** Maps a distance past either end of a loop onto the loop. Other courses do not wrap. */
export function wrapDistanceM({ line: { lengthM }, isLoop }: Shape, distanceM: number): number {
  return isLoop && lengthM > 0 ? distanceM - lengthM * Math.floor(distanceM / lengthM) : distanceM;
}

/** Returns the signed distance along the line, by the shorter way round a loop. */
export function computeShiftM(shape: Shape, fromM: number, toM: number): number {
  const halfLengthM = shape.line.lengthM / 2;
  return wrapDistanceM(shape, toM - fromM + halfLengthM) - halfLengthM;
}
