import { randomBytes } from 'node:crypto';

import { createDatabase } from '@vadrouille/backend/infrastructure/database/database';

import {
  createServerDatabase,
  dropServerDatabase,
  getDatabaseUrl,
} from '../dev/server/database-server';

/** Creates a database with a unique name, empty or as a copy of `templateName`. */
export async function createTemporaryDatabase(templateName?: string) {
  const databaseName = `vadrouille_test_${randomBytes(6).toString('hex')}`;
  await createServerDatabase(databaseName, templateName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = createDatabase(databaseUrl);
  const dropDatabase = async () => {
    await database.destroy();
    await dropServerDatabase(databaseName);
  };
  return { databaseName, databaseUrl, database, dropDatabase };
}
