import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { Route } from '../routing/route';
import {
  computePointDistanceM,
  getCoordinates,
  type Track,
  type TrackPoint,
  type TrackSegment,
} from '../trails/track';
import type { Drawing, DrawnLeg } from './drawing';
import { getLegKey, listLegEnds } from './edit-drawing';

/** A point this close to a path moves onto it. A farther one is joined to it by a straight line. */
const SNAP_DISTANCE_M = 100;

/** Two legs that end this close to each other need no straight line between them. */
const JOIN_TOLERANCE_M = 10;

function createStraightPart(from: Coordinates, to: Coordinates): DrawnLeg['parts'][number] {
  return { line: [from, to].map(({ lon, lat }): TrackPoint => [lon, lat]), isStraight: true };
}

export function createStraightLeg(from: Coordinates, to: Coordinates): DrawnLeg {
  return { parts: [createStraightPart(from, to)], warnings: [] };
}

/** The leg is straight when `route` takes a ferry, or leaves as much to walk off its paths. */
export function createRoutedLeg(
  from: Coordinates,
  to: Coordinates,
  { geometry: { coordinates }, warnings, isDemo }: Pick<Route, 'geometry' | 'warnings' | 'isDemo'>,
): DrawnLeg {
  const [first, last] = [coordinates[0], coordinates.at(-1)];
  if (!first || !last || computePointDistanceM(first, last) === 0 || warnings.includes('ferry')) {
    return createStraightLeg(from, to);
  }
  const [start, end] = [getCoordinates(first), getCoordinates(last)];
  const [startGapM, endGapM] = [computeDistanceM(from, start), computeDistanceM(end, to)].map(
    (gapM) => (gapM > SNAP_DISTANCE_M ? gapM : 0),
  ) as [number, number];
  if (startGapM + endGapM >= computeDistanceM(from, to)) return createStraightLeg(from, to);
  const parts = [
    ...(startGapM > 0 ? [createStraightPart(from, start)] : []),
    { line: coordinates, isStraight: false },
    ...(endGapM > 0 ? [createStraightPart(end, to)] : []),
  ];
  return { parts, warnings, isDemo };
}

/** Returns the stored leg between two points. One stored for the other direction is reversed. */
function findLeg(legs: Drawing['legs'], from: Coordinates, to: Coordinates): DrawnLeg | undefined {
  const [leg, oppositeLeg] = [legs[getLegKey(from, to)], legs[getLegKey(to, from)]];
  if (leg || !oppositeLeg) return leg;
  const parts = oppositeLeg.parts.map((part) => ({ ...part, line: [...part.line].reverse() }));
  return { ...oppositeLeg, parts: parts.reverse() };
}

interface LegLine {
  from: Coordinates;
  to: Coordinates;
  /** Undefined while it is requested. `line` is then straight. */
  leg?: DrawnLeg;
  line: TrackSegment;
}

export interface DrawingLine {
  legLines: LegLine[];
  /** One segment, or none for a drawing without a leg. */
  track: Track;
  routedLines: Track;
  straightLines: Track;
  pendingLines: Track;
}

export function assembleDrawing({ points, legs }: Drawing): DrawingLine {
  const result: DrawingLine = {
    legLines: [],
    track: [],
    routedLines: [],
    straightLines: [],
    pendingLines: [],
  };
  const segment: TrackSegment = [];
  for (const { from, to } of listLegEnds(points)) {
    const leg = findLeg(legs, from, to);
    const { parts } = leg ?? createStraightLeg(from, to);
    result.legLines.push({ from, to, leg, line: parts.flatMap(({ line }) => line) });
    for (const { line, isStraight } of parts) {
      const previous = segment.at(-1);
      const gapM = previous ? computePointDistanceM(previous, line[0]!) : undefined;
      const isNextToPending = !leg || result.pendingLines.at(-1)?.at(-1) === previous;
      if (previous && gapM! > JOIN_TOLERANCE_M && !isNextToPending) {
        result.straightLines.push([previous, line[0]!]);
      }
      const resolvedLines = isStraight ? result.straightLines : result.routedLines;
      (leg ? resolvedLines : result.pendingLines).push(line);
      for (const point of gapM === 0 ? line.slice(1) : line) segment.push(point);
    }
  }
  return segment.length > 1 ? { ...result, track: [segment] } : result;
}
