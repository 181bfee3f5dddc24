import type { PlaceClimate } from '@vadrouille/domain/climate/climate';
import { summarizeClimate } from '@vadrouille/domain/climate/climate-score';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getClimateNormals } from '../climate/climate-model';
import { getPublishedPlace } from '../places/places.service';

export async function getPlaceClimate(
  { database }: Pick<ServerDependencies, 'database'>,
  placeId: string,
): Promise<PlaceClimate> {
  const place = await getPublishedPlace(database, placeId);
  return {
    ...summarizeClimate(getClimateNormals(place)),
    elevationM: place.elevationM ?? 0,
    isElevationEstimated: place.isElevationEstimated || place.elevationM === null,
  };
}
