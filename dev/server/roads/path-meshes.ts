import { type Coordinates, offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { range } from 'd3-array';

/** The towns that have enough paths for loops. */
export const MESH_TOWNS = [
  { name: 'Paris', lon: 2.3488, lat: 48.8534 },
  { name: 'Lyon', lon: 4.8467, lat: 45.7485 },
  { name: 'Toulouse', lon: 1.4437, lat: 43.6043 },
  { name: 'Rennes', lon: -1.6743, lat: 48.112 },
  { name: 'Dijon', lon: 5.0167, lat: 47.3167 },
  { name: 'Lille', lon: 3.0586, lat: 50.633 },
];

const RING_RADII_M = [300, 700, 1200, 1900, 2800];
const SPOKE_COUNT = 9;

/** Lists the ends of the paths that form irregular rings and spokes around `center`. */
export function listMeshLinks(
  center: Coordinates,
  getRandom: () => number,
): [Coordinates, Coordinates][] {
  const rings = RING_RADII_M.map((radiusM) =>
    range(SPOKE_COUNT).map((spoke) => {
      const angle = (2 * Math.PI * (spoke + 0.4 * getRandom())) / SPOKE_COUNT;
      const distanceM = radiusM * (0.88 + 0.24 * getRandom());
      return offsetCoordinates(center, distanceM * Math.sin(angle), distanceM * Math.cos(angle));
    }),
  );
  return rings.flatMap((ring, ringIndex) =>
    ring.flatMap((point, spoke): [Coordinates, Coordinates][] => [
      [rings[ringIndex - 1]?.[spoke] ?? center, point],
      [ring.at(spoke - 1)!, point],
    ]),
  );
}
