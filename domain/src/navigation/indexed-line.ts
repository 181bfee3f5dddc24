import Flatbush from 'flatbush';

import { computeBearingDeg } from '../geo/bearing';
import { type Coordinates, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import { findIndexAtDistance } from '../trails/series';
import { getCoordinates, getLengthM, measureTrack, type Track } from '../trails/track';

/** The index ranks edges by bounding box, so this many are compared to find the nearest. */
const NEAREST_EDGE_COUNT = 8;

/** Within one pass, such as both sides of a corner, the closer projection wins. */
const PASS_OFFSET_WEIGHT = 3;

interface Edge {
  start: Coordinates;
  end: Coordinates;
  startM: number;
  lengthM: number;
  segmentIndex: number;
}

/** A line with a spatial index, so that a query's cost hardly depends on its point count. */
export interface IndexedLine {
  lengthM: number;
  edges: Edge[];
  edgeStartsM: number[];
  /** Each goes from the last point of a segment to the first point of the next. */
  gaps: { distanceM: number; start: Coordinates; end: Coordinates }[];
  /** The edges' boxes, in degrees of latitude on both axes. */
  index: Flatbush;
  /** Multiplies a longitude into the index's x. */
  lonScale: number;
}

export interface Projection extends Coordinates {
  /** From the start of the line, without the gaps between segments. */
  distanceM: number;
  /** From the line to the projected position. */
  offsetM: number;
}

function computeLonScale({ lat }: Coordinates): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

export function createIndexedLine(track: Track): IndexedLine {
  const firstPoint = track[0]?.[0];
  if (!firstPoint) throw new RangeError('track must contain at least one point');
  const segments = measureTrack(track);
  const edges: Edge[] = [];
  const gaps: IndexedLine['gaps'] = [];
  segments.forEach(({ points, distancesM }, segmentIndex) => {
    points.map(getCoordinates).forEach((start, pointIndex, vertices) => {
      const end = vertices[pointIndex + 1];
      const startM = distancesM[pointIndex] ?? 0;
      const lengthM = (distancesM[pointIndex + 1] ?? startM) - startM;
      if (!end || lengthM === 0) return;
      const lastEdge = edges.at(-1);
      if (lastEdge && lastEdge.segmentIndex !== segmentIndex) {
        gaps.push({ distanceM: startM, start: lastEdge.end, end: start });
      }
      edges.push({ start, end, startM, lengthM, segmentIndex });
    });
  });
  const origin = getCoordinates(firstPoint);
  // A route that starts at its destination has no length.
  edges[0] ??= { start: origin, end: origin, startM: 0, lengthM: 0, segmentIndex: 0 };

  const lonScale = computeLonScale(origin);
  const index = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    index.add(
      Math.min(start.lon, end.lon) * lonScale,
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon) * lonScale,
      Math.max(start.lat, end.lat),
    );
  }
  index.finish();
  const edgeStartsM = edges.map(({ startM }) => startM);
  return { lengthM: getLengthM(segments), edges, edgeStartsM, gaps, index, lonScale };
}

/** Returns where the perpendicular from `position` falls: 0 at the start, 1 at the end. */
function computeRatio({ start, end }: Edge, position: Coordinates, lonScale: number): number {
  const stepX = (end.lon - start.lon) * lonScale;
  const stepY = end.lat - start.lat;
  const dot = (position.lon - start.lon) * lonScale * stepX + (position.lat - start.lat) * stepY;
  return dot / (stepX ** 2 + stepY ** 2 || 1);
}

function interpolateEdge({ start, end }: Edge, ratio: number): Coordinates {
  return {
    lon: start.lon + ratio * (end.lon - start.lon),
    lat: start.lat + ratio * (end.lat - start.lat),
  };
}

function projectOnEdge(edge: Edge, position: Coordinates, lonScale: number): Projection {
  const ratio = clampValue(computeRatio(edge, position, lonScale), 0, 1);
  const { lon, lat } = interpolateEdge(edge, ratio);
  const offsetDeg = Math.sqrt(((position.lon - lon) * lonScale) ** 2 + (position.lat - lat) ** 2);
  const distanceM = edge.startM + ratio * edge.lengthM;
  return { lon, lat, distanceM, offsetM: offsetDeg * METERS_PER_DEGREE };
}

/** Returns each local minimum of the distance to `position` within `radiusM`: one or more per pass. */
export function listProjections(
  { edges, index, lonScale: indexLonScale }: IndexedLine,
  position: Coordinates,
  radiusM: number,
): Projection[] {
  const lonScale = computeLonScale(position);
  const [x, y] = [position.lon * indexLonScale, position.lat];
  const radiusY = radiusM / METERS_PER_DEGREE;
  const radiusX = (radiusY * indexLonScale) / lonScale;
  const projections: Projection[] = [];
  for (const edgeIndex of index.search(x - radiusX, y - radiusY, x + radiusX, y + radiusY)) {
    const [previous, edge, next] = [edges[edgeIndex - 1], edges[edgeIndex], edges[edgeIndex + 1]];
    if (!edge) continue;
    // A shared vertex belongs to the edge before it, and counts unless the next edge gets closer.
    const ratio = computeRatio(edge, position, lonScale);
    if (ratio < 0 && previous?.segmentIndex === edge.segmentIndex) continue;
    const isBeforeNext = ratio > 1 && next?.segmentIndex === edge.segmentIndex;
    if (isBeforeNext && computeRatio(next, position, lonScale) >= 0) continue;
    const projection = projectOnEdge(edge, position, lonScale);
    if (projection.offsetM <= radiusM) projections.push(projection);
  }
  return projections;
}

/** Of the passes within `radiusM` of `position`, returns the nearest along the line to `distanceM`. */
export function findNearestPass(
  line: IndexedLine,
  position: Coordinates,
  radiusM: number,
  distanceM: number,
): Projection | undefined {
  const getCostM = (pass: Projection): number =>
    Math.abs(pass.distanceM - distanceM) + PASS_OFFSET_WEIGHT * pass.offsetM;
  return listProjections(line, position, radiusM).sort(
    (left, right) => getCostM(left) - getCostM(right),
  )[0];
}

export function findNearestPoint(line: IndexedLine, position: Coordinates): Coordinates {
  const lonScale = computeLonScale(position);
  const { lon, lat } = line.index
    .neighbors(position.lon * line.lonScale, position.lat, NEAREST_EDGE_COUNT)
    .map((edgeIndex) => projectOnEdge(line.edges[edgeIndex] as Edge, position, lonScale))
    .reduce((nearest, other) => (other.offsetM < nearest.offsetM ? other : nearest));
  return { lon, lat };
}

/** Returns the point at `distanceM`, clamped to the line's ends, and the line's direction there. */
export function getPoseAtDistance(
  { edges, edgeStartsM }: IndexedLine,
  distanceM: number,
): { point: Coordinates; bearingDeg: number } {
  const edge = edges[findIndexAtDistance(edgeStartsM, distanceM)] as Edge;
  const ratio = clampValue((distanceM - edge.startM) / (edge.lengthM || 1), 0, 1);
  return {
    point: interpolateEdge(edge, ratio),
    bearingDeg: computeBearingDeg(edge.start, edge.end),
  };
}
