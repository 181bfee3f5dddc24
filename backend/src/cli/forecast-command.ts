import { Command, Option } from 'commander';

import { updateBulletins } from '../importers/bulletins/update-bulletins';
import { listModelSources } from '../importers/forecast/download/list-model-sources';
import { updateForecast } from '../importers/forecast/download/update-forecast';
import { systemClock } from '../infrastructure/clock';
import { forecastConfigSchema, parseConfig } from '../infrastructure/config';
import { openProductionDatabase } from '../infrastructure/database/open-production-database';
import { createDownloadClient } from '../infrastructure/download/download-client';
import { tryMirrors } from '../infrastructure/download/try-mirrors';
import { OperatorError } from '../infrastructure/operator-error';
import { FORECAST_MODELS, type ForecastModel } from '../modules/forecast/forecast-models';
import { formatResourceUsage } from './import-report';

async function runForecastUpdate({ model }: { model?: ForecastModel }): Promise<void> {
  const config = parseConfig(forecastConfigSchema);
  const sources = listModelSources(config);
  const dependencies = {
    database: await openProductionDatabase(config.DATABASE_URL),
    clock: systemClock,
    client: createDownloadClient(),
    reportProgress: console.log,
  };
  const failures: string[] = [];
  try {
    // First, since a warning must not wait for a long download.
    if (!model) failures.push(...(await updateBulletins(dependencies, config)));
    for (const source of sources.filter((source) => !model || source.model === model)) {
      // An outage at one publisher does not block the other.
      await tryMirrors(source.baseUrls, (baseUrl) =>
        updateForecast(dependencies, source.createSource(baseUrl)),
      ).catch((error: unknown) => {
        if (!(error instanceof OperatorError)) throw error;
        const { name } = FORECAST_MODELS[source.model];
        failures.push(`${name} update failed: ${error.message}\nIts stored run is unchanged.`);
      });
    }
  } finally {
    await dependencies.database.destroy();
  }
  if (failures.length > 0) throw new OperatorError(failures.join('\n'));
  console.log(formatResourceUsage(process.uptime(), process.resourceUsage()));
}

export const forecastCommand = new Command('forecast')
  .description('download and import the bulletins, and the newest complete run of each model')
  .addOption(
    new Option('--model <name>', 'update this model only').choices(Object.keys(FORECAST_MODELS)),
  )
  .showHelpAfterError()
  .action(runForecastUpdate);
