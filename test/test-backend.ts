import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLogger } from '@vadrouille/backend/infrastructure/logger';
import { DiskObjectStorage } from '@vadrouille/backend/infrastructure/object-storage/disk-object-storage';
import { createServer } from '@vadrouille/backend/server';
import type { ServerDependencies } from '@vadrouille/backend/server-dependencies';

import { FakeClock } from '../dev/server/fakes/fake-clock';
import { createTemporaryDatabase } from './temporary-database';

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/** Builds the real server on its own copy of `templateName` and its own storage directory. */
export async function createTestBackend(
  templateName: string,
  overrides: Partial<ServerDependencies> = {},
) {
  const { database, databaseUrl, dropDatabase } = await createTemporaryDatabase(templateName);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'vadrouille-storage-'));
  const logLines: string[] = [];
  const defaults = {
    database,
    objectStorage: new DiskObjectStorage(storageDirectory),
    clock: new FakeClock(),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    trustedProxies: [],
    isDemoCatalogue: false,
  } satisfies ServerDependencies;
  const dependencies = { ...defaults, ...overrides } as typeof defaults;
  const server = await createServer(dependencies);
  const close = async () => {
    await server.close();
    await dropDatabase();
    await rm(storageDirectory, { recursive: true, force: true });
  };
  return { ...dependencies, server, databaseUrl, storageDirectory, logLines, close };
}
