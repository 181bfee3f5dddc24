import { computeBearingDeg } from '../geo/bearing';
import type { Coordinates } from '../geo/coordinates';
import type { Course } from './course';
import { getPoseAtDistance } from './indexed-line';
import { type Direction, wrapDistanceM } from './line-distances';
import { listPassesM } from './trail-ends';

/** An arrow points along the chord of this share of the spacing, on each side of it. */
const CHORD_SHARE = 0.2;

/** A part of a line, in the direction of travel. */
export interface LineSpan {
  startM: number;
  lengthM: number;
  direction: Direction;
}

export interface DirectionArrow {
  /** Along the line. It does not depend on the span, so it identifies the arrow. */
  distanceM: number;
  point: Coordinates;
  bearingDeg: number;
}

/** Lists arrows about `spacingM` apart. Where `span` retraces a path, only its first pass has any. */
export function listDirectionArrows(
  shape: Pick<Course, 'line' | 'isLoop'>,
  span: LineSpan,
  spacingM: number,
): DirectionArrow[] {
  const { line } = shape;
  const { startM, direction } = span;
  const count = Math.ceil(line.lengthM / spacingM);
  if (!(count > 0)) return [];
  const stepM = line.lengthM / count;
  const getPoint = (distanceM: number): Coordinates => getPoseAtDistance(line, distanceM).point;
  const getAheadM = (distanceM: number): number =>
    wrapDistanceM(shape, direction * (distanceM - startM));

  const arrows: DirectionArrow[] = [];
  for (let index = 0; index < count; index++) {
    const distanceM = (index + 0.5) * stepM;
    const aheadM = getAheadM(distanceM);
    if (aheadM < 0 || aheadM > span.lengthM) continue;
    const isRetraced = listPassesM(shape, distanceM)
      .map(getAheadM)
      .some((passAheadM) => passAheadM >= 0 && passAheadM < aheadM - stepM / 2);
    if (isRetraced) continue;
    const halfChordM = direction * CHORD_SHARE * stepM;
    const bearingDeg = computeBearingDeg(
      getPoint(distanceM - halfChordM),
      getPoint(distanceM + halfChordM),
    );
    arrows.push({ distanceM, point: getPoint(distanceM), bearingDeg });
  }
  return arrows;
}
