import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getPlaceWeather, getWeatherCoverage } from './weather.service';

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
};
