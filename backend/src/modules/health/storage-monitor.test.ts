import { statfs } from 'node:fs/promises';

import { sql } from 'kysely';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { createContributor, listPhotoFiles } from '../../../../test/contribution-client';
import { BucketFullError } from '../../infrastructure/object-storage/storage-full';
import { startMetricsServer } from './metrics';
import { WRITE_FAILURE_TTL_MS } from './storage-monitor';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, statfs: vi.fn(original.statfs) };
});
afterEach(() => vi.mocked(statfs).mockReset());

const HEALTHY_SIGNALS = { health: [200, 'ok'], storageStatusCode: 200, metric: '0' };
const FULL_SIGNALS = { health: [200, 'storage_full'], storageStatusCode: 503, metric: '1' };

async function startMonitoredBackend() {
  const backend = await startTestBackend();
  const { server } = backend;
  const metricsServer = await startMetricsServer(
    backend,
    { METRICS_HOST: '127.0.0.1', METRICS_PORT: 0 },
    server,
  );
  onTestFinished(() => metricsServer.close());
  const readMetric = async (name) =>
    new RegExp(`^${name} (.+)`, 'm').exec((await metricsServer.inject('/metrics')).body)[1];

  async function readSignals() {
    const health = await server.inject('/health');
    return {
      health: [health.statusCode, health.json().status],
      storageStatusCode: (await server.inject('/health/storage')).statusCode,
      metric: await readMetric('vadrouille_storage_full'),
    };
  }
  return { ...backend, readMetric, readSignals };
}

const rejectWithCode = (code) => Promise.reject(Object.assign(new Error(code), { code }));

it.each([
  ['disk', () => rejectWithCode('ENOSPC')],
  ['disk quota', () => rejectWithCode('EDQUOT')],
  ['bucket', () => Promise.reject(new BucketFullError())],
  ['database', (database) => sql`DO 'BEGIN RAISE disk_full; END'`.execute(database)],
])('returns 503 and signals a full %s, then accepts the same upload', async (_name, failWrite) => {
  const backend = await startMonitoredBackend();
  const { objectStorage, database, clock, readSignals } = backend;
  const author = await createContributor(backend);
  const id = crypto.randomUUID();
  expect(await readSignals()).toEqual(HEALTHY_SIGNALS);
  const putObject = objectStorage.putObject.bind(objectStorage);
  vi.spyOn(objectStorage, 'putObject')
    .mockImplementationOnce(putObject)
    .mockImplementationOnce(() => failWrite(database));

  const response = await author.uploadPhoto({ id });

  expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '300' } });
  expect(response.json().error.code).toBe('storage_full');
  expect(await listPhotoFiles(backend, id)).toEqual([]);
  expect(await readSignals()).toEqual(FULL_SIGNALS);
  expect((await author.uploadPhoto({ id })).statusCode).toBe(201);
  clock.setNow(new Date(Date.now() + WRITE_FAILURE_TTL_MS));
  expect(await readSignals()).toEqual(HEALTHY_SIGNALS);
});

it('signals a nearly full disk before any write fails', async () => {
  vi.mocked(statfs).mockResolvedValue({ bavail: 100, bsize: 4096 });
  const { readMetric, readSignals } = await startMonitoredBackend();

  expect(await readSignals()).toEqual(FULL_SIGNALS);
  expect(await readMetric('vadrouille_storage_free_bytes')).toBe('409600');
});
