import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import {
  getPlaceClimate,
  getPlaceHours,
  getPlaceWeather,
  getWeatherCoverage,
} from './weather.service';

export const registerWeatherRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'weather', {
    getPlaceWeather: {
      summary: 'Get seven days of weather at the position and altitude of a place',
      handler: ({ params }) => getPlaceWeather(dependencies, params.id),
    },
    getPlaceHours: {
      summary: 'Get the hourly forecast at the position and altitude of a place',
      handler: ({ params, query }) => getPlaceHours(dependencies, params.id, query),
    },
    getWeatherCoverage: {
      summary: "Get the source of today's weather scores",
      handler: () => getWeatherCoverage(dependencies),
    },
  });

  registerRoutes(server, 'climate', {
    getPlaceClimate: {
      summary: 'Get the monthly climate of a place, with its best months and those to avoid',
      handler: ({ params }) => getPlaceClimate(dependencies, params.id),
    },
  });
};
