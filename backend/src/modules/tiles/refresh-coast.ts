import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Position } from 'geojson';

import { readRegionalLand } from '../../geography/bundled-geography';
import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import type { ImportContext } from '../../importers/pipeline/import-context';
import {
  deleteCoastPolygons,
  hasCoastlines,
  insertCoastPolygons,
  stageCoast,
} from './coast.repository';

/** A straight shore has few positions, so points are added at most this far apart. */
const POINT_SPACING_DEGREES = 0.005;

function densifyRing(ring: Position[]): Coordinates[] {
  return ring.flatMap(([lon = 0, lat = 0], index) => {
    if (!isInBoundingBox({ lon, lat }, METROPOLITAN_BBOX)) return [];
    const [nextLon = lon, nextLat = lat] = ring[index + 1] ?? [];
    const stepCount = Math.ceil(Math.hypot(nextLon - lon, nextLat - lat) / POINT_SPACING_DEGREES);
    return Array.from({ length: stepCount }, (_, step) => ({
      lon: lon + ((nextLon - lon) * step) / stepCount,
      lat: lat + ((nextLat - lat) * step) / stepCount,
    }));
  });
}

/** The import step that follows the OSM extracts. */
export async function refreshCoast({
  transaction,
  readPaths,
  reportProgress,
  duringMerge,
}: ImportContext): Promise<void> {
  if (![...readPaths.values()].some((path) => /^osm\//i.test(path))) return;
  await deleteCoastPolygons(transaction);
  if (!(await hasCoastlines(transaction))) return;

  reportProgress('Building the coast');
  const bundledCoast = readRegionalLand().flatMap(({ geometry }) =>
    geometry.coordinates.flatMap(densifyRing),
  );
  await stageCoast(transaction, bundledCoast);
  duringMerge.push(() => insertCoastPolygons(transaction));
}
