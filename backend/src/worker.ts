import { parseConfig, serverConfigSchema } from './infrastructure/config';
import { createCrashReporter } from './infrastructure/crash-reporter';
import { startJobWorker } from './infrastructure/jobs/job-worker';
import { runEntryPoint } from './infrastructure/operator-error';
import { closeOnShutdown } from './infrastructure/shutdown';
import { JOBS } from './job-list';
import { startMetricsServer } from './modules/health/metrics';
import { createProductionDependencies } from './production-dependencies';

await runEntryPoint(async () => {
  const config = parseConfig(serverConfigSchema);
  const { logger, flushReports } = await createCrashReporter(config);
  const dependencies = await createProductionDependencies(config, logger);
  const metricsServer = await startMetricsServer(dependencies, config);
  const jobWorker = startJobWorker(dependencies, JOBS);
  logger.info('Job worker started');

  await closeOnShutdown(logger, async () => {
    await Promise.all([jobWorker.stop(), metricsServer?.close()]);
    await dependencies.database.destroy();
    await flushReports();
  });
});
