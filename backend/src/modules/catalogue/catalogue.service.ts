import type { CatalogueInfo } from '@vadrouille/domain/catalogue/catalogue-info';

import type { ServerDependencies } from '../../server-dependencies';
import { CLIMATE_ATTRIBUTION } from '../climate/climate-model';
import { countPublishedPlaces, listAttributions } from './catalogue.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'isDemoCatalogue'>;

export async function getCatalogueInfo({
  database,
  isDemoCatalogue,
}: Dependencies): Promise<CatalogueInfo> {
  const [placeCount, attributions] = await Promise.all([
    countPublishedPlaces(database),
    listAttributions(database),
  ]);
  return {
    placeCount,
    attributions: [...attributions, CLIMATE_ATTRIBUTION],
    isDemo: isDemoCatalogue,
  };
}
