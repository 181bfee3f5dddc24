import { sql } from 'kysely';

import type { AttributedTrack } from '../../geography/track-codec';
import type { Database } from '../../infrastructure/database/database';
import type { ElevationModel } from '../../modules/elevation/elevation.repository';
import type { PlaceSite } from '../../modules/elevation/elevation.service';
import type { ElevationBlocksTable } from '../../modules/elevation/elevation.tables';

/** Replaces the model of `filePath`, if any, by one that has no blocks yet. */
export async function replaceElevationModel(
  database: Database,
  filePath: string,
  model: Omit<ElevationModel, 'id'>,
): Promise<ElevationModel> {
  await database.deleteFrom('elevationModels').where('filePath', '=', filePath).execute();
  const { id } = await database
    .insertInto('elevationModels')
    .values({ ...model, filePath, levels: JSON.stringify(model.levels) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...model, id };
}

export async function insertBlocks(
  database: Database,
  blocks: readonly ElevationBlocksTable[],
): Promise<void> {
  await database.insertInto('elevationBlocks').values(blocks).execute();
}

/** Returns, by hash, the encoded tracks of `trackHashes` that have a published elevation range. */
export async function readTracksWithRange(
  database: Database,
  trackHashes: readonly string[],
): Promise<Map<string, Buffer>> {
  const attributeName: keyof AttributedTrack = 'publishedElevationRangeM';
  const { rows } = await sql<{ trackHash: string; trackData: Buffer }>`
    SELECT track_hash, track_data FROM source_records
    WHERE track_hash = ANY(${trackHashes}) AND position(${attributeName}::bytea IN track_data) > 0
  `.execute(database);
  return new Map(rows.map(({ trackHash, trackData }) => [trackHash, trackData]));
}

/** Neighbouring places are consecutive, so that a batch reads few elevation blocks. */
export async function listCommunityPlaceIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM places WHERE source = 'community' ORDER BY ST_GeoHash(location)
  `.execute(database);
  return rows.map(({ id }) => id);
}

export function listPlaceSites(
  database: Database,
  placeIds: readonly string[],
): Promise<(PlaceSite & { id: string })[]> {
  return database
    .selectFrom('places')
    .leftJoin('trails', 'placeId', 'id')
    .select(['id', 'lat', 'lon', 'category', 'trackData'])
    .where('id', 'in', placeIds)
    .execute();
}
