import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { type Selectable, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { ElevationBlocksTable, ElevationModelsTable } from './elevation.tables';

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
