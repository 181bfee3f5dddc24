import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { refreshAllPlaceWeather } from '../../modules/places/place-weather.service';
import type { DataFile } from '../pipeline/data-directory';
import { importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { importRuns } from './import-runs';
import { type Field, listFields } from './read-fields';

async function listAllFields(files: readonly DataFile[]): Promise<Field[]> {
  const fields: Field[][] = [];
  for (const file of files) fields.push(await listFields(file));
  return fields.flat();
}

/** The step of a data import. A run may span several files, so one change reads them all. */
export async function importForecast(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  await importChangedFiles(context, files, async (file) => ({
    rowCount: (await listFields(file)).length,
  }));
  if (files.some((file) => context.readPaths.has(file.path))) {
    await importRuns(context, await listAllFields(files));
  }
}

/** Imports GRIB2 files in one transaction, then updates the weather of every place. */
export async function importForecastFiles(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  files: readonly DataFile[],
  reportProgress: (message: string) => void = () => {},
): Promise<void> {
  const fields = await listAllFields(files);
  await runTransaction(database, (transaction) =>
    importRuns({ transaction, clock, reportProgress }, fields),
  );
  await refreshAllPlaceWeather(database);
}
