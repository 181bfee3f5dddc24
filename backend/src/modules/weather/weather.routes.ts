import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getPlaceClimate, getPlaceWeather, getWeatherCoverage } from './weather.service';

export const registerWeatherRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.getPlaceWeather, {
    summary: 'Get seven days of weather at the position and altitude of a place',
    tags: ['weather'],
    handler: ({ params }) => getPlaceWeather(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.getWeatherCoverage, {
    summary: "Get the source of today's weather scores",
    tags: ['weather'],
    handler: () => getWeatherCoverage(dependencies),
  });

  registerRoute(server, ENDPOINTS.getPlaceClimate, {
    summary: 'Get the monthly climate of a place, with its best months and those to avoid',
    tags: ['climate'],
    handler: ({ params }) => getPlaceClimate(dependencies, params.id),
  });
};
