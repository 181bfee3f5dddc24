import { type Migration, Migrator, sql } from 'kysely';

import { migrateJobQueue } from '../jobs/job-queue';
import { OperatorError } from '../operator-error';
import type { Database } from './database';
import { hasSqlState, SQL_STATE } from './database-errors';
import { MIGRATIONS } from './migrations/migration-list';
import { runTransaction } from './transaction';

/** Throws an `OperatorError` that names the variables when `database` accepts no connection. */
export async function assertDatabaseReachable(database: Database): Promise<void> {
  try {
    await sql`SELECT 1`.execute(database);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || code}). Start the server, or set DATABASE_URL ` +
        'to a PostgreSQL database with PostGIS, such as postgres://user:password@localhost/vadrouille.',
      { cause: error },
    );
  }
}

async function createPostgisExtension(database: Database): Promise<void> {
  try {
    await runTransaction(database, async (transaction) => {
      // Concurrent CREATE EXTENSION statements conflict despite IF NOT EXISTS.
      await sql`SELECT pg_advisory_xact_lock(hashtext('create extension'))`.execute(transaction);
      await sql`CREATE EXTENSION IF NOT EXISTS postgis`.execute(transaction);
    });
  } catch (error) {
    const remedy = hasSqlState(error, SQL_STATE.insufficientPrivilege)
      ? 'Run "CREATE EXTENSION postgis" in this database as a superuser'
      : 'Install PostGIS on the database server';
    throw new OperatorError(
      `Cannot enable PostGIS (${(error as Error).message}). ${remedy}, or set DATABASE_URL to a ` +
        'database that has it.',
      { cause: error },
    );
  }
}

/** Applies pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(database: Database): Promise<void> {
  await assertDatabaseReachable(database);
  await createPostgisExtension(database);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async (): Promise<Record<string, Migration>> => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  await runTransaction(database, async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('migrate job queue'))`.execute(transaction);
    await migrateJobQueue(database);
  });
}
