import type { BoundingBox, Coordinates } from '../geo/coordinates';
import { type MercatorPoint, projectCoordinates } from './mercator';
import { UNKNOWN_WEATHER_SCORE } from './point-group';
import {
  buildPointTree,
  createParentNode,
  listQuadrants,
  type MapPoint,
  type PointNode,
  type PointSource,
  type Square,
} from './point-tree';

const WORLD_SQUARE: Square = { x: 0, y: 0, size: 1 };

/** The places that match one filter. Immutable. */
export interface PointSet {
  rootNode: PointNode;
  pointCount: number;
  extent: BoundingBox | null;
}

type IdentifiedPoint = MapPoint & { id: string };

/** Every point that is now at one position. */
interface PositionUpdate extends Coordinates, MercatorPoint {
  points: IdentifiedPoint[];
}

function wrapRootNode(rootNode: PointNode): PointSet {
  const { pointCount, minLon, minLat, maxLon, maxLat } = rootNode.totals;
  return { rootNode, pointCount, extent: pointCount > 0 ? [minLon, minLat, maxLon, maxLat] : null };
}

function drainGenerator<Result>(generator: Generator<void, Result>): Result {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

/** Yields between short steps, so that a server can handle requests during a large build. */
export function* createPointSetInSteps(source: PointSource): Generator<void, PointSet> {
  return wrapRootNode(yield* buildPointTree(source, WORLD_SQUARE));
}

export function createPointSet(
  pointCount: number,
  getPoint: PointSource['getPoint'],
  getId: PointSource['getId'],
): PointSet {
  return drainGenerator(createPointSetInSteps({ pointCount, getPoint, getId }));
}

function formatPositionKey({ lon, lat }: Coordinates): string {
  return `${lon},${lat}`;
}

function formatPoints(points: IdentifiedPoint[]): string {
  return points
    .map(
      ({ id, lon, lat, weatherScore = UNKNOWN_WEATHER_SCORE }) =>
        `${id} ${lon} ${lat} ${weatherScore}`,
    )
    .sort()
    .join();
}

function listLeafPoints({ points, start, end }: PointNode): IdentifiedPoint[] {
  if (!points) return [];
  return Array.from({ length: end - start }, (_, offset) => ({
    id: points.getId(points.sourceIndexes[start + offset]!),
    lon: points.lons[start + offset]!,
    lat: points.lats[start + offset]!,
    weatherScore: points.weatherScores[start + offset]!,
  }));
}

function buildSubtree(points: IdentifiedPoint[], square: Square): PointNode {
  const source: PointSource = {
    pointCount: points.length,
    getPoint: (index) => points[index]!,
    getId: (index) => points[index]!.id,
  };
  return drainGenerator(buildPointTree(source, square));
}

function updateLeaf(leaf: PointNode, updates: PositionUpdate[]): PointNode {
  const isUpdated = (point: Coordinates): boolean =>
    updates.some(({ lon, lat }) => lon === point.lon && lat === point.lat);
  const oldPoints = listLeafPoints(leaf);
  const newPoints = updates.flatMap(({ points }) => points);
  // A rebuilt leaf has arrays of its own, which take more memory than a range of shared ones.
  if (formatPoints(newPoints) === formatPoints(oldPoints.filter(isUpdated))) return leaf;
  return buildSubtree([...oldPoints.filter((point) => !isUpdated(point)), ...newPoints], leaf);
}

function updateNode(node: PointNode, updates: PositionUpdate[]): PointNode {
  const { children } = node;
  if (updates.length === 0) return node;
  if (!children) return updateLeaf(node, updates);
  const getQuadrantIndex = ({ x, y }: MercatorPoint): number =>
    (x < node.x + node.size / 2 ? 0 : 1) + (y < node.y + node.size / 2 ? 0 : 2);
  const newChildren = listQuadrants(node).map((quadrant, index) =>
    updateNode(
      children.find((child) => getQuadrantIndex(child) === index) ?? buildSubtree([], quadrant),
      updates.filter((update) => getQuadrantIndex(update) === index),
    ),
  );
  return createParentNode(node, newChildren);
}

/**
 * Returns a set whose points at `positions` are those of `source`, each of which must be at one of
 * `positions`. It shares every unchanged node with `pointSet`.
 */
export function replacePoints(
  pointSet: PointSet,
  positions: readonly Coordinates[],
  source: PointSource,
): PointSet {
  const updateByKey = new Map<string, PositionUpdate>();
  for (const position of positions) {
    const update = { ...position, ...projectCoordinates(position), points: [] };
    updateByKey.set(formatPositionKey(position), update);
  }
  for (let index = 0; index < source.pointCount; index++) {
    const point = { ...source.getPoint(index), id: source.getId(index) };
    updateByKey.get(formatPositionKey(point))!.points.push(point);
  }
  return wrapRootNode(updateNode(pointSet.rootNode, [...updateByKey.values()]));
}
