import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';

import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import type { ImportContext } from '../../importers/pipeline/import-context';
import { deleteCoastPolygons, hasCoastlines, insertCoastPolygons } from './coast.repository';

/** The import step that follows the OSM extracts. */
export async function refreshCoast({
  transaction,
  readPaths,
  reportProgress,
}: ImportContext): Promise<void> {
  if (![...readPaths.values()].some((path) => /^osm\//i.test(path))) return;
  await deleteCoastPolygons(transaction);
  if (!(await hasCoastlines(transaction))) return;

  reportProgress('Building the coast');
  const { readRegionalLand } = await import('./renderer/bundled-geography');
  const bundledCoast = readRegionalLand()
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .map(([lon = 0, lat = 0]) => ({ lon, lat }))
    .filter((point) => isInBoundingBox(point, METROPOLITAN_BBOX));
  await insertCoastPolygons(transaction, bundledCoast);
}
