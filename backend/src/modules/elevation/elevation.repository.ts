import {
  type BoundingBox,
  type Coordinates,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { type Selectable, sql, type SqlBool } from 'kysely';

import type { GazetteerEntry } from '../../geography/geography-input';
import type { Database } from '../../infrastructure/database/database';
import type { ElevationBlocksTable, ElevationModelsTable } from './elevation.tables';

/** Half the side, in degrees, of the box in which localities are searched. */
const LOCALITY_SEARCH_DEGREES = 0.4;

export type ElevationModel = Omit<Selectable<ElevationModelsTable>, 'filePath'>;
export type BlockKey = Omit<ElevationBlocksTable, 'data'>;

/** Lists the models that intersect `bbox`: the finest first, then the newest. */
export function listElevationModels(
  database: Database,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  maxResolutionM = Infinity,
): Promise<ElevationModel[]> {
  return database
    .selectFrom('elevationModels')
    .select(['id', 'resolutionM', 'bbox', 'levels'])
    .where('resolutionM', '<=', maxResolutionM)
    .where(sql<SqlBool>`bbox[1] <= ${maxLon} AND bbox[3] >= ${minLon}`)
    .where(sql<SqlBool>`bbox[2] <= ${maxLat} AND bbox[4] >= ${minLat}`)
    .orderBy('resolutionM')
    .orderBy('id', 'desc')
    .execute();
}

export async function readBlockData(database: Database, key: BlockKey): Promise<Buffer> {
  const { data } = await database
    .selectFrom('elevationBlocks')
    .select('data')
    .where((builder) => builder.and(key))
    .executeTakeFirstOrThrow(
      () => new Error(`An import replaced elevation model ${key.modelId} while it was being read`),
    );
  return data;
}

export function listNearestLocalities(
  database: Database,
  { lat, lon }: Coordinates,
  rowCount: number,
): Promise<GazetteerEntry[]> {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  return database
    .selectFrom('gazetteerEntries')
    .selectAll()
    .where(sql`abs(lat - ${lat})`, '<', LOCALITY_SEARCH_DEGREES)
    .where(sql`abs(lon - ${lon})`, '<', LOCALITY_SEARCH_DEGREES)
    .orderBy(sql`(lat - ${lat}) ^ 2 + ((lon - ${lon}) * ${lonScale}) ^ 2`)
    .limit(rowCount)
    .execute();
}
