import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createSignedInUser } from '../../../../test/factories/user-factory';
import { createTestBackend } from '../../../../test/test-backend';
import { deleteExpiredCredentialsJob } from '../../modules/auth/auth.jobs';
import { countJobs } from '../../modules/health/health.repository';
import { enqueueJob } from '../jobs/jobs.repository';
import { openProductionDatabase } from './open-production-database';

// The options of docs/backup.md.
const DUMP_OPTIONS = ['--format=custom', '--exclude-table-data=spatial_ref_sys'];
const RESTORE_OPTIONS = ['--single-transaction', '--no-owner', '--no-acl', '--no-comments'];

const runCommand = promisify(execFile);

it('restores places, search, photos, sessions and jobs from a backup', async () => {
  const source = await startTestBackend();
  const { id: placeId } = await insertPlace(source.database);
  const photo = await insertPhoto(source, { placeId });
  const { headers } = await createSignedInUser(source);
  await enqueueJob(source.database, deleteExpiredCredentialsJob, {});
  const { storageDirectory } = source;
  const dumpPath = path.join(storageDirectory, 'database.dump');

  await runCommand('pg_dump', [...DUMP_OPTIONS, '--file', dumpPath, source.databaseUrl]);
  const target = await createTestBackend({ databaseName: 'template0', storageDirectory });
  onTestFinished(target.close);
  await runCommand('pg_restore', [...RESTORE_OPTIONS, '--dbname', target.databaseUrl, dumpPath]);
  await (await openProductionDatabase(target.databaseUrl)).destroy();

  for (const url of [
    '/places?q=vert',
    `/places/${placeId}`,
    `/photos/${photo.id}/full.jpg`,
    '/me',
  ]) {
    const response = await target.server.inject({ url, headers });
    expect(response.statusCode, url).toBe(200);
    expect(response.body).toBe((await source.server.inject({ url, headers })).body);
  }
  expect(await countJobs(target.database)).toMatchObject({ waiting: 1 });
  await target.runPendingJobs();
  expect(await countJobs(target.database)).toEqual({ waiting: 0, running: 0, failed: 0 });
});
