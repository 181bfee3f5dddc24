import type { Logger } from 'pino';

import { createDatabase, type Database } from './database';
import { assertProductionDatabase } from './development-marker';
import { assertDatabaseReachable, migrateDatabase } from './migrate';

/** Connects to `databaseUrl`, rejects a development database, and applies pending migrations. */
export async function openProductionDatabase(
  databaseUrl: string,
  logger?: Logger,
): Promise<Database> {
  const database = createDatabase(databaseUrl, logger);
  try {
    await assertDatabaseReachable(database);
    await assertProductionDatabase(database);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
