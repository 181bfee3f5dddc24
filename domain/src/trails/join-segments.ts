import { computePointDistanceM, type Track, type TrackSegment } from './track';

/** Two line ends within this distance are one point. */
export const JOIN_TOLERANCE_M = 3;

export function appendPoints(line: TrackSegment, points: TrackSegment): void {
  for (const point of points) line.push(point);
}

/** Joins each segment to the previous one when it starts where that one ends. */
export function joinAdjacentSegments(track: Track): Track {
  const lines: Track = [];
  for (const points of track) {
    const line = lines.at(-1);
    const [end, start] = [line?.at(-1), points[0]];
    if (line && end && start && computePointDistanceM(end, start) <= JOIN_TOLERANCE_M) {
      appendPoints(line, points);
    } else {
      lines.push([...points]);
    }
  }
  return lines;
}
