import { weatherCoverageSchema, weatherReportSchema } from '@vadrouille/domain/weather/weather';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { getPlaceWeather, getWeatherCoverage } from './weather.service';

export const registerWeatherRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/places/:id/weather',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get seven days of weather at the position and altitude of a place',
        tags: ['weather'],
        params: idParamsSchema,
        response: { 200: weatherReportSchema },
      },
    },
    (request) => getPlaceWeather(dependencies, request.params.id),
  );

  server.get(
    '/weather/coverage',
    {
      config: { access: 'visitor' },
      schema: {
        summary: "Get the source of today's weather scores",
        tags: ['weather'],
        response: { 200: weatherCoverageSchema },
      },
    },
    () => getWeatherCoverage(dependencies),
  );
};
