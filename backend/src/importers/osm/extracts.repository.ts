import type { Selectable } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { OsmExtractsTable } from './osm.tables';

export type OsmExtract = Selectable<OsmExtractsTable>;
export type NewOsmExtract = Omit<OsmExtract, 'id' | 'importedAt'>;

export function listOsmExtracts(database: Database): Promise<OsmExtract[]> {
  return database.selectFrom('osmExtracts').selectAll().orderBy('id').execute();
}

export async function insertExtract(database: Database, extract: NewOsmExtract): Promise<number> {
  const { id } = await database
    .insertInto('osmExtracts')
    .values(extract)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Deletes an extract with its file hash, but not its partition or its source records. */
export async function deleteExtract(database: Database, { id, path }: OsmExtract): Promise<void> {
  await database.deleteFrom('osmExtracts').where('id', '=', id).execute();
  await database.deleteFrom('importedFiles').where('path', '=', path).execute();
}
