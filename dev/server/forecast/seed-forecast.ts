import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';

import { computeDemoDay } from './demo-weather';
import { importGeneratedRun } from './generated-run';

/** Days beyond the week, for a server that keeps running. */
const EXTRA_DAY_COUNT = 3;
const REAL_RUN_MAX_AGE_DAYS = 2;

/** Imports a demo run that starts today, unless it or a recent real IFS run is already stored. */
export async function seedForecast(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
): Promise<void> {
  const today = getParisDate(dependencies.clock.getNow());
  const storedRun = await dependencies.database
    .selectFrom('forecastRuns')
    .select(['runTime', 'isDemo', 'stepLayout'])
    .where('model', '=', 'ifs')
    .executeTakeFirst();
  // A demo run without hours is replaced.
  if (storedRun && (storedRun.stepLayout || !storedRun.isDemo)) {
    const runDate = getParisDate(storedRun.runTime);
    const maxAgeDays = storedRun.isDemo ? 0 : REAL_RUN_MAX_AGE_DAYS;
    if (runDate <= today && today <= addDays(runDate, maxAgeDays)) return;
  }
  await importGeneratedRun(dependencies, {
    firstDate: today,
    dayCount: WEATHER_DAY_COUNT + EXTRA_DAY_COUNT,
    getDay: computeDemoDay,
    hasMountains: true,
  });
}
