import type { ImportContext } from '../../importers/pipeline/import-context';
import { refreshPlaceWeather } from './place-weather.service';

/** An import step. It follows those that write places, altitudes or forecast runs. */
export async function refreshCatalogueWeather(context: ImportContext): Promise<void> {
  if (context.readPaths.size === 0) return;
  context.reportProgress('Updating the weather of each place');
  await refreshPlaceWeather(context.transaction);
}
