import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLogger } from '@vadrouille/backend/infrastructure/logger';
import { DiskObjectStorage } from '@vadrouille/backend/infrastructure/object-storage/disk-object-storage';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { challengeSchedule } from '@vadrouille/backend/modules/challenges/challenge-schedule.service';
import { InboxPushGateway } from '@vadrouille/backend/modules/notifications/inbox-push-gateway';
import { createServer } from '@vadrouille/backend/server';

import { FakeClock } from '../dev/server/fakes/fake-clock';
import { FakeMailer } from '../dev/server/fakes/fake-mailer';
import { FAKE_OPERATOR } from '../dev/server/fakes/fake-operator';
import { FakeSubmissionChecker } from '../dev/server/fakes/fake-submission-checker';
import { runPendingJobs } from './run-pending-jobs';
import { createTemporaryDatabase } from './temporary-database';

/** A database, and optionally a storage directory, that a test backend starts as a copy of. */
interface BackendTemplate {
  databaseName: string;
  storageDirectory?: string;
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/** Creates a temporary database and storage directory, and fakes for the other dependencies. */
export async function createTestDependencies(template?: BackendTemplate) {
  const { database, databaseName, databaseUrl, dropDatabase } = await createTemporaryDatabase(
    template?.databaseName,
  );
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'vadrouille-storage-'));
  if (template?.storageDirectory) {
    await cp(template.storageDirectory, storageDirectory, { recursive: true });
  }
  const logLines: string[] = [];
  const clock = new FakeClock();
  const dependencies = {
    database,
    storageDirectory,
    objectStorage: new DiskObjectStorage(storageDirectory),
    clock,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: new FakeMailer(),
    pushGateway: new InboxPushGateway(database, clock),
    submissionChecker: new FakeSubmissionChecker(),
    challengeSchedule,
    authSecret: randomUUID(),
    operator: FAKE_OPERATOR,
    trustedProxies: [],
    isDemoCatalogue: false,
  } satisfies ServerDependencies;
  const close = async () => {
    await dropDatabase();
    await rm(storageDirectory, { recursive: true, force: true });
  };
  return { dependencies, databaseName, databaseUrl, storageDirectory, logLines, close };
}

/** Builds the real server on its own copy of `template`. */
export async function createTestBackend(
  template: BackendTemplate,
  overrides: Partial<ServerDependencies> = {},
) {
  const { dependencies: defaults, ...resources } = await createTestDependencies(template);
  const dependencies = { ...defaults, ...overrides } as typeof defaults;
  const server = await createServer(dependencies);
  const close = async () => {
    await server.close();
    await resources.close();
  };
  return {
    ...dependencies,
    ...resources,
    server,
    close,
    runPendingJobs: () => runPendingJobs(dependencies),
  };
}
