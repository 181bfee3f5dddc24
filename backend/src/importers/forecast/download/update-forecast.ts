import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HOUR_MS } from '@vadrouille/domain/units/durations';

import type { DownloadClient } from '../../../infrastructure/download/download-client';
import { OperatorError } from '../../../infrastructure/operator-error';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import { listStoredRuns } from '../../../modules/forecast/forecast.service';
import { formatRunName } from '../group-runs';
import { importForecastFiles } from '../import-forecast';
import { downloadRun } from './download-run';
import type { RunSource } from './run-source';

const MAX_RUN_AGE_HOURS = 48;

interface Dependencies extends Pick<ServerDependencies, 'database' | 'clock'> {
  client: DownloadClient;
  reportProgress: (message: string) => void;
}

/** The newest run time is first. */
export function listRunTimes({ runIntervalHours }: RunSource, now: Date): Date[] {
  const intervalMs = runIntervalHours * HOUR_MS;
  const newestMs = now.getTime() - (now.getTime() % intervalMs);
  return Array.from(
    { length: MAX_RUN_AGE_HOURS / runIntervalHours },
    (_, index) => new Date(newestMs - index * intervalMs),
  );
}

export function createNoRunError(): OperatorError {
  return new OperatorError(
    `no complete run of the last ${MAX_RUN_AGE_HOURS} h was found: check the base URL`,
  );
}

/** Returns false when the run is not completely published. */
async function importPublishedRun(
  dependencies: Dependencies,
  source: RunSource,
  runTime: Date,
): Promise<boolean> {
  const { client, reportProgress } = dependencies;
  const outputDirectory = await mkdtemp(join(tmpdir(), 'vadrouille-forecast-'));
  try {
    const files = await downloadRun({ client, source, outputDirectory }, runTime);
    const outcome = files ? `downloaded ${files.length} files` : 'not completely published';
    reportProgress(`${formatRunName({ model: source.model, runTime })}: ${outcome}`);
    if (files) await importForecastFiles(dependencies, files, reportProgress);
    return files !== undefined;
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/** Downloads and imports the newest complete run of `source`, unless it is already stored. */
export async function updateForecast(dependencies: Dependencies, source: RunSource): Promise<void> {
  const now = dependencies.clock.getNow();
  const storedRun = (await listStoredRuns(dependencies.database)).find(
    (run) => run.model === source.model && !run.isDemo && run.runTime <= now,
  );
  for (const runTime of listRunTimes(source, now)) {
    if (storedRun && storedRun.runTime >= runTime) {
      return dependencies.reportProgress(`${formatRunName(storedRun)}: already stored`);
    }
    if (await importPublishedRun(dependencies, source, runTime)) return;
  }
  throw createNoRunError();
}
