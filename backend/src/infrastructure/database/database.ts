import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { createPool } from './pool';
import { PreparingClient } from './prepared-statements';
import type { Tables } from './tables';

/** A connection pool or a transaction. Repositories accept either. */
export type Database = Kysely<Tables>;

const typeParsers = new pg.TypeOverrides();
// Counts are the only bigint values, and they stay far below Number.MAX_SAFE_INTEGER.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date has no time zone, so it stays a YYYY-MM-DD string.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

const connectionStrings = new WeakMap<Database, string>();

/** For a library that opens its own connections. `database` must not be a transaction. */
export function getConnectionString(database: Database): string {
  const connectionString = connectionStrings.get(database);
  if (!connectionString) throw new Error('database must be a result of createDatabase');
  return connectionString;
}

export function createDatabase(databaseUrl: string, logger?: Logger): Database {
  const poolConfig: pg.PoolConfig = {
    Client: PreparingClient,
    connectionString: databaseUrl,
    types: typeParsers,
    // PostGIS functions have high cost estimates, which trigger JIT compilation of short queries.
    // The default random_page_cost models a spinning disk, and steers plans away from indexes.
    options: '-c jit=off -c random_page_cost=1.1',
  };
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(poolConfig, logger) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  connectionStrings.set(database, databaseUrl);
  return database;
}
