import type { Checkpoint } from './checkpoint';
import type { Course } from './course';
import type { Projection } from './indexed-line';

/** A fix covers this length (m) on each side of its projection, which joins consecutive fixes. */
const FIX_COVERAGE_M = 15;

type Coverage = Pick<Checkpoint, 'walkedRanges' | 'odometerM'>;
type Range = Coverage['walkedRanges'][number];

/** Clamps a range to the line. On a loop, the part past one end continues from the other. */
function clipRange({ line: { lengthM }, isLoop }: Course, [startM, endM]: Range): Range[] {
  const ranges: Range[] = [[Math.max(0, startM), Math.min(lengthM, endM)]];
  if (isLoop && startM < 0) ranges.push([Math.max(0, lengthM + startM), lengthM]);
  if (isLoop && endM > lengthM) ranges.push([0, Math.min(lengthM, endM - lengthM)]);
  return ranges;
}

function mergeRanges(ranges: Range[]): Range[] {
  const mergedRanges: Range[] = [];
  for (const [startM, endM] of ranges.sort((first, second) => first[0] - second[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startM <= lastRange[1]) lastRange[1] = Math.max(lastRange[1], endM);
    else mergedRanges.push([startM, endM]);
  }
  return mergedRanges;
}

/**
 * Adds the span of `shiftM` from `fromM`. Every pass in `projections` is marked too, so that the
 * result does not depend on which pass of a retraced path was matched.
 */
export function addCoverage(
  course: Course,
  { walkedRanges, odometerM }: Coverage,
  { fromM, shiftM, projections }: { fromM: number; shiftM: number; projections: Projection[] },
): Coverage {
  const stepRange: Range = [fromM + Math.min(0, shiftM), fromM + Math.max(0, shiftM)];
  const ranges = [...walkedRanges, ...clipRange(course, stepRange)];
  for (const { distanceM } of projections) {
    ranges.push(...clipRange(course, [distanceM - FIX_COVERAGE_M, distanceM + FIX_COVERAGE_M]));
  }
  return { walkedRanges: mergeRanges(ranges), odometerM: odometerM + Math.abs(shiftM) };
}

/** Repeating a part adds nothing, and a retraced path counts twice only if it is walked twice. */
export function computeWalkedM({ walkedRanges, odometerM }: Coverage): number {
  const coveredM = walkedRanges.reduce((sumM, [startM, endM]) => sumM + endM - startM, 0);
  return Math.min(coveredM, odometerM);
}

export function isWalked({ walkedRanges }: Coverage, distanceM: number): boolean {
  return walkedRanges.some(([startM, endM]) => startM <= distanceM && distanceM <= endM);
}
