import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import { refreshCoastalElevations, refreshSchedules } from './derived-columns.service';
import { isPlaceWeatherStale, refreshAllPlaceWeather } from './place-weather.service';

/** A migration queues it when a release changes the rules of a stored column. */
export const refreshDerivedColumnsJob = defineJob({
  name: 'refresh_derived_columns',
  payloadSchema: z.unknown(),
  async run({ database }): Promise<void> {
    await refreshSchedules(database);
    await refreshCoastalElevations(database);
    await refreshAllPlaceWeather(database);
  },
});

/** Updates the search data after an interrupted import, or a release with other weather rules. */
export const refreshStaleWeatherJob = defineJob({
  name: 'refresh_stale_weather',
  payloadSchema: z.unknown(),
  cron: '*/10 * * * *',
  maxAttempts: 1,
  async run({ database }): Promise<void> {
    if (await isPlaceWeatherStale(database)) await refreshAllPlaceWeather(database);
  },
});
