import { z } from 'zod';

import { runTransaction } from '../../infrastructure/database/transaction';
import { defineJob } from '../../infrastructure/jobs/job';
import { isPlaceWeatherStale, refreshPlaceWeather } from './place-weather.service';

/** Updates the search data after a release that changes the climate model or the weather rules. */
export const refreshStaleWeatherJob = defineJob({
  name: 'refresh_stale_weather',
  payloadSchema: z.unknown(),
  cron: '*/10 * * * *',
  maxAttempts: 1,
  async run({ database }): Promise<void> {
    if (await isPlaceWeatherStale(database)) {
      await runTransaction(database, (transaction) => refreshPlaceWeather(transaction));
    }
  },
});
