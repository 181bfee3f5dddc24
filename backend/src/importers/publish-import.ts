import { refreshAllPlaceWeather } from '../modules/weather/place-weather.service';
import { updateCommunityElevations } from './elevation/assign-elevations';
import { dropReplacedPartitions } from './osm/layers/features.repository';
import { attachPhotos } from './photos/import-photos';
import type { PublicationContext } from './pipeline/import-context';
import { markFilesPublished, vacuumSearchedTables } from './pipeline/import.repository';
import type { MergedCatalogue } from './publishing/merge-catalogue';
import { publishCatalogue } from './publishing/publish-catalogue';
import { refreshTrails } from './trails/refresh-trails';

/**
 * Derives the rows that users also write from the committed files, in short transactions. Each step
 * compares with what is stored, so the next import completes an interrupted publication.
 */
export async function publishImport(
  context: PublicationContext,
  { places, geography }: MergedCatalogue,
): Promise<void> {
  const { database, reportProgress } = context;
  await dropReplacedPartitions(database);
  await updateCommunityElevations(database, geography);
  reportProgress('Updating the weather of each place');
  await refreshAllPlaceWeather(database);
  await publishCatalogue(context, places);
  await refreshTrails(context);
  await attachPhotos(context);
  await markFilesPublished(database);
  await vacuumSearchedTables(database);
}
