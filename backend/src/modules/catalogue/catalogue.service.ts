import type { CatalogueInfo } from '@vadrouille/domain/catalogue/catalogue-info';

import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../server-dependencies';
import { CLIMATE_ATTRIBUTION } from '../climate/climate-model';
import { listForecastAttributions } from '../forecast/forecast.service';
import { countPublishedPlaces, listAttributions } from './catalogue.repository';
import { readPlaceRevision } from './place-revisions.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'isDemoCatalogue'>;

/** Returns a reader that counts the published places once per revision. */
export function createPlaceCountReader(database: Database): () => Promise<number> {
  let latest: { revision: string; placeCount: number } | undefined;
  return async () => {
    const revision = await readPlaceRevision(database, 'attributes');
    if (latest?.revision !== revision) {
      latest = { revision, placeCount: await countPublishedPlaces(database) };
    }
    return latest.placeCount;
  };
}

export async function getCatalogueInfo(
  { database, isDemoCatalogue }: Dependencies,
  readPlaceCount: () => Promise<number>,
): Promise<CatalogueInfo> {
  const [placeCount, attributions, forecastAttributions] = await Promise.all([
    readPlaceCount(),
    listAttributions(database),
    listForecastAttributions(database),
  ]);
  return {
    placeCount,
    attributions: [...attributions, ...forecastAttributions, CLIMATE_ATTRIBUTION],
    isDemo: isDemoCatalogue,
  };
}
