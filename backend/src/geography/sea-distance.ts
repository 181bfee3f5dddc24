import {
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import { createIndexedLine, findNearestPoint } from '@vadrouille/domain/navigation/indexed-line';
import type { TrackPoint } from '@vadrouille/domain/trails/track';
import type { Feature, Polygon, Position } from 'geojson';

import { METROPOLITAN_BBOX } from './is-in-france';

/** Splits `ring` into its segments within the box of France. */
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

export type SeaDistanceFunction = (position: Coordinates) => number;

function listCoastStretches(lands: Feature<Polygon>[]): TrackPoint[][] {
  return lands.flatMap(({ geometry }) => geometry.coordinates.flatMap(clipRing));
}

/** The function returns the distance (m) from a position in France to the coast of `lands`. */
export function createSeaDistanceFunction(lands: Feature<Polygon>[]): SeaDistanceFunction {
  const coastline = createIndexedLine(listCoastStretches(lands));
  return (position) => computeDistanceM(position, findNearestPoint(coastline, position));
}
