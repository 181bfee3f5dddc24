import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { parseConfig, storageConfigSchema } from '@vadrouille/backend/infrastructure/config';
import { createDatabase } from '@vadrouille/backend/infrastructure/database/database';
import {
  hasSqlState,
  SQL_STATE,
} from '@vadrouille/backend/infrastructure/database/database-errors';
import { assertDatabaseReachable } from '@vadrouille/backend/infrastructure/database/migrate';
import { OperatorError } from '@vadrouille/backend/infrastructure/operator-error';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

/** Where Debian's and upstream's builds of libpq look for the server's Unix socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Splits a connection URL around its database name. `URL` rejects `postgres://user@/name`. */
const DATABASE_URL_PATTERN = /^(?<server>\w+:\/\/[^/?]*)\/?(?<name>[^?]*)(?<query>.*)$/;

const connectionConfigSchema = z.object({
  DATABASE_URL: storageConfigSchema.shape.DATABASE_URL.optional(),
  PGHOST: z.string().optional(),
  PGPORT: z.string().default('5432'),
  PGUSER: z.string().default(() => userInfo().username),
});

/** Returns DATABASE_URL, or else the URL of the local server as `psql` would reach it. */
function getServerUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = parseConfig(connectionConfigSchema);
  if (DATABASE_URL) return DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  return `postgres:///?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`;
}

/** Returns the database name in DATABASE_URL, if it has one. */
export function getConfiguredDatabaseName(): string | undefined {
  return decodeURIComponent(getServerUrl().replace(DATABASE_URL_PATTERN, '$<name>')) || undefined;
}

/** Returns the URL of `databaseName` on the server that development and tests use. */
export function getDatabaseUrl(databaseName: string): string {
  const replacement = `$<server>/${encodeURIComponent(databaseName)}$<query>`;
  return getServerUrl().replace(DATABASE_URL_PATTERN, replacement);
}

async function executeStatement(
  databaseName: string,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const database = createDatabase(getDatabaseUrl(databaseName));
  try {
    await assertDatabaseReachable(database);
    await statement.execute(database.withoutPlugins());
  } finally {
    await database.destroy();
  }
}

/** Creates `databaseName`, empty or as a copy of `templateName`. */
export async function createServerDatabase(
  databaseName: string,
  templateName = 'template1',
): Promise<void> {
  try {
    await executeStatement(
      'postgres',
      sql`CREATE DATABASE ${sql.id(databaseName)} TEMPLATE ${sql.id(templateName)}`,
    );
  } catch (error) {
    if (!hasSqlState(error, SQL_STATE.insufficientPrivilege)) throw error;
    throw new OperatorError(
      `The PostgreSQL role cannot create database ${databaseName}. Grant it CREATEDB, or set ` +
        'DATABASE_URL to a role that has this privilege.',
    );
  }
}

export async function createServerDatabaseIfMissing(databaseName: string): Promise<void> {
  try {
    await executeStatement(databaseName, sql`SELECT 1`);
  } catch (error) {
    if (!hasSqlState((error as Error).cause, SQL_STATE.invalidCatalogName)) throw error;
    await createServerDatabase(databaseName);
  }
}

export async function dropServerDatabase(databaseName: string): Promise<void> {
  await executeStatement(
    'postgres',
    sql`DROP DATABASE IF EXISTS ${sql.id(databaseName)} WITH (FORCE)`,
  );
}
