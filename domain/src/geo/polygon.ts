import type { Polygon } from '../places/travel-regions';
import type { Coordinates } from './coordinates';

/** Applies the even-odd rule on the plane of longitudes and latitudes. */
export function isInPolygon({ lon, lat }: Coordinates, polygon: Polygon): boolean {
  const crossedEdges = polygon.filter(([endLon, endLat], index) => {
    const [startLon, startLat] = polygon.at(index - 1)!;
    if (startLat > lat === endLat > lat) return false;
    return lon < startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
  });
  return crossedEdges.length % 2 === 1;
}
