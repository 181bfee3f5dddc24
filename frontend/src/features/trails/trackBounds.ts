import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { getTrackSegments, type TrackGeometry } from '@vadrouille/domain/trails/trail';

export function computeTrackBounds(track: TrackGeometry): BoundingBox {
  return getTrackSegments(track)
    .flat()
    .reduce<BoundingBox>(
      ([minLon, minLat, maxLon, maxLat], [lon, lat]) => [
        Math.min(minLon, lon),
        Math.min(minLat, lat),
        Math.max(maxLon, lon),
        Math.max(maxLat, lat),
      ],
      [Infinity, Infinity, -Infinity, -Infinity],
    );
}
