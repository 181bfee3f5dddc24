import type { CatalogueInfo } from '@vadrouille/domain/catalogue/catalogue-info';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { CLIMATE_ATTRIBUTION } from '../climate/climate-model';
import { listForecastAttributions } from '../forecast/forecast.service';
import { countPublishedPlaces, listAttributions } from './places.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'isDemoCatalogue'>;

export async function getCatalogueInfo({
  database,
  isDemoCatalogue,
}: Dependencies): Promise<CatalogueInfo> {
  const [placeCount, attributions, forecastAttributions] = await Promise.all([
    countPublishedPlaces(database),
    listAttributions(database),
    listForecastAttributions(database),
  ]);
  return {
    placeCount,
    attributions: [...attributions, ...forecastAttributions, CLIMATE_ATTRIBUTION],
    isDemo: isDemoCatalogue,
  };
}
