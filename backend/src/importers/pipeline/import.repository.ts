import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

const LOCK_KEY = sql`hashtext('data import')`;
const SEARCHED_TABLES = ['places', 'amenities', 'placeWeather', 'trails', 'towns', 'searchWords'];

/** Runs `operation` under a session-level lock, calling `onWait` if another import has it. */
export function runWithImportLock(
  database: Database,
  { onWait, operation }: { onWait: () => void; operation: () => Promise<void> },
): Promise<void> {
  return database.connection().execute(async (connection) => {
    const { rows } = await sql`SELECT WHERE pg_try_advisory_lock(${LOCK_KEY})`.execute(connection);
    if (rows.length === 0) {
      onWait();
      await sql`SELECT pg_advisory_lock(${LOCK_KEY})`.execute(connection);
    }
    try {
      await operation();
    } finally {
      await sql`SELECT pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
    }
  });
}

/** Serializes the transactions that replace forecast runs. */
export async function acquireForecastLock(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('forecast import'))`.execute(transaction);
}

export async function findFileHash(database: Database, path: string): Promise<string | undefined> {
  const file = await database
    .selectFrom('importedFiles')
    .select('sha256')
    .where('path', '=', path)
    .executeTakeFirst();
  return file?.sha256;
}

export async function saveImportedFile(
  database: Database,
  file: { path: string; sha256: string; attribution: string | null },
): Promise<void> {
  await database
    .insertInto('importedFiles')
    .values({ ...file, isPublished: false })
    .onConflict((conflict) =>
      conflict.column('path').doUpdateSet({ ...file, isPublished: false, importedAt: sql`now()` }),
    )
    .execute();
}

export async function hasUnpublishedFiles(database: Database): Promise<boolean> {
  const query = database.selectFrom('importedFiles').where('isPublished', '=', false);
  return (await query.select('path').limit(1).execute()).length > 0;
}

/** The new `importedAt` invalidates the tiles and archives that were cached during the publication. */
export async function markFilesPublished(database: Database): Promise<void> {
  await database
    .updateTable('importedFiles')
    .set({ isPublished: true, importedAt: sql`now()` })
    .where('isPublished', '=', false)
    .execute();
}

/** Updates planner statistics and visibility maps. It cannot run inside a transaction. */
export async function vacuumSearchedTables(database: Database): Promise<void> {
  await Promise.all(
    SEARCHED_TABLES.map((table) => sql`VACUUM ANALYZE ${sql.table(table)}`.execute(database)),
  );
}
