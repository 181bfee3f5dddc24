import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { listPhotoFiles } from '../../../../test/contribution-client';
import { insertActivity } from '../../../../test/factories/activity-factory';
import { createDataDirectory } from '../../../../test/factories/data-directory-factory';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createSignedInUser } from '../../../../test/factories/user-factory';
import { createTestBackend } from '../../../../test/test-backend';
import { deleteExpiredCredentialsJob } from '../../modules/auth/auth.jobs';
import { countJobs } from '../../modules/health/health.repository';
import { createProductionDependencies } from '../../production-dependencies';
import { parseConfig, serverConfigSchema } from '../config';
import { enqueueJob } from '../jobs/jobs.repository';

const manual = await readFile(
  new URL('../../../../docs/operator/backup.md', import.meta.url),
  'utf8',
);
const [backupScript, restoreScript] = [...manual.matchAll(/```sh\n(.*?)```/gs)].map(
  (match) => match[1],
);

function runScript(script, { databaseUrl, storageDirectory }, backupDirectory) {
  return promisify(execFile)('sh', ['-ec', script], {
    cwd: backupDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl, STORAGE_DIR: storageDirectory },
  });
}

/** Restores into an empty database and a copy of `storageDirectory`, then runs a server's start-up. */
async function restoreBackup(backupDirectory, storageDirectory?) {
  const target = await createTestBackend({ databaseName: 'template0', storageDirectory });
  onTestFinished(target.close);
  await runScript(restoreScript, target, backupDirectory);
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: target.databaseUrl,
    STORAGE_DIR: target.storageDirectory,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@example.org',
  });
  await (await createProductionDependencies(config, target.logger)).database.destroy();
  return target;
}

// The documented options are those of GNU tar.
const itOnLinux = it.runIf(process.platform === 'linux');

itOnLinux(
  'restores places, photos, sessions and jobs from a backup made during uploads',
  async () => {
    const source = await startTestBackend();
    const { id: placeId } = await insertPlace(source.database);
    const photo = await insertPhoto(source, { placeId });
    const { headers } = await createSignedInUser(source);
    await enqueueJob(source.database, deleteExpiredCredentialsJob, {});
    const backupDirectory = await createDataDirectory({});
    // A large file keeps tar in the directory while its other entries change.
    await source.objectStorage.putObject('photos/large.jpg', Buffer.alloc(50_000_000));

    const backup = runScript(backupScript, source, backupDirectory);
    const writeObjects = async () => {
      while (backup.child.exitCode === null) {
        const key = `photos/${randomUUID()}.jpg`;
        await source.objectStorage.putObject(key, randomBytes(1000));
        await source.objectStorage.deleteObject(key);
      }
    };
    await Promise.all([backup, writeObjects()]);
    const target = await restoreBackup(backupDirectory);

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
  },
);

itOnLinux('does not restore an account that was deleted after the backup', async () => {
  const source = await startTestBackend();
  const { id: userId, headers } = await createSignedInUser(source);
  const { place, photo } = await insertActivity(source, userId);
  const backupDirectory = await createDataDirectory({});
  await runScript(backupScript, source, backupDirectory);
  await source.server.inject({ method: 'DELETE', url: '/me', headers });

  const target = await restoreBackup(backupDirectory, source.storageDirectory);

  const sendRequest = (url) => target.server.inject({ url });
  expect((await target.server.inject({ url: '/me', headers })).statusCode).toBe(401);
  expect((await sendRequest(`/places/${place.id}/reviews`)).json().items).toEqual([]);
  expect((await sendRequest(`/photos/${photo.id}/full.jpg`)).statusCode).toBe(404);
  await target.runPendingJobs();
  expect(await listPhotoFiles(target, photo.id)).toEqual([]);
});
