import type { Destination } from '@vadrouille/domain/navigation/navigation-plan';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { getTrackSegments, type Trail } from '@vadrouille/domain/trails/trail';

/** The position is the first point of `trail`, which may differ from the position of `place`. */
export function createDestination(place: PlaceSummary, trail?: Trail): Destination {
  const trailhead = trail && getTrackSegments(trail.track)[0]?.[0];
  const [lon, lat] = trailhead ?? [place.lon, place.lat];
  return { placeId: place.id, name: place.name, lon, lat };
}
