import { createPointIndex } from '@vadrouille/backend/geography/point-index';
import type { ParsedRecord } from '@vadrouille/backend/importers/sources/source-row';
import { readBundledTowns } from '@vadrouille/backend/modules/tiles/renderer/bundled-labels';
import {
  computeDistanceM,
  type Coordinates,
  offsetCoordinates,
} from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { least } from 'd3-array';

import { SHORE_POSITIONS } from './demo-lake';

/** Tests whether a line, or a single point, touches a lake of the map. */
export type LakePredicate = (line: readonly Coordinates[]) => boolean;

export interface Junction extends Coordinates {
  /** The town or commune that names the roads leading here. */
  townName: string;
  /** The place that a footpath leads to. */
  pathEnd?: Coordinates;
  isOnShore?: boolean;
}

export const MIN_TOWN_POPULATION = 10_000;

/** A town or a lake this near to another junction is reached from that one. */
const SHARED_JUNCTION_RADIUS_M = 1500;

const SHORE_STEP_M = 200;

/** How far from a place its road ends. */
const WALK_LENGTHS_M: Partial<Record<PlaceCategory, number>> = {
  beach: 120,
  cave: 200,
  natural_site: 300,
  waterfall: 400,
  panorama: 900,
  lake: 900,
};

export function interpolatePosition(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lon: from.lon + (to.lon - from.lon) * fraction,
    lat: from.lat + (to.lat - from.lat) * fraction,
  };
}

/** Lists positions around `center` that are in no lake. */
function listLandPositions(center: Coordinates, touchesLake: LakePredicate): Coordinates[] {
  const positions: Coordinates[] = [];
  for (let radiusM = SHORE_STEP_M; radiusM < SHARED_JUNCTION_RADIUS_M; radiusM += SHORE_STEP_M) {
    for (let angle = 0; angle < 2 * Math.PI; angle += SHORE_STEP_M / radiusM) {
      const point = offsetCoordinates(center, radiusM * Math.sin(angle), radiusM * Math.cos(angle));
      if (!touchesLake([point])) positions.push(point);
    }
  }
  return positions;
}

/** Lists a junction for each sizeable town, and one near each place on the side of a town. */
export function listJunctions(
  places: readonly ParsedRecord[],
  touchesLake: LakePredicate,
): Junction[] {
  const towns = readBundledTowns()
    .filter((town) => town.isFrench && town.population >= MIN_TOWN_POPULATION)
    .map(({ lon, lat, name }): Junction => ({ lon, lat, townName: name }));
  const townIndex = createPointIndex(towns);

  function createJunction({ lon, lat, category, commune }: ParsedRecord): Junction {
    const position = { lon, lat };
    const town = townIndex.findNearest(position, 1)[0]?.point as Junction;
    const walkLengthM = WALK_LENGTHS_M[category] ?? 0;
    const fraction = Math.min(walkLengthM / (computeDistanceM(position, town) || 1), 0.5);
    const roadEnd = interpolatePosition(position, town, fraction);
    const shore = touchesLake([roadEnd])
      ? least(listLandPositions(position, touchesLake), (point) => computeDistanceM(point, town))
      : undefined;
    return {
      ...(shore ?? roadEnd),
      townName: commune ?? town.townName,
      pathEnd: walkLengthM > 0 && category !== 'lake' ? position : undefined,
    };
  }

  const junctions = [
    ...places.filter(({ category }) => category !== 'lake').map(createJunction),
    ...SHORE_POSITIONS.map((position) => ({ ...position, townName: 'Annecy', isOnShore: true })),
  ];
  const junctionIndex = createPointIndex(junctions);
  const optionalJunctions = [
    ...towns,
    ...places.filter(({ category }) => category === 'lake').map(createJunction),
  ].filter((point) => junctionIndex.findWithin(point, SHARED_JUNCTION_RADIUS_M).length === 0);
  return [...junctions, ...optionalJunctions];
}
