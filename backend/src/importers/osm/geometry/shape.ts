import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';

import type { LonLat } from '../pbf/osm-elements';

/** An outer ring, then its holes. */
export type Polygon = [LonLat[], ...LonLat[][]];

/** `isCut` is true when the file lacks some of the element's nodes or member ways. */
export type Shape =
  | { kind: 'point'; isCut: false; position: LonLat }
  | { kind: 'line'; isCut: boolean; lines: LonLat[][] }
  | { kind: 'area'; isCut: boolean; polygons: Polygon[] };

export function computeRingAreaM2(ring: readonly LonLat[]): number {
  const origin = ring[0] as LonLat;
  let doubleArea = 0;
  let previous = origin;
  for (const position of ring) {
    doubleArea += (position[0] - previous[0]) * (position[1] + previous[1] - 2 * origin[1]);
    previous = position;
  }
  return (
    Math.abs(doubleArea / 2) * METERS_PER_DEGREE ** 2 * Math.cos(origin[1] * RADIANS_PER_DEGREE)
  );
}

export function computeAreaM2(polygons: readonly Polygon[]): number {
  let areaM2 = 0;
  for (const rings of polygons) {
    rings.forEach((ring, index) => (areaM2 += (index === 0 ? 1 : -1) * computeRingAreaM2(ring)));
  }
  return Math.max(0, areaM2);
}

/** Returns the middle of the widest span at mid-latitude. Unlike a centroid, it is inside. */
function findInteriorPosition(polygon: Polygon): LonLat {
  const lats = polygon[0].map(([, vertexLat]) => vertexLat).sort((left, right) => left - right);
  const lat = ((lats[0] as number) + (lats.at(-1) as number)) / 2;
  const crossingLons = polygon
    .flatMap((ring) =>
      ring.slice(1).flatMap(([endLon, endLat], index) => {
        const [startLon, startLat] = ring[index] as LonLat;
        if (startLat > lat === endLat > lat) return [];
        return [startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon)];
      }),
    )
    .sort((left, right) => left - right);

  let position = polygon[0][0] as LonLat;
  let maxWidth = 0;
  for (let index = 0; index < crossingLons.length; index += 2) {
    const [west = 0, east = west] = crossingLons.slice(index, index + 2);
    if (east - west <= maxWidth) continue;
    maxWidth = east - west;
    position = [(west + east) / 2, lat];
  }
  return position;
}

/** Returns a position on `shape`: a line's middle vertex, or one inside the largest polygon. */
export function findRepresentativePosition(shape: Shape): LonLat {
  if (shape.kind === 'point') return shape.position;
  if (shape.kind === 'line') {
    const vertices = shape.lines.flat();
    return vertices[vertices.length >> 1] as LonLat;
  }
  const [largest] = shape.polygons
    .map((polygon) => ({ polygon, areaM2: computeAreaM2([polygon]) }))
    .sort((left, right) => right.areaM2 - left.areaM2)
    .map(({ polygon }) => polygon);
  return findInteriorPosition(largest as Polygon);
}
