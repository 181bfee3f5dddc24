import type { Amenity } from '@vadrouille/domain/amenities/amenity';
import { sql } from 'kysely';

import { insertRows, mapLazily } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import { splitBatches } from '../../infrastructure/split-batches';
import type { AmenitiesTable } from './amenities.tables';

const BATCH_AMENITY_COUNT = 5000;

export async function countFileAmenities(database: Database, filePath: string): Promise<number> {
  const { rowCount } = await database
    .selectFrom('amenityBatches')
    .select(sql<number>`coalesce(sum(json_array_length(amenities)), 0)::integer`.as('rowCount'))
    .where('filePath', '=', filePath)
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function replaceFileAmenities(
  database: Database,
  filePath: string,
  amenities: readonly Amenity[],
): Promise<void> {
  await database.deleteFrom('amenityBatches').where('filePath', '=', filePath).execute();
  for (const batch of splitBatches(amenities, BATCH_AMENITY_COUNT)) {
    await database
      .insertInto('amenityBatches')
      .values({ filePath, amenities: sql`${JSON.stringify(batch)}` })
      .execute();
  }
}

/** Lists the rows of every imported file, the latest import last. */
export async function listAmenityRecords(database: Database): Promise<Amenity[]> {
  const batches = await database
    .selectFrom('amenityBatches')
    .innerJoin('importedFiles', 'path', 'filePath')
    .select('amenities')
    .orderBy('importedAt')
    .orderBy('path')
    .execute();
  return batches.flatMap(({ amenities }) => amenities);
}

function createAmenityRow(amenity: Amenity): AmenitiesTable {
  return {
    id: amenity.id,
    kind: amenity.kind,
    lat: amenity.lat,
    lon: amenity.lon,
    name: amenity.name ?? null,
    isDrinkable: amenity.isDrinkable ?? null,
    hasFee: amenity.hasFee ?? null,
    isWheelchairAccessible: amenity.isWheelchairAccessible ?? null,
    capacity: amenity.capacity ?? null,
    elevationM: amenity.elevationM ?? null,
    websiteUrl: amenity.websiteUrl ?? null,
  };
}

/** Readers see the previous rows until `transaction` commits. */
export async function replaceAmenities(
  transaction: Database,
  amenities: readonly Amenity[],
): Promise<void> {
  await transaction.deleteFrom('amenities').execute();
  await insertRows(transaction, 'amenities', mapLazily(amenities, createAmenityRow));
}
