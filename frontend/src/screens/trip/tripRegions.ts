import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import {
  type BoundingBox,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import { REGION_NAME_MAX_LENGTH } from '@vadrouille/domain/offline/limits';
import type { Route } from '@vadrouille/domain/routing/route';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { listTripAreas } from '@vadrouille/domain/trips/trip-areas';

import { roundBoundingBox } from '@/features/offline-maps/regionNavigation';
import { type RegionValidationError, saveRegion } from '@/services/regions/regionActions';
import { type OfflineRegion, regionsStore } from '@/services/regions/regionsStore';

interface MapCoverage {
  uncoveredPlaces: SavedPlace[];
  areRoutesCovered: boolean;
}

function listRoadPoints(routes: Route[]): Coordinates[] {
  return routes.flatMap(({ geometry }) => geometry.coordinates.map(getCoordinates));
}

function isAreaStored([minLon, minLat, maxLon, maxLat]: BoundingBox): boolean {
  const { regions, downloads } = regionsStore.getState();
  return [...regions, ...downloads].some(
    ({ bbox }) =>
      isInBoundingBox({ lon: minLon, lat: minLat }, bbox) &&
      isInBoundingBox({ lon: maxLon, lat: maxLat }, bbox),
  );
}

/** Queues each area of `trip` that no region contains. Returns the first error, if any. */
export function saveTripRegions(trip: Trip, routes: Route[]): RegionValidationError | undefined {
  const places = trip.stops.map(({ place }) => place);
  return listTripAreas(trip.name, places, listRoadPoints(routes))
    .map(({ name, bbox }) => ({
      name: name.slice(0, REGION_NAME_MAX_LENGTH),
      bbox: roundBoundingBox(bbox),
    }))
    .filter(({ bbox }) => !isAreaStored(bbox))
    .map(saveRegion)
    .find((result) => result !== 'queued');
}

export function computeMapCoverage(
  trip: Trip,
  routes: Route[],
  regions: OfflineRegion[],
): MapCoverage {
  const isCovered = (point: Coordinates): boolean =>
    regions.some(({ bbox }) => isInBoundingBox(point, bbox));
  return {
    uncoveredPlaces: trip.stops.map(({ place }) => place).filter((place) => !isCovered(place)),
    areRoutesCovered: routes.every((route) => listRoadPoints([route]).every(isCovered)),
  };
}
