import {
  refreshAllStationProximities,
  updateCommunityElevations,
} from '../modules/places/derived-columns.service';
import { publishCatalogue } from '../modules/places/imported-places.service';
import { updatePinnedAreas } from '../modules/places/place-areas.service';
import { refreshAllPlaceWeather } from '../modules/places/place-weather.service';
import {
  refreshStaleHighlights,
  syncHighlightSites,
} from '../modules/trails/highlights/highlights.service';
import { dropReplacedPartitions } from './osm/layers/features.repository';
import { attachPhotos } from './photos/import-photos';
import type { PublicationContext } from './pipeline/import-context';
import { markFilesPublished, vacuumSearchedTables } from './pipeline/import.repository';
import type { MergedCatalogue } from './publishing/merge-catalogue';
import { moveMergedContent } from './publishing/move-merged-content';
import { refreshTrails } from './trails/refresh-trails';

/**
 * Derives the rows that users also write from the committed files, in short transactions. Each step
 * compares with what is stored, so the next import completes an interrupted publication.
 */
export async function publishPlaces(
  context: PublicationContext,
  { places, geography }: MergedCatalogue,
): Promise<void> {
  const { database, summary, reportProgress } = context;
  await dropReplacedPartitions(database);
  await updatePinnedAreas(database, geography);
  await updateCommunityElevations(database, geography);
  reportProgress('Updating the weather of each place');
  await refreshAllPlaceWeather(database);
  const changes = await publishCatalogue(database, places, { moveMergedContent, reportProgress });
  summary.addedPlaceCount = changes.added.length;
  summary.updatedPlaceCount = changes.updated.length;
  summary.withdrawnPlaceCount = changes.withdrawnIds.length;
}

/** Derives the rows that depend on the published places. It needs no catalogue in memory. */
export async function completePublication(context: PublicationContext): Promise<void> {
  const { database } = context;
  await refreshAllStationProximities(database);
  await syncHighlightSites(database);
  await refreshTrails(context);
  await refreshStaleHighlights(database);
  await attachPhotos(context);
  await markFilesPublished(database);
  await vacuumSearchedTables(database);
}
