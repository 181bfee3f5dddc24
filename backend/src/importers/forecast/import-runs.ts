import { ImportError, nameFileInErrors } from '../../infrastructure/import-error';
import { createElevationSampler } from '../../modules/elevation/elevation-sampler';
import { CELL_TYPE } from '../../modules/forecast/forecast-grid';
import { FORECAST_MODELS } from '../../modules/forecast/forecast-models';
import type { StoredRun, RunIdentity } from '../../modules/forecast/forecast-run';
import {
  findCheckpoint,
  findLastDate,
  listStoredRuns,
  replaceStoredRun,
} from '../../modules/forecast/forecast.service';
import type { ImportContext } from '../pipeline/import-context';
import { acquireForecastLock } from '../pipeline/import.repository';
import { aggregateDays } from './aggregate-days';
import { cropGridToFrance } from './crop-grid';
import { formatRunName, groupRuns, type SourceRun } from './group-runs';
import type { Field } from './read-fields';
import { readPeriods } from './read-periods';
import { readSurface } from './read-surface';
import { StepCollector } from './step-collector';

type Context = Pick<ImportContext, 'transaction' | 'clock' | 'reportProgress'>;

/** Neither demo data nor a run that is wrongly dated in the future can block a current run. */
function isSupersededBy(run: RunIdentity, storedRun: RunIdentity, now: Date): boolean {
  if (storedRun.model !== run.model || storedRun.isDemo) return false;
  return storedRun.runTime > run.runTime && (storedRun.runTime <= now || run.runTime > now);
}

/** A file truncated between two steps is valid GRIB2, so only its range reveals the truncation. */
async function assertRangeNotReduced(
  transaction: Context['transaction'],
  run: SourceRun,
  lastDate: string,
  storedRuns: readonly StoredRun[],
): Promise<void> {
  const { model, runTime, isDemo } = run.identity;
  const { rangeHours } = FORECAST_MODELS[model];
  const lastHour = Math.max(...run.fieldsByHour.keys());
  const storedRun = storedRuns.find(
    (other) => other.model === model && !other.isDemo && other.runTime <= runTime,
  );
  if (!storedRun || isDemo || lastHour >= rangeHours) return;
  const storedLastDate = await findLastDate(transaction, storedRun.id);
  if (storedLastDate && storedLastDate > lastDate) {
    throw new ImportError(
      `${run.relativePath}: ${formatRunName(run.identity)} is incomplete: it ends at ${lastHour} h of ${rangeHours} h, on ${lastDate}, and the stored run ends on ${storedLastDate}`,
    );
  }
}

/** Returns the outcome, for the progress report. */
async function importRun({ transaction, clock }: Context, run: SourceRun): Promise<string> {
  const { identity, relativePath } = run;
  const storedRuns = await listStoredRuns(transaction);
  const newerRun = storedRuns.find((storedRun) =>
    isSupersededBy(identity, storedRun, clock.getNow()),
  );
  if (newerRun) return `skipped, older than the stored ${formatRunName(newerRun)}`;

  const crop = await nameFileInErrors(relativePath, async () => cropGridToFrance(run.grid));
  const checkpoint = await findCheckpoint(transaction, identity, crop.grid);
  const steps = new StepCollector(crop.grid);
  const periods = steps.collectPeriods(readPeriods(run, crop));
  const aggregates = await aggregateDays(run, crop, periods, checkpoint?.cellValues);
  const days = aggregates.filter((aggregate) => aggregate.isComplete);
  const lastDate = days.at(-1)?.date;
  if (!lastDate) return 'skipped, covers no whole day in Europe/Paris';
  await assertRangeNotReduced(transaction, run, lastDate, storedRuns);

  const surface = await readSurface(run, crop, days, createElevationSampler(transaction));
  if (surface.cellTypes.every((cellType) => cellType === CELL_TYPE.masked)) {
    throw new ImportError(`${relativePath}: ${formatRunName(identity)} has no value over France`);
  }
  if (checkpoint?.stepLayout) {
    await steps.addEarlierSteps(
      transaction,
      checkpoint.id,
      checkpoint.stepLayout,
      identity.runTime,
    );
  }
  const stepLayout = steps.createLayout(days[0]!.date);
  const forecastRun = { ...identity, ...surface, grid: crop.grid, aggregates, stepLayout };
  await steps.storeBlocks(
    transaction,
    await replaceStoredRun(transaction, forecastRun),
    stepLayout,
  );
  return `imported ${days[0]?.date} to ${lastDate}`;
}

/** Replaces the stored run of each model with the newest run of `fields`. */
export async function importRuns(context: Context, fields: readonly Field[]): Promise<void> {
  const runs = groupRuns(fields);
  if (runs.length === 0) {
    throw new ImportError('the GRIB2 files contain no temperature, wind or precipitation field');
  }
  await acquireForecastLock(context.transaction);
  for (const run of runs) {
    context.reportProgress(`${formatRunName(run.identity)}: ${await importRun(context, run)}`);
  }
}
