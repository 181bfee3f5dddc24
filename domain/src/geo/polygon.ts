import type { Coordinates } from './coordinates';

/** A ring of `[lon, lat]` vertices. The last one joins the first. */
export type Polygon = readonly (readonly [lon: number, lat: number])[];

/** Applies the even-odd rule on the plane of longitudes and latitudes. */
export function isInPolygon({ lon, lat }: Coordinates, polygon: Polygon): boolean {
  const crossedEdges = polygon.filter(([endLon, endLat], index) => {
    const [startLon, startLat] = polygon.at(index - 1)!;
    if (startLat > lat === endLat > lat) return false;
    return lon < startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
  });
  return crossedEdges.length % 2 === 1;
}
