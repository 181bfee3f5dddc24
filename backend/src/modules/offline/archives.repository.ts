import type { ArchiveRequest } from '@vadrouille/domain/offline/archive';
import { type Insertable, sql, type Updateable } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { ArchiveRow, OfflineArchivesTable } from './offline.tables';

const PENDING_STATUSES = ['queued', 'building'] as const;

/** Serializes the creation of archives until `transaction` ends. */
export async function lockArchiveCreation(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('offline_archives'))`.execute(transaction);
}

export function insertArchive(
  database: Database,
  values: Insertable<OfflineArchivesTable>,
): Promise<ArchiveRow> {
  return database
    .insertInto('offlineArchives')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateArchive(
  database: Database,
  filter: { id: string; fileId?: string },
  values: Updateable<OfflineArchivesTable>,
): Promise<ArchiveRow | undefined> {
  return database
    .updateTable('offlineArchives')
    .set(values)
    .where((builder) => builder.and(filter))
    .returningAll()
    .executeTakeFirst();
}

export async function deleteArchiveRow(database: Database, id: string): Promise<void> {
  await database.deleteFrom('offlineArchives').where('id', '=', id).execute();
}

export function findPendingArchive(
  database: Database,
  id: string,
): Promise<ArchiveRow | undefined> {
  return database
    .selectFrom('offlineArchives')
    .selectAll()
    .where('id', '=', id)
    .where('status', 'in', PENDING_STATUSES)
    .executeTakeFirst();
}

/** Finds an archive of the same request that is pending, or ready at `dataVersion`. */
export function findReusableArchive(
  database: Database,
  { bbox, scale }: ArchiveRequest,
  dataVersion: string,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('offlineArchives')
    .select('id')
    .where(sql<boolean>`bbox = ${bbox}::float8[]`)
    .where('scale', '=', scale)
    .where((builder) =>
      builder('status', 'in', PENDING_STATUSES).or('dataVersion', '=', dataVersion),
    )
    .executeTakeFirst();
}

export function listPendingArchives(
  database: Database,
  minUsedAt: Date,
): Promise<Pick<ArchiveRow, 'clientHash'>[]> {
  return database
    .selectFrom('offlineArchives')
    .select('clientHash')
    .where('status', 'in', PENDING_STATUSES)
    .where('usedAt', '>=', minUsedAt)
    .execute();
}

/** Lists the archives unused since `minUsedAt`, and the least recently used beyond `maxBytes`. */
export async function listEvictableArchives(
  database: Database,
  { minUsedAt, maxBytes }: { minUsedAt: Date; maxBytes: number },
): Promise<Pick<ArchiveRow, 'id' | 'fileId'>[]> {
  const { rows } = await sql<Pick<ArchiveRow, 'id' | 'fileId'>>`
    SELECT id, file_id FROM (
      SELECT id, file_id, status, used_at,
        sum(size_bytes) OVER (ORDER BY used_at DESC, id) AS cumulative_bytes
      FROM offline_archives
    ) AS archives
    WHERE used_at < ${minUsedAt} OR status = 'ready' AND cumulative_bytes > ${maxBytes}
  `.execute(database);
  return rows;
}
