import type { MultiPolygon, Polygon } from 'geojson';

/** Lists the outer and inner rings of every polygon of `geometry`. */
export function listRings(geometry: Polygon | MultiPolygon): [lon: number, lat: number][][] {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return rings as [number, number][][];
}
