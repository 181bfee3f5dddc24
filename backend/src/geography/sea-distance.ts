import {
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import {
  createIndexedLine,
  findNearestPoint,
  type IndexedLine,
} from '@vadrouille/domain/navigation/indexed-line';
import type { TrackPoint } from '@vadrouille/domain/trails/track';
import type { Position } from 'geojson';

import { readRegionalLand } from './bundled-geography';
import { METROPOLITAN_BBOX } from './is-in-france';

let coastline: IndexedLine | undefined;

/** Splits `ring` into its stretches within the box of France. */
function clipRing(ring: readonly Position[]): TrackPoint[][] {
  const stretches: TrackPoint[][] = [];
  let stretch: TrackPoint[] | undefined;
  for (const [lon = 0, lat = 0] of ring) {
    if (!isInBoundingBox({ lon, lat }, METROPOLITAN_BBOX)) stretch = undefined;
    else if (stretch) stretch.push([lon, lat]);
    else stretches.push((stretch = [[lon, lat]]));
  }
  return stretches;
}

/** Returns the distance from a position in France to the coastline, within a few hundred metres. */
export function computeSeaDistanceM(position: Coordinates): number {
  coastline ??= createIndexedLine(
    readRegionalLand().flatMap(({ geometry }) => geometry.coordinates.flatMap(clipRing)),
  );
  return computeDistanceM(position, findNearestPoint(coastline, position));
}
