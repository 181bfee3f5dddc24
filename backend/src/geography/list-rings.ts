type PolygonGeometry<Position> =
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

/** Lists the outer and inner rings of every polygon of `geometry`. */
export function listRings<Position>(geometry: PolygonGeometry<Position>): Position[][] {
  return geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
}
