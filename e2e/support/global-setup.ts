import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { migrateDatabase } from '@vadrouille/backend/infrastructure/database/migrate';
import { loadBaseMap } from '@vadrouille/backend/modules/tiles/renderer/base-map';
import { getTileCacheDirectory } from '@vadrouille/backend/modules/tiles/tile-source';

import { seedDatabase } from '../../dev/server/seed';
import { createTestDependencies } from '../../test/test-backend';

const FRONTEND_DIRECTORY = fileURLToPath(new URL('../../frontend', import.meta.url));

/** Exports the production web build, and returns its directory. */
async function exportWebBuild() {
  // Expo exports only into its own project.
  const parentDirectory = path.join(FRONTEND_DIRECTORY, '.expo');
  await mkdir(parentDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(parentDirectory, 'e2e-'));
  await promisify(execFile)('npm', ['run', 'build', '--', '--output-dir', outputDirectory], {
    cwd: FRONTEND_DIRECTORY,
  });
  return outputDirectory;
}

/** Seeds a database and a storage directory with the sample data. Each test copies both. */
async function createTemplate(tileCacheDirectory: string) {
  const { dependencies, databaseName, storageDirectory, close } = await createTestDependencies();
  try {
    // All copies share one tile cache, whose keys include a hash of the imported data.
    await symlink(tileCacheDirectory, getTileCacheDirectory(storageDirectory));
    await migrateDatabase(dependencies.database);
    await seedDatabase(dependencies);
  } catch (error) {
    await close();
    throw error;
  }
  await dependencies.database.destroy();
  process.env.E2E_TEMPLATE = JSON.stringify({ databaseName, storageDirectory });
  return close;
}

export default async function setUpBrowserTests() {
  const temporaryWebDirectory = process.env.E2E_WEB_DIR ? undefined : await exportWebBuild();
  process.env.E2E_WEB_DIR ||= temporaryWebDirectory;
  const tileCacheDirectory = await mkdtemp(path.join(tmpdir(), 'vadrouille-tiles-'));
  // Otherwise each of the first render processes would extract it.
  await loadBaseMap(tileCacheDirectory);
  const deleteTemplate = await createTemplate(tileCacheDirectory);
  return async () => {
    await deleteTemplate();
    await rm(tileCacheDirectory, { recursive: true });
    if (temporaryWebDirectory) await rm(temporaryWebDirectory, { recursive: true });
  };
}
