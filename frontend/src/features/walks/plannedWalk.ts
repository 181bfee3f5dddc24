import { computeBoundingBox, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Track } from '@vadrouille/domain/trails/track';

import type { CameraTarget } from '@/components/map/mapTypes';

/** The attributes of a walk whose line comes from the router and the elevation model. */
export const ROUTED_WALK_ATTRIBUTES = { toleranceM: 1, hasModelElevation: true };

/** Paths are legible from this zoom. */
const PLANNING_ZOOM = 15;

const TRACK_FIT = { insets: { top: 32, right: 64, bottom: 48, left: 32 }, maxZoom: 16 };

export function createPointTarget(center: Coordinates): CameraTarget {
  return { center, zoom: PLANNING_ZOOM };
}

/** `track` must have a point. */
export function createTrackTarget(track: Track): CameraTarget {
  return { bbox: computeBoundingBox(track.flat()), ...TRACK_FIT };
}
