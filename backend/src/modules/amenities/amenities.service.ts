import type { NearbyAmenity } from '@vadrouille/domain/amenities/amenity';
import { selectNearbyAmenities } from '@vadrouille/domain/amenities/nearby-amenities';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import { z } from 'zod';

import { createPage, decodeCursor } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { listAmenitiesAround } from './amenities.repository';

export { listAmenitiesInBox } from './amenities.repository';
export {
  countFileAmenities,
  listAmenityRecords,
  replaceAmenities,
  replaceFileAmenities,
} from './amenity-storage.repository';

const offsetSchema = z.int().min(0);

export async function listNearbyAmenities(
  database: Database,
  { lon, lat }: Coordinates,
  { limit, cursor }: PageQuery,
): Promise<Page<NearbyAmenity>> {
  const offset = decodeCursor(cursor, offsetSchema) ?? 0;
  const candidates = await listAmenitiesAround(database, [lon, lat, lon, lat]);
  return createPage(selectNearbyAmenities(candidates, { lon, lat }).slice(offset), {
    limit,
    getKey: () => offset + limit,
    convertRow: (amenity) => amenity,
  });
}
