import { importDataDirectory } from '@vadrouille/backend/importers/import-data-directory';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';

import { seedBulletins } from './bulletins/seed-bulletins';
import { seedForecast } from './forecast/seed-forecast';
import { writeSampleDirectory } from './sample-directory';
import { seedTestLogins } from './test-logins';

interface SeedOptions {
  /** Open data to load instead of the sample data. */
  openDataDirectories?: string[];
  onProgress?(message: string): void;
}

/** Loads the development data. Unchanged files are skipped, so it runs at every start. */
export async function seedDatabase(
  dependencies: ServerDependencies,
  { openDataDirectories, onProgress }: SeedOptions = {},
): Promise<void> {
  const directories = openDataDirectories ?? [
    await writeSampleDirectory(dependencies.storageDirectory),
  ];
  await importDataDirectory({ ...dependencies, directories, allowRemovals: true, onProgress });
  await seedForecast(dependencies);
  await seedBulletins(dependencies);
  await seedTestLogins(dependencies.database);
}
