import type { DangerInput } from '@vadrouille/domain/dangers/danger';
import { isReportablePosition } from '@vadrouille/domain/dangers/danger-location';
import { DANGER_MAX_PLACE_DISTANCE_M } from '@vadrouille/domain/dangers/limits';

import { InvalidInputError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { locatePlace } from '../places/place-editing.service';
import { getPublishedPlace } from '../places/places.service';
import { getTrail } from '../trails/trails.service';
import type { DangerRow } from './dangers.repository';

/**
 * Returns the columns that follow from a danger's position. A position too far from the place is a
 * 422, unless `isOnRoute` is set and it is in France: the server keeps no route to compare it with.
 */
export async function locateDanger(
  database: Database,
  { placeId, lon, lat, isOnRoute }: Pick<DangerInput, 'placeId' | 'lon' | 'lat' | 'isOnRoute'>,
): Promise<Pick<DangerRow, 'placeId' | 'isOnRoute' | 'routeCommune'>> {
  const position = { lon, lat };
  const place = await getPublishedPlace(database, placeId);
  const hasTrack = place.category === 'trail' && place.trail;
  const isAtPlace =
    isReportablePosition(position, place) ||
    (hasTrack && isReportablePosition(position, place, await getTrail({ database }, place.id)));
  if (isAtPlace) return { placeId: place.id, isOnRoute: false, routeCommune: null };
  if (!isOnRoute) {
    throw new InvalidInputError(
      `lon,lat (${lon},${lat}) must be within ${DANGER_MAX_PLACE_DISTANCE_M} m of place (${placeId}) or of its track`,
      { lat: 'too_far_from_place', lon: 'too_far_from_place' },
    );
  }
  const { commune } = await locatePlace(database, { ...position, category: place.category });
  return { placeId: place.id, isOnRoute, routeCommune: commune ?? null };
}
