import type { RoutePlugin } from '../server-dependencies';
import { registerAuthRoutes } from './auth/auth.routes';
import { registerCatalogueRoutes } from './catalogue/catalogue.routes';
import { registerClimateRoutes } from './climate/climate.routes';
import { registerClusterRoutes } from './clusters/clusters.routes';
import { registerHealthRoutes } from './health/health.routes';
import { registerOperatorRoutes } from './operator/operator.routes';
import { registerPhotoRoutes } from './photos/photos.routes';
import { registerPlaceRoutes } from './places/places.routes';
import { registerTownRoutes } from './towns/towns.routes';
import { registerWeatherRoutes } from './weather/weather.routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAuthRoutes,
  registerCatalogueRoutes,
  registerClimateRoutes,
  registerClusterRoutes,
  registerHealthRoutes,
  registerOperatorRoutes,
  registerPhotoRoutes,
  registerPlaceRoutes,
  registerTownRoutes,
  registerWeatherRoutes,
];
