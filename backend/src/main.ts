import { parseConfig, serverConfigSchema } from './infrastructure/config';
import { createCrashReporter } from './infrastructure/crash-reporter';
import { startJobWorker } from './infrastructure/jobs/job-worker';
import { runEntryPoint } from './infrastructure/operator-error';
import { closeOnShutdown } from './infrastructure/shutdown';
import { JOBS } from './job-list';
import { startMetricsServer } from './modules/health/metrics';
import { createProductionDependencies } from './production-dependencies';
import { createServer, startListening } from './server';

await runEntryPoint(async () => {
  const config = parseConfig(serverConfigSchema);
  const { logger, flushReports } = await createCrashReporter(config);
  const dependencies = await createProductionDependencies(config, logger);
  const server = await createServer({ ...dependencies, shouldWarmTiles: true });
  const metricsServer = await startMetricsServer(dependencies, config, server);
  await startListening(server, config);
  const jobWorker = config.RUN_JOBS ? startJobWorker(dependencies, JOBS) : undefined;

  await closeOnShutdown(logger, async () => {
    await Promise.all([server.close(), metricsServer?.close(), jobWorker?.stop()]);
    await dependencies.database.destroy();
    await flushReports();
  });
});
