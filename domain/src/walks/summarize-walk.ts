import { createPlaceSummary } from '../checklists/saved-place';
import type { PlaceSummary } from '../places/place';
import { createTrailReply } from '../trails/create-trail-reply';
import { createTrailSketch } from '../trails/create-trail-sketch';
import { getTrackSegments, type Trail } from '../trails/trail';
import { type TrailSummary, trailSummarySchema } from '../trails/trail-summary';
import type { WalkSummary } from './walk';
import type { WalkGeometry } from './walk-geometry';

/** Computes the trail from the walk's own data. Returns undefined when it has only waypoints. */
export function createWalkTrail(walkId: string, geometry: WalkGeometry): Trail | undefined {
  const { track, toleranceM, hasModelElevation } = geometry;
  if (track.length === 0) return undefined;
  return createTrailReply(walkId, { track, toleranceM, hasModelElevation });
}

export function summarizeTrail(trail: Trail): TrailSummary {
  const sketch = createTrailSketch(getTrackSegments(trail.track), trail.profile);
  return trailSummarySchema.parse({ ...trail, ...sketch });
}

export function summarizeGeometry(
  walkId: string,
  geometry: WalkGeometry,
): Pick<WalkSummary, 'lon' | 'lat' | 'trail' | 'waypointCount'> {
  const { track, waypoints } = geometry;
  const [lon, lat] = track[0]?.[0] ?? [waypoints[0]?.lon, waypoints[0]?.lat];
  if (lon === undefined || lat === undefined) {
    throw new Error('geometry has neither a track point nor a waypoint');
  }
  const trail = createWalkTrail(walkId, geometry);
  return { lon, lat, trail: trail && summarizeTrail(trail), waypointCount: waypoints.length };
}

/** Presents a walk as a hike, for the components and rules that take a place. */
export function createWalkPlace({ id, name, lon, lat, trail }: WalkSummary): PlaceSummary {
  const locality = { commune: null, department: null };
  return {
    ...createPlaceSummary({
      id,
      name,
      lon,
      lat,
      category: 'trail',
      thumbnailUrl: null,
      ...locality,
    }),
    trail,
  };
}
