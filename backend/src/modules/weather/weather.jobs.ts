import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import { isPlaceWeatherStale, refreshAllPlaceWeather } from './place-weather.service';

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
