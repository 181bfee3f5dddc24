import type { RoutePlugin } from '../server-dependencies';
import { registerCatalogueRoutes } from './catalogue/catalogue.routes';
import { registerHealthRoutes } from './health/health.routes';
import { registerPhotoRoutes } from './photos/photos.routes';
import { registerPlaceRoutes } from './places/places.routes';
import { registerTownRoutes } from './towns/towns.routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  registerCatalogueRoutes,
  registerHealthRoutes,
  registerPhotoRoutes,
  registerPlaceRoutes,
  registerTownRoutes,
];
