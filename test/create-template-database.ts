import { migrateDatabase } from '@vadrouille/backend/infrastructure/database/migrate';
import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from './temporary-database';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Vitest global setup: migrates one database, which each test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const { databaseName, database, dropDatabase } = await createTemporaryDatabase();
  try {
    await migrateDatabase(database);
  } catch (error) {
    await dropDatabase();
    throw error;
  }
  // PostgreSQL clones a database only while nothing is connected to it.
  await database.destroy();
  project.provide('templateDatabaseName', databaseName);
  return dropDatabase;
}
