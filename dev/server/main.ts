import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { systemClock } from '@vadrouille/backend/infrastructure/clock';
import {
  directoryListSchema,
  listenerConfigSchema,
  parseConfig,
} from '@vadrouille/backend/infrastructure/config';
import { createDatabase } from '@vadrouille/backend/infrastructure/database/database';
import { migrateDatabase } from '@vadrouille/backend/infrastructure/database/migrate';
import { startJobWorker } from '@vadrouille/backend/infrastructure/jobs/job-worker';
import { createLogger } from '@vadrouille/backend/infrastructure/logger';
import { DiskObjectStorage } from '@vadrouille/backend/infrastructure/object-storage/disk-object-storage';
import { runEntryPoint } from '@vadrouille/backend/infrastructure/operator-error';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { JOBS } from '@vadrouille/backend/job-list';
import { challengeSchedule } from '@vadrouille/backend/modules/challenges/challenge-schedule.service';
import { automaticChecker } from '@vadrouille/backend/modules/content-check/automatic-checker';
import { InboxPushGateway } from '@vadrouille/backend/modules/notifications/inbox-push-gateway';
import { createServer, startListening } from '@vadrouille/backend/server';
import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';
import createPrettyStream from 'pino-pretty';
import { z } from 'zod';

import { seedChallenges } from './contributions/seed-challenges';
import { seedContributions } from './contributions/seed-contributions';
import { seedDanger } from './contributions/seed-danger';
import {
  createServerDatabaseIfMissing,
  getConfiguredDatabaseName,
  getDatabaseUrl,
} from './database-server';
import { markDevelopmentDatabase } from './development-database';
import { startExpo } from './expo-process';
import { FakeMailer } from './fakes/fake-mailer';
import { FAKE_OPERATOR } from './fakes/fake-operator';
import { LoggingPushGateway } from './fakes/logging-push-gateway';
import { seedDatabase } from './seed';
import { formatTestLogins } from './test-logins';

const devConfigSchema = listenerConfigSchema.extend({
  // Every interface, so that a phone on the same network can connect.
  HOST: z.string().default('0.0.0.0'),
  APP_PORT: listenerConfigSchema.shape.PORT.unwrap().default(8081),
  LOG_LEVEL: listenerConfigSchema.shape.LOG_LEVEL.unwrap().default('warn'),
  OPEN_DATA_DIR: directoryListSchema.optional(),
});
type DevConfig = z.infer<typeof devConfigSchema>;

async function createDependencies(config: DevConfig): Promise<ServerDependencies> {
  const dataSetName = config.OPEN_DATA_DIR ? 'open_data' : 'sample';
  const databaseName = getConfiguredDatabaseName() ?? `vadrouille_dev_${dataSetName}`;
  const storageDirectory = fileURLToPath(new URL(`../.storage/${databaseName}`, import.meta.url));
  const logger = createLogger(config.LOG_LEVEL, createPrettyStream({ sync: true }));

  await createServerDatabaseIfMissing(databaseName);
  const database = createDatabase(getDatabaseUrl(databaseName), logger);
  await markDevelopmentDatabase(database, dataSetName);
  await migrateDatabase(database);
  console.log(`Database: ${databaseName}`);

  return {
    database,
    storageDirectory,
    objectStorage: new DiskObjectStorage(storageDirectory),
    clock: systemClock,
    logger,
    mailer: new FakeMailer(console.log),
    pushGateway: new LoggingPushGateway(new InboxPushGateway(database, systemClock), console.log),
    submissionChecker: automaticChecker,
    challengeSchedule,
    authSecret: randomBytes(32).toString('hex'),
    operator: FAKE_OPERATOR,
    trustedProxies: config.TRUST_PROXY,
    isDemoCatalogue: dataSetName === 'sample',
  };
}

await runEntryPoint(async () => {
  const { apiOnly } = new Command('npm run dev --')
    .option('--api-only', 'start the API without Expo')
    .parse()
    .opts<{ apiOnly?: boolean }>();
  const config = parseConfig(devConfigSchema);
  const dependencies = await createDependencies(config);
  await seedDatabase(dependencies, {
    openDataDirectories: config.OPEN_DATA_DIR,
    onProgress: console.log,
  });
  await seedContributions(dependencies);
  await seedDanger(dependencies);
  await seedChallenges(dependencies);

  const server = await createServer({ ...dependencies, shouldWarmTiles: true });
  await startListening(server, config);
  const jobWorker = startJobWorker(dependencies, JOBS);
  console.log(`\n${formatTestLogins()}`);
  console.log(`\nAPI: http://localhost:${config.PORT}/openapi.json`);

  const expo = apiOnly ? undefined : startExpo({ appPort: config.APP_PORT, apiPort: config.PORT });
  const expoExit = expo && once(expo, 'exit');
  if (expo) console.log(`App: http://localhost:${config.APP_PORT}\n`);

  const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    expo?.kill();
    await Promise.all([expoExit, server.close(), jobWorker.stop()]);
    await dependencies.database.destroy();
  });
  // In a terminal, Expo reads Ctrl-C as a key and this process gets no signal.
  void expoExit?.then(() => shutdown.close());
});
