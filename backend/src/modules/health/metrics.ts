import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { ServerConfig } from '../../infrastructure/config';
import { OperatorError } from '../../infrastructure/operator-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { FORECAST_MODELS } from '../forecast/forecast-models';
import { listStoredRuns } from '../forecast/forecast.service';
import { countJobs } from './health.repository';
import { createStorageMonitor, type StorageMonitor } from './storage-monitor';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'logger' | 'storageDirectory'>;

const DURATION_BUCKETS_S = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

function registerRequestMetrics(registry: Registry, apiServer: FastifyInstance): void {
  const histogram = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern.',
    labelNames: ['method', 'route', 'status_code'],
    buckets: DURATION_BUCKETS_S,
    registers: [registry],
  });
  apiServer.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const route = routeOptions.url ?? 'unmatched';
    histogram.observe({ method, route, status_code: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}

function registerStorageMetrics(registry: Registry, storageMonitor: StorageMonitor): void {
  new Gauge({
    name: 'vadrouille_storage_free_bytes',
    help: 'Free space on the disk of STORAGE_DIR.',
    registers: [registry],
    async collect(): Promise<void> {
      this.set((await storageMonitor.getStatus()).freeBytes ?? NaN);
    },
  });
  new Gauge({
    name: 'vadrouille_storage_full',
    help: 'Whether STORAGE_DIR, the object store or the database lacks space.',
    registers: [registry],
    async collect(): Promise<void> {
      this.set(Number((await storageMonitor.getStatus()).isFull));
    },
  });
}

/** Returns a new registry at each scrape, so that an outage leaves no stale value. */
async function collectDatabaseMetrics({
  database,
  clock,
  logger,
}: Dependencies): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const statusGauge = createGauge('vadrouille_database_up', 'Whether the database responds.');
  const jobGauge = createGauge('vadrouille_jobs', 'Background jobs in the queue.', ['state']);
  const ageGauge = createGauge(
    'vadrouille_forecast_age_seconds',
    'Time since the start of the imported forecast run, or +Inf without one.',
    ['model'],
  );
  try {
    const [runs, jobCounts = {}] = await Promise.all([
      listStoredRuns(database),
      countJobs(database),
    ]);
    for (const model of Object.keys(FORECAST_MODELS)) {
      const runTime = runs.find((run) => run.model === model)?.runTime;
      const ageMs = runTime ? clock.getNow().getTime() - runTime.getTime() : Infinity;
      ageGauge.set({ model }, ageMs / 1000);
    }
    for (const [state, count] of Object.entries<number>(jobCounts)) jobGauge.set({ state }, count);
    statusGauge.set(1);
  } catch (error) {
    logger.warn({ err: error }, 'Database metrics query failed');
    statusGauge.set(0);
  }
  return registry;
}

/**
 * Serves `GET /metrics` on `METRICS_PORT`, if set. A separate listener keeps it off the public origin.
 * Call it before `apiServer` listens, since it adds a hook.
 */
export async function startMetricsServer(
  dependencies: Dependencies,
  { METRICS_HOST: host, METRICS_PORT: port }: Pick<ServerConfig, 'METRICS_HOST' | 'METRICS_PORT'>,
  apiServer?: FastifyInstance,
): Promise<FastifyInstance | undefined> {
  if (port === undefined) return undefined;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  if (apiServer) registerRequestMetrics(registry, apiServer);
  registerStorageMetrics(registry, apiServer?.storageMonitor ?? createStorageMonitor(dependencies));

  const server = fastify();
  server.get('/metrics', async (_request, reply) => {
    const mergedRegistry = Registry.merge([registry, await collectDatabaseMetrics(dependencies)]);
    return reply.type(registry.contentType).send(await mergedRegistry.metrics());
  });
  await server.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on METRICS_HOST (${host}) and METRICS_PORT (${port}): ${error.message}`,
    );
  });
  return server;
}
