import type { ArchiveRequest } from '@vadrouille/domain/offline/archive';
import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';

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

export function lockPendingArchive(
  transaction: Database,
  id: string,
): Promise<ArchiveRow | undefined> {
  return transaction
    .selectFrom('offlineArchives')
    .selectAll()
    .where('id', '=', id)
    .where('status', 'in', PENDING_STATUSES)
    .forUpdate()
    .executeTakeFirst();
}

export function listReadyArchives(database: Database): Promise<ArchiveRow[]> {
  return database.selectFrom('offlineArchives').selectAll().where('status', '=', 'ready').execute();
}

function buildRequestCondition({ bbox, scale }: ArchiveRequest): RawBuilder<boolean> {
  return sql`bbox = ${bbox}::float8[] AND scale = ${scale}`;
}

export function lockPausedArchive(
  transaction: Database,
  request: ArchiveRequest,
): Promise<ArchiveRow | undefined> {
  return transaction
    .selectFrom('offlineArchives')
    .selectAll()
    .where(buildRequestCondition(request))
    .where('status', '=', 'paused')
    .orderBy('progress', 'desc')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
}

/** Finds an archive of the same request that is pending, or ready at `dataVersion`. */
export function findReusableArchive(
  database: Database,
  request: ArchiveRequest,
  dataVersion: string,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('offlineArchives')
    .select('id')
    .where(buildRequestCondition(request))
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

/** Deletes the archives unused since `minUsedAt`, and the least recently used beyond `maxBytes`. */
export async function deleteEvictableArchiveRows(
  database: Database,
  { minUsedAt, maxBytes }: { minUsedAt: Date; maxBytes: number },
): Promise<void> {
  await sql`
    DELETE FROM offline_archives
    WHERE used_at < ${minUsedAt} OR status IN ('ready', 'paused') AND id IN (
      SELECT id FROM (
        SELECT id, sum(size_bytes) OVER (ORDER BY used_at DESC, id) AS cumulative_bytes
        FROM offline_archives
      ) AS archives
      WHERE cumulative_bytes > ${maxBytes}
    )
  `.execute(database);
}
