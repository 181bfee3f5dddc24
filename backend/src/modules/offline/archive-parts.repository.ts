import { type NotNull, sql, type Updateable } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { OfflineArchivePartsTable } from './offline.tables';

export interface ArchivePart {
  fileId: string;
  startOffset: number;
  sizeBytes: number;
  tileCount: number;
}

export async function insertPart(
  database: Database,
  values: { fileId: string; archiveId: string },
): Promise<void> {
  await database.insertInto('offlineArchiveParts').values(values).execute();
}

export async function updateParts(
  database: Database,
  filter: { fileId: string } | { archiveId: string },
  values: Updateable<OfflineArchivePartsTable>,
): Promise<void> {
  await database
    .updateTable('offlineArchiveParts')
    .set(values)
    .where((builder) => builder.and(filter))
    .execute();
}

export async function deletePartRow(database: Database, fileId: string): Promise<void> {
  await database.deleteFrom('offlineArchiveParts').where('fileId', '=', fileId).execute();
}

export async function listPartFileIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('offlineArchiveParts').select('fileId').execute();
  return rows.map(({ fileId }) => fileId);
}

/** Lists the complete parts of an archive, in the order of its file. */
export function listParts(database: Database, archiveId: string): Promise<ArchivePart[]> {
  return database
    .selectFrom('offlineArchiveParts')
    .select(['fileId', 'startOffset', 'sizeBytes', 'tileCount'])
    .where('archiveId', '=', archiveId)
    .where('startOffset', 'is not', null)
    .orderBy('startOffset')
    .$narrowType<{ startOffset: NotNull }>()
    .execute();
}

export async function readCentralHeaders(database: Database, archiveId: string): Promise<Buffer> {
  const rows = await database
    .selectFrom('offlineArchiveParts')
    .select('centralHeaders')
    .where('archiveId', '=', archiveId)
    .orderBy('startOffset')
    .execute();
  return Buffer.concat(rows.map(({ centralHeaders }) => centralHeaders));
}

/** Lists the parts that have no archive, and the incomplete ones of superseded attempts. */
export async function listDiscardedParts(database: Database): Promise<{ fileId: string }[]> {
  const { rows } = await sql<{ fileId: string }>`
    SELECT parts.file_id FROM offline_archive_parts AS parts
    LEFT JOIN offline_archives AS archives ON archives.id = archive_id
    WHERE archive_id IS NULL
      OR start_offset IS NULL AND archives.file_id IS DISTINCT FROM parts.file_id
  `.execute(database);
  return rows;
}
