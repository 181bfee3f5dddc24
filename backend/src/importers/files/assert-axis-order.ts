import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { isInFrance } from '../../geography/is-in-france';
import { ImportError } from '../../infrastructure/import-error';

/** Throws when more of `points` lie in France with their axes swapped than as they are. */
export function assertAxisOrder(points: readonly Coordinates[]): void {
  const swappedPoints = points.filter(({ lon, lat }) => isInFrance({ lon: lat, lat: lon }));
  const [example] = swappedPoints;
  if (!example || swappedPoints.length <= points.filter(isInFrance).length) return;
  throw new ImportError(
    `latitude and longitude are swapped in ${swappedPoints.length} of ${points.length} ` +
      `positions, such as lat ${example.lat}, lon ${example.lon}`,
  );
}
