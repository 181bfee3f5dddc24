import { appendPoints, JOIN_TOLERANCE_M } from '@vadrouille/domain/trails/join-segments';
import { getCoordinates, type Track, type TrackSegment } from '@vadrouille/domain/trails/track';

import { createPointIndex } from '../../../geography/point-index';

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
