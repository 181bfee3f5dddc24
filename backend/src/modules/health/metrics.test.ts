import { expect, it, onTestFinished } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { ALPS_GRID } from '../../../../test/factories/forecast-run-factory';
import { createDatabase } from '../../infrastructure/database/database';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import { deleteExpiredCredentialsJob } from '../auth/auth.jobs';
import { startMetricsServer } from './metrics';

async function startMonitoredBackend(overrides) {
  const backend = await startTestBackend(overrides);
  const config = { METRICS_HOST: '127.0.0.1', METRICS_PORT: 0 };
  const metricsServer = await startMetricsServer(backend, config, backend.server);
  onTestFinished(() => metricsServer.close());
  return { ...backend, readMetrics: async () => (await metricsServer.inject('/metrics')).body };
}

it('reports requests by route pattern, the jobs and the age of the forecast', async () => {
  const { server, database, clock, readMetrics } = await startMonitoredBackend({});
  const [terrain, cellTypes] = [Buffer.alloc(0), Buffer.alloc(0)];
  const run = { model: 'ifs', runTime: new Date('2027-07-13T12:00Z'), isDemo: false };
  await database
    .insertInto('forecastRuns')
    .values({ ...run, grid: ALPS_GRID, terrain, cellTypes })
    .execute();
  clock.setNow('2027-07-13T14:00Z');
  await enqueueJob(database, deleteExpiredCredentialsJob, {});
  await server.inject('/places/private-id?near=private-position');

  expect((await server.inject('/metrics')).statusCode).toBe(404);
  const metrics = await readMetrics();

  expect(metrics).toContain('_count{method="GET",route="/places/:id",status_code="422"} 1');
  expect(metrics).toContain('_count{method="GET",route="unmatched",status_code="404"} 1');
  expect(metrics).not.toContain('private-');
  expect(metrics).toContain('vadrouille_forecast_age_seconds{model="ifs"} 7200');
  expect(metrics).toContain('vadrouille_forecast_age_seconds{model="arome"} +Inf');
  expect(metrics).toContain('vadrouille_jobs{state="waiting"} 1');
  expect(metrics).toContain('vadrouille_database_up 1');
});

it('stays live and keeps its metrics during a database outage', async () => {
  const database = createDatabase(`postgres:///none?host=${import.meta.dirname}`);
  const { server, readMetrics } = await startMonitoredBackend({ database });

  expect((await server.inject('/health/live')).statusCode).toBe(200);
  expect(await readMetrics()).toContain('vadrouille_database_up 0');
});
