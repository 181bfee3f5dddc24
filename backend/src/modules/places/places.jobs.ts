import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import { refreshAllPlaceWeather } from '../weather/place-weather.service';
import { refreshCoastalElevations, refreshMarketSchedules } from './derived-columns.service';

/** A migration queues it when a release changes the rules of a stored column. */
export const refreshDerivedColumnsJob = defineJob({
  name: 'refresh_derived_columns',
  payloadSchema: z.unknown(),
  async run({ database }): Promise<void> {
    await refreshMarketSchedules(database);
    await refreshCoastalElevations(database);
    await refreshAllPlaceWeather(database);
  },
});
