import type { Coordinates } from '../geo/coordinates';
import { type MercatorPoint, projectCoordinates } from './mercator';
import { type PointArrays, PointGroup, UNKNOWN_WEATHER_SCORE } from './point-group';

const MAX_LEAF_POINT_COUNT = 32;
/** About 60 cm. Ends the subdivision of points that share a position. */
const MIN_NODE_SIZE = 2 ** -26;
/** A build yields after reading about this many points. */
const STEP_POINT_COUNT = 4096;

export type MapPoint = Coordinates & { weatherScore?: number };

export interface PointSource {
  pointCount: number;
  getPoint: (index: number) => MapPoint;
  getId: (index: number) => string;
}

/** A part of the Web Mercator square. `x` and `y` are its north-west corner. */
export interface Square extends MercatorPoint {
  size: number;
}

/** A node of a quadtree. */
export interface PointNode extends Square {
  totals: PointGroup;
  /** The quadrants that have points. Null in a leaf. */
  children: PointNode[] | null;
  /** The arrays that contain a leaf's points, from `start` to before `end`. Null in other nodes. */
  points: PointArrays | null;
  start: number;
  end: number;
}

/** From west to east, then from north to south. */
export function listQuadrants({ x, y, size }: Square): Square[] {
  const halfSize = size / 2;
  return [
    { x, y, size: halfSize },
    { x: x + halfSize, y, size: halfSize },
    { x, y: y + halfSize, size: halfSize },
    { x: x + halfSize, y: y + halfSize, size: halfSize },
  ];
}

export function createParentNode({ x, y, size }: Square, quadrantNodes: PointNode[]): PointNode {
  const children = quadrantNodes.filter((node) => node.totals.pointCount > 0);
  const totals = new PointGroup();
  for (const child of children) totals.addGroup(child.totals);
  return { x, y, size, totals, children, points: null, start: 0, end: 0 };
}

function swapValues(values: Record<number, number>, left: number, right: number): void {
  const value = values[left]!;
  values[left] = values[right]!;
  values[right] = value;
}

/** Moves the points whose value is below `pivot` first, and returns the index of the others. */
function* partitionRange(
  points: PointArrays,
  [start, end]: [number, number],
  values: Float64Array,
  pivot: number,
): Generator<void, number> {
  const { lons, lats, xs, ys, weatherScores, sourceIndexes } = points;
  const arrays = [lons, lats, xs, ys, weatherScores, sourceIndexes];
  let left = start;
  let right = end - 1;
  for (let stepCount = 1; left <= right; stepCount++) {
    if (stepCount % STEP_POINT_COUNT === 0) yield;
    if (values[left]! < pivot) left++;
    else if (values[right]! < pivot) for (const array of arrays) swapValues(array, left, right);
    else right--;
  }
  return left;
}

/** Reorders a range of `points`, so that those of each leaf are contiguous. */
function* buildNode(
  points: PointArrays,
  [start, end]: [number, number],
  square: Square,
): Generator<void, PointNode> {
  const { x, y, size } = square;
  if (end - start <= MAX_LEAF_POINT_COUNT || size <= MIN_NODE_SIZE) {
    const totals = new PointGroup();
    for (let index = start; index < end; index++) totals.addPoint(points, index);
    return { x, y, size, totals, children: null, points, start, end };
  }
  const middle = yield* partitionRange(points, [start, end], points.ys, y + size / 2);
  const offsets = [
    start,
    yield* partitionRange(points, [start, middle], points.xs, x + size / 2),
    middle,
    yield* partitionRange(points, [middle, end], points.xs, x + size / 2),
    end,
  ];
  if (end - start >= STEP_POINT_COUNT) yield;
  const quadrantNodes: PointNode[] = [];
  for (const [index, quadrant] of listQuadrants(square).entries()) {
    quadrantNodes.push(yield* buildNode(points, [offsets[index]!, offsets[index + 1]!], quadrant));
  }
  return createParentNode(square, quadrantNodes);
}

/** Builds the quadtree of points that are all in `square`, and yields between steps. */
export function* buildPointTree(
  { pointCount, getPoint, getId }: PointSource,
  square: Square,
): Generator<void, PointNode> {
  const points: PointArrays = {
    lons: new Float64Array(pointCount),
    lats: new Float64Array(pointCount),
    xs: new Float64Array(pointCount),
    ys: new Float64Array(pointCount),
    weatherScores: new Int8Array(pointCount),
    sourceIndexes: new Uint32Array(pointCount),
    getId,
  };
  for (let index = 0; index < pointCount; index++) {
    const point = getPoint(index);
    const { x, y } = projectCoordinates(point);
    points.lons[index] = point.lon;
    points.lats[index] = point.lat;
    points.xs[index] = x;
    points.ys[index] = y;
    points.weatherScores[index] = point.weatherScore ?? UNKNOWN_WEATHER_SCORE;
    points.sourceIndexes[index] = index;
    if ((index + 1) % STEP_POINT_COUNT === 0) yield;
  }
  return yield* buildNode(points, [0, pointCount], square);
}
