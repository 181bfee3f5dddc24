import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Position } from 'geojson';

import { readRegionalLand } from '../../geography/bundled-geography';
import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import type { Database } from '../../infrastructure/database/database';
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

/** Deletes the coast and stages its replacement. Returns the long statement that completes it. */
export async function startCoastRefresh(
  transaction: Database,
  onStart: () => void,
): Promise<(() => Promise<void>) | undefined> {
  await deleteCoastPolygons(transaction);
  if (!(await hasCoastlines(transaction))) return undefined;

  onStart();
  const bundledCoast = readRegionalLand().flatMap(({ geometry }) =>
    geometry.coordinates.flatMap(densifyRing),
  );
  await stageCoast(transaction, bundledCoast);
  return () => insertCoastPolygons(transaction);
}
