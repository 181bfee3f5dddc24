import { fileURLToPath } from 'node:url';

import { importDataDirectory } from '@vadrouille/backend/importers/import-data-directory';
import type { ServerDependencies } from '@vadrouille/backend/server-dependencies';

import { seedForecast } from './forecast/seed-forecast';
import { seedTestLogins } from './test-logins';

const SAMPLE_DATA_DIRECTORY = fileURLToPath(new URL('../sample-data', import.meta.url));

interface SeedOptions {
  /** Open data to load in place of the sample data. */
  openDataDirectory?: string;
  onProgress?(message: string): void;
}

/** Loads the development data. Unchanged files are skipped, so it runs at every start. */
export async function seedDatabase(
  dependencies: ServerDependencies,
  { openDataDirectory, onProgress }: SeedOptions = {},
): Promise<void> {
  const directory = openDataDirectory ?? SAMPLE_DATA_DIRECTORY;
  await importDataDirectory({ ...dependencies, directory, onProgress });
  await seedForecast(dependencies);
  await seedTestLogins(dependencies.database);
}
