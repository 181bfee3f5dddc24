import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { getCoordinates, type Track } from '@vadrouille/domain/trails/track';
import type { Feature, Polygon } from 'geojson';

import { readRegionalLakes } from '../../../geography/bundled-geography';
import { createPolygonIndex, type PolygonIndex } from '../../../geography/polygon-index';
import { createSeaDistanceFunction } from '../../../geography/sea-distance';
import { computeSeaDistanceM } from '../../../geography/shorelines';

/** The bundled shores are accurate to a few hundred metres. */
export const SHORE_RADIUS_M = 300;

type DistanceFunction = (position: Coordinates) => number;

let largeLakes:
  { index: PolygonIndex<Feature<Polygon>>; computeShoreDistanceM: DistanceFunction } | undefined;

function getLargeLakes(): NonNullable<typeof largeLakes> {
  if (largeLakes) return largeLakes;
  const lakes = readRegionalLakes();
  return (largeLakes = {
    index: createPolygonIndex(lakes),
    computeShoreDistanceM: createSeaDistanceFunction(lakes),
  });
}

/** Skips the points that the last measurement proves too far, so an inland track costs one. */
function reachesShore(track: Track, computeShoreDistanceM: DistanceFunction): boolean {
  let measurement: { position: Coordinates; clearanceM: number } | undefined;
  for (const points of track) {
    for (const point of points) {
      const position = getCoordinates(point);
      if (
        measurement &&
        computeDistanceM(measurement.position, position) < measurement.clearanceM
      ) {
        continue;
      }
      measurement = { position, clearanceM: computeShoreDistanceM(position) - SHORE_RADIUS_M };
      if (measurement.clearanceM <= 0) return true;
    }
  }
  return false;
}

export function reachesSea(track: Track): boolean {
  return reachesShore(track, computeSeaDistanceM);
}

/** The centre of a large lake, which is its position as a place, is far from any path. */
export function reachesLargeLake(track: Track): boolean {
  return reachesShore(track, getLargeLakes().computeShoreDistanceM);
}

export function findLargeLake(position: Coordinates): Polygon | undefined {
  return getLargeLakes().index.findContaining(position)?.geometry;
}
