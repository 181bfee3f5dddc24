import { type BoundingBox, computeBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { getTrackSegments, type TrackGeometry } from '@vadrouille/domain/trails/trail';

export function computeTrackBounds(track: TrackGeometry): BoundingBox {
  return computeBoundingBox(getTrackSegments(track).flat());
}
