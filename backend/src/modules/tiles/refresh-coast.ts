import type { ImportContext } from '../../importers/pipeline/import-context';
import { rebuildCoastPolygons } from './coast.repository';

/** The import step that follows the OSM extracts. */
export async function refreshCoast({ transaction, readPaths }: ImportContext): Promise<void> {
  if ([...readPaths.values()].some((path) => /^osm\//i.test(path))) {
    await rebuildCoastPolygons(transaction);
  }
}
