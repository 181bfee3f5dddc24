import type { PlaceConditions } from '@vadrouille/domain/api/conditions';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getBulletinReport } from '../bulletins/bulletins.service';
import { getPublishedPlace } from '../places/places.service';
import { findPlaceTideModel } from '../tides/tides.service';

export async function getPlaceConditions(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'storageDirectory'>,
  placeId: string,
): Promise<PlaceConditions> {
  const place = await getPublishedPlace(dependencies.database, placeId);
  const [report, tideModel] = await Promise.all([
    getBulletinReport(dependencies, place.id),
    findPlaceTideModel(dependencies, place),
  ]);
  return { ...report, hasTides: tideModel !== null };
}
