import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { afterAll, inject, onTestFinished } from 'vitest';

import { createTestBackend } from './test-backend';

/** Starts a backend for one test file. Await it at the top level of the file. */
export async function startFileBackend(overrides?: Partial<ServerDependencies>) {
  const backend = await createTestBackend(
    { databaseName: inject('templateDatabaseName') },
    overrides,
  );
  afterAll(backend.close);
  return backend;
}

/** Starts a backend for the current test only. */
export async function startTestBackend(overrides?: Partial<ServerDependencies>) {
  const backend = await createTestBackend(
    { databaseName: inject('templateDatabaseName') },
    overrides,
  );
  onTestFinished(backend.close);
  return backend;
}
