import type { PlaceClimate } from '@vadrouille/domain/climate/climate';
import { summarizeClimate } from '@vadrouille/domain/climate/climate-score';

import { NotFoundError } from '../../http/http-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { findPublishedPlace } from '../places/places.repository';
import { getClimateNormals } from './climate-model';

export async function getPlaceClimate(
  { database }: Pick<ServerDependencies, 'database'>,
  placeId: string,
): Promise<PlaceClimate> {
  const place = await findPublishedPlace(database, placeId);
  if (!place) throw new NotFoundError('place', placeId);
  return {
    ...summarizeClimate(getClimateNormals(place)),
    elevationM: place.elevationM ?? 0,
    isElevationEstimated: place.isElevationEstimated || place.elevationM === null,
  };
}
