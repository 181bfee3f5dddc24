import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { Route } from '../routing/route';
import { locateOnTrack, type TrackLocation } from '../trails/locate-on-track';
import { getLengthM, measureTrack } from '../trails/track';
import { getTrackSegments, type Trail } from '../trails/trail';
import { DANGER_MAX_PLACE_DISTANCE_M } from './limits';

/** The track is simplified, so `distanceM` is scaled to the length of the profile. */
export function locateOnTrail(trail: Trail, position: Coordinates): TrackLocation {
  const segments = measureTrack(getTrackSegments(trail.track));
  const { distanceM, offsetM } = locateOnTrack(segments, position);
  const trackLengthM = getLengthM(segments);
  const lengthM = trail.profile.at(-1)?.at(-1)?.distanceM ?? trackLengthM;
  return { distanceM: (distanceM * lengthM) / (trackLengthM || 1), offsetM };
}

export function isReportablePosition(
  position: Coordinates,
  place: Coordinates,
  trail?: Trail,
): boolean {
  const trackOffsetM = trail ? locateOnTrail(trail, position).offsetM : Infinity;
  return Math.min(computeDistanceM(position, place), trackOffsetM) <= DANGER_MAX_PLACE_DISTANCE_M;
}

export function isAlongRoute(position: Coordinates, { geometry }: Route): boolean {
  const { offsetM } = locateOnTrack(measureTrack([geometry.coordinates]), position);
  return offsetM <= DANGER_MAX_PLACE_DISTANCE_M;
}
