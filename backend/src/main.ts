import { parseConfig, serverConfigSchema } from './infrastructure/config';
import { startJobWorker } from './infrastructure/jobs/job-worker';
import { runEntryPoint } from './infrastructure/operator-error';
import { closeOnShutdown } from './infrastructure/shutdown';
import { JOBS } from './modules/job-list';
import { createProductionDependencies } from './production-dependencies';
import { createServer, startListening } from './server';

await runEntryPoint(async () => {
  const config = parseConfig(serverConfigSchema);
  const dependencies = await createProductionDependencies(config);
  const server = await createServer({ ...dependencies, shouldWarmTiles: true });
  await startListening(server, config);
  const jobWorker = config.RUN_JOBS ? startJobWorker(dependencies, JOBS) : undefined;

  await closeOnShutdown(dependencies.logger, async () => {
    await Promise.all([server.close(), jobWorker?.stop()]);
    await dependencies.database.destroy();
  });
});
