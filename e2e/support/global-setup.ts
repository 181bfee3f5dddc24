import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { migrateDatabase } from '@vadrouille/backend/infrastructure/database/migrate';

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
async function createTemplate() {
  const { dependencies, databaseName, storageDirectory, close } = await createTestDependencies();
  try {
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
  const deleteTemplate = await createTemplate();
  return async () => {
    await deleteTemplate();
    if (temporaryWebDirectory) await rm(temporaryWebDirectory, { recursive: true });
  };
}
