import { parseConfig, serverConfigSchema } from './infrastructure/config';
import { startJobWorker } from './infrastructure/jobs/job-worker';
import { runEntryPoint } from './infrastructure/operator-error';
import { closeOnShutdown } from './infrastructure/shutdown';
import { JOBS } from './modules/job-list';
import { createProductionDependencies } from './production-dependencies';

await runEntryPoint(async () => {
  const dependencies = await createProductionDependencies(parseConfig(serverConfigSchema));
  const jobWorker = startJobWorker(dependencies, JOBS);
  dependencies.logger.info('Job worker started');

  await closeOnShutdown(dependencies.logger, async () => {
    await jobWorker.stop();
    await dependencies.database.destroy();
  });
});
