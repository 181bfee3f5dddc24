import {
  computePointDistanceM,
  getCoordinates,
  type Track,
  type TrackSegment,
} from '@vadrouille/domain/trails/track';

import { createPointIndex } from '../../../geography/point-index';

/** Two line ends within this distance are one point. */
const JOIN_TOLERANCE_M = 3;

function appendPoints(line: TrackSegment, points: TrackSegment): void {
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

/** Chains the parts of one trail, which a GIS exports in any order and direction, by their ends. */
export function mergeUnorderedLines(parts: Track): Track {
  const remainingParts = new Set(parts);
  const endIndex = createPointIndex(
    parts.flatMap((part) =>
      [part, part.toReversed()].flatMap((points) =>
        points[0] ? { ...getCoordinates(points[0]), part, points } : [],
      ),
    ),
  );

  function extendLine(line: TrackSegment): TrackSegment {
    for (let end = line.at(-1); end; end = line.at(-1)) {
      const [next] = endIndex.findWithin(getCoordinates(end), JOIN_TOLERANCE_M, ({ part }) =>
        remainingParts.has(part),
      );
      if (!next) break;
      remainingParts.delete(next.point.part);
      appendPoints(line, next.point.points);
    }
    return line;
  }

  return parts.flatMap((part) =>
    remainingParts.delete(part) ? [extendLine(extendLine([...part]).reverse()).reverse()] : [],
  );
}
