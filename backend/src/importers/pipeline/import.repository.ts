import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

const LOCK_KEY = sql`hashtext('data import')`;
const SEARCHED_TABLES = ['places', 'placeWeather', 'trails', 'towns', 'searchWords'];

/** Takes the import lock until the transaction ends, calling `onWait` if another import has it. */
export async function acquireImportLock(transaction: Database, onWait: () => void): Promise<void> {
  const { rows } = await sql`SELECT 1 WHERE pg_try_advisory_xact_lock(${LOCK_KEY})`.execute(
    transaction,
  );
  if (rows.length > 0) return;
  onWait();
  await sql`SELECT pg_advisory_xact_lock(${LOCK_KEY})`.execute(transaction);
}

/** Delays new imports until the transaction ends. Returns false when one is already running. */
export async function tryShareImportLock(transaction: Database): Promise<boolean> {
  const query = sql`SELECT 1 WHERE pg_try_advisory_xact_lock_shared(${LOCK_KEY})`;
  return (await query.execute(transaction)).rows.length > 0;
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
    .values(file)
    .onConflict((conflict) =>
      conflict.column('path').doUpdateSet({ ...file, importedAt: sql`now()` }),
    )
    .execute();
}

/** Updates planner statistics and visibility maps. It cannot run inside a transaction. */
export async function vacuumSearchedTables(database: Database): Promise<void> {
  await Promise.all(
    SEARCHED_TABLES.map((table) => sql`VACUUM ANALYZE ${sql.table(table)}`.execute(database)),
  );
}
