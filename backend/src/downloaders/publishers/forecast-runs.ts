import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { downloadRun, isRunPublished } from '../../importers/forecast/download/download-run';
import { listModelSources } from '../../importers/forecast/download/list-model-sources';
import type { RunSource } from '../../importers/forecast/download/run-source';
import { createNoRunError, listRunTimes } from '../../importers/forecast/download/update-forecast';
import { formatRunName, groupRuns } from '../../importers/forecast/group-runs';
import { listSteps } from '../../importers/forecast/list-steps';
import { listFields } from '../../importers/forecast/read-fields';
import type { DataFile } from '../../importers/pipeline/data-directory';
import { systemClock } from '../../infrastructure/clock';
import type { ModelConfig } from '../../infrastructure/config';
import type { DownloadClient } from '../../infrastructure/download/download-client';
import { tryMirrors } from '../../infrastructure/download/try-mirrors';
import { FORECAST_MODELS, type ForecastModel } from '../../modules/forecast/forecast-models';
import type { DownloadSource, PlannedFile, Staging } from '../pipeline/download-source';

const ESTIMATED_BYTE_COUNTS: Record<ForecastModel, number> = { ifs: 600e6, arome: 250e6 };

/** Returns the run times from the newest one that is published. */
async function listPublishedRunTimes(
  client: DownloadClient,
  source: RunSource,
  now: Date,
): Promise<Date[]> {
  const runTimes = listRunTimes(source, now);
  for (const [index, runTime] of runTimes.entries()) {
    if (await isRunPublished(client, source, runTime)) return runTimes.slice(index);
  }
  throw createNoRunError();
}

/** GRIB2 messages are self-contained, so the concatenation of files is a valid file. */
async function concatenateFiles(files: readonly DataFile[], output: DataFile): Promise<void> {
  await pipeline(async function* readFiles() {
    for (const { path } of files) yield* createReadStream(path);
  }, createWriteStream(output.path));
  groupRuns(await listFields(output)).forEach(listSteps);
}

async function writeNewestRun(
  download: { client: DownloadClient; source: RunSource },
  runTimes: readonly Date[],
  { directory, outputPath, reportNotice }: Staging,
): Promise<void> {
  for (const runTime of runTimes) {
    const outputDirectory = await mkdtemp(join(directory, 'run-'));
    try {
      const files = await downloadRun({ ...download, outputDirectory }, runTime);
      if (!files) continue;
      const runName = formatRunName({ model: download.source.model, runTime });
      await concatenateFiles(files, { path: outputPath, relativePath: runName });
      return reportNotice(runName);
    } finally {
      await rm(outputDirectory, { recursive: true, force: true });
    }
  }
  throw createNoRunError();
}

/** One file per model, with the used messages of its newest complete run. */
export function listForecastSources(config: ModelConfig): DownloadSource[] {
  return listModelSources(config).map(({ model, baseUrls, createSource }) => ({
    name: `Forecast, ${FORECAST_MODELS[model].name}`,
    async planFiles({ client, clock = systemClock }): Promise<PlannedFile[]> {
      const runTimes = await tryMirrors(baseUrls, (baseUrl) =>
        listPublishedRunTimes(client, createSource(baseUrl), clock.getNow()),
      );
      const file: PlannedFile = {
        relativePath: `forecast/${model}.grib2`,
        byteCount: ESTIMATED_BYTE_COUNTS[model],
        isSizeEstimated: true,
        requestKey: model,
        validator: runTimes[0]!.toISOString(),
        createFile: (staging) =>
          tryMirrors(baseUrls, (baseUrl) =>
            writeNewestRun({ client, source: createSource(baseUrl) }, runTimes, staging),
          ),
      };
      return [file];
    },
  }));
}
