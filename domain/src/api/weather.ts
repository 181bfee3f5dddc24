import { trailHoursSchema } from '../departure/trail-hours';
import { hourlyQuerySchema, hourlyReportSchema } from '../weather/weather-hour';
import { defineEndpoints } from './endpoint';

export const WEATHER_ENDPOINTS = defineEndpoints({
  getPlaceHours: {
    route: 'GET /places/:id/weather/hours',
    access: 'visitor',
    query: hourlyQuerySchema,
    reply: hourlyReportSchema,
  },
  getTrailHours: {
    route: 'GET /places/:id/trail/weather/hours',
    access: 'visitor',
    query: hourlyQuerySchema,
    reply: trailHoursSchema,
  },
});
