import { createPointIndex } from '@vadrouille/backend/geography/point-index';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';

import { interpolatePosition, type Junction } from './junctions';

export interface Link {
  from: Junction;
  to: Junction;
  lengthM: number;
  isFerry: boolean;
}

const NEIGHBOR_COUNT = 12;

/** Points of bays and straits. Like a third junction, each rules out the roads across it. */
const WATERS = [
  { name: 'Baie de Douarnenez', lon: -4.55, lat: 48.13 },
  { name: 'Baie de Saint-Brieuc', lon: -2.62, lat: 48.72 },
  { name: 'Baie du Mont-Saint-Michel', lon: -1.72, lat: 48.74 },
  { name: 'Baie de Quiberon', lon: -2.8, lat: 47.4 },
  { name: 'Pertuis breton', lon: -1.6, lat: 46.35 },
];

/** The islands of the sample places that have no bridge. */
const ISLANDS = [
  { name: 'Corse', lon: 9.1, lat: 42.15, radiusM: 110_000 },
  { name: 'Belle-Île', lon: -3.19, lat: 47.33, radiusM: 10_000 },
  { name: 'Groix', lon: -3.46, lat: 47.635, radiusM: 4500 },
  { name: 'Île aux Moines', lon: -2.85, lat: 47.59, radiusM: 1200 },
  { name: 'Bréhat', lon: -3, lat: 48.85, radiusM: 2000 },
  { name: 'Chausey', lon: -1.83, lat: 48.875, radiusM: 3000 },
  { name: 'Fort Boyard', lon: -1.214, lat: 46, radiusM: 500 },
  { name: 'Cordouan', lon: -1.173, lat: 45.586, radiusM: 500 },
  { name: 'Porquerolles', lon: 6.215, lat: 43, radiusM: 3500 },
];

function findIsland(position: Coordinates): (typeof ISLANDS)[number] | undefined {
  return ISLANDS.find((island) => computeDistanceM(position, island) <= island.radiusM);
}

/** Links each island to the nearest junction of the mainland. */
function listFerries(junctions: readonly Junction[]): Link[] {
  const mainlandIndex = createPointIndex(junctions.filter((junction) => !findIsland(junction)));
  return ISLANDS.flatMap((island) =>
    junctions
      .filter((junction) => computeDistanceM(junction, island) <= island.radiusM)
      .flatMap((to) =>
        mainlandIndex
          .findNearest(to, 1)
          .map(({ point, distanceM }) => ({ from: point, to, lengthM: distanceM, isFerry: true })),
      )
      .sort((left, right) => left.lengthM - right.lengthM)
      .slice(0, 1),
  );
}

/** The roads are a Gabriel graph, which has no crossing: no third junction lies between two ends. */
export function listLinks(junctions: readonly Junction[]): Link[] {
  const junctionIndex = createPointIndex(junctions);
  const obstacleIndex = createPointIndex<Coordinates>([...junctions, ...WATERS]);

  function isRoad({ from, to, lengthM }: Link): boolean {
    const middle = interpolatePosition(from, to, 0.5);
    const isObstacle = (point: Coordinates): boolean => point !== from && point !== to;
    return (
      obstacleIndex.findWithin(middle, lengthM / 2, isObstacle).length === 0 &&
      findIsland(from) === findIsland(to)
    );
  }

  const neighbors = new Map<Junction, Junction[]>();
  const candidates = junctions.flatMap((from) => {
    const nearest = junctionIndex.findNearest(from, NEIGHBOR_COUNT);
    neighbors.set(
      from,
      nearest.map(({ point }) => point),
    );
    return nearest
      .filter(({ point }) => !neighbors.get(point)?.includes(from))
      .map(({ point, distanceM }) => ({ from, to: point, lengthM: distanceM, isFerry: false }));
  });
  return [...candidates.filter(isRoad), ...listFerries(junctions)];
}
