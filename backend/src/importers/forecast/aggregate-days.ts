import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';

import { FORECAST_MODELS } from '../../modules/forecast/forecast-models';
import type { DayAggregate } from '../../modules/forecast/forecast-run';
import type { GridCrop } from './crop-grid';
import { DayAccumulator } from './day-accumulator';
import type { SourceRun } from './group-runs';
import { hasLevelWinds, type Period } from './read-periods';

/**
 * Returns the Paris days that `run` covers, and a checkpoint at each time at which a later run can
 * start. `checkpoint` contains the hours of the first day that precede `run`.
 */
export async function aggregateDays(
  run: SourceRun,
  crop: GridCrop,
  periods: AsyncIterable<Period>,
  checkpoint?: Int16Array,
): Promise<DayAggregate[]> {
  const { model, runTime } = run.identity;
  const { maxMissingHours, runIntervalHours } = FORECAST_MODELS[model];
  const cellCount = crop.pointIndexes.length;
  const options = { hasLevelWinds: [...run.fieldsByHour.values()].some(hasLevelWinds) };
  let day = new DayAccumulator(getParisDate(runTime), cellCount, { ...options, checkpoint });
  let isCovered =
    checkpoint !== undefined || runTime.getTime() - day.startMs <= maxMissingHours * HOUR_MS;
  // The checkpoint is stored again, so that importing the same run twice gives the same days.
  const aggregates = checkpoint ? [day.createAggregate(runTime.getTime())] : [];

  for await (const period of periods) {
    day.addPeriod(period);
    if (period.endMs >= day.endMs) {
      if (isCovered) aggregates.push(day.createAggregate(day.endMs));
      day = new DayAccumulator(addDays(day.date, 1), cellCount, options);
      isCovered = true;
      if (period.endMs === day.startMs) continue;
      day.addPeriod(period);
    }
    if (isCovered && period.endMs % (runIntervalHours * HOUR_MS) === 0) {
      aggregates.push(day.createAggregate(period.endMs));
    }
  }
  return aggregates;
}
