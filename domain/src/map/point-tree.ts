import { PointGroup } from './point-group';
import type { PointArrays } from './point-set';

const MAX_LEAF_POINT_COUNT = 32;
/** About 60 cm. Ends the subdivision of points that share a position. */
const MIN_NODE_SIZE = 2 ** -26;

export interface PointNode {
  totals: PointGroup;
  /** With `y` and `size`, the square that contains the node's points. */
  x: number;
  y: number;
  size: number;
  /** The node's range in `PointTree.pointIndexes`. `end` is exclusive. */
  start: number;
  end: number;
  /** The quadrants that have points. Null in a leaf. */
  children: PointNode[] | null;
}

/** A quadtree over the Web Mercator square, in which each node has the totals of its points. */
export interface PointTree {
  pointIndexes: Uint32Array;
  root: PointNode;
}

export function buildPointTree(points: PointArrays): PointTree {
  const pointIndexes = new Uint32Array(points.xs.length).map((_, index) => index);

  /** Moves the points whose value is below `pivot` first, and returns the offset of the others. */
  function partitionRange(start: number, end: number, values: Float64Array, pivot: number): number {
    let boundary = start;
    for (let offset = start; offset < end; offset++) {
      const index = pointIndexes[offset]!;
      if (values[index]! >= pivot) continue;
      pointIndexes[offset] = pointIndexes[boundary]!;
      pointIndexes[boundary++] = index;
    }
    return boundary;
  }

  function buildNode(start: number, end: number, x: number, y: number, size: number): PointNode {
    const totals = new PointGroup();
    if (end - start <= MAX_LEAF_POINT_COUNT || size <= MIN_NODE_SIZE) {
      for (let offset = start; offset < end; offset++)
        totals.addPoint(points, pointIndexes[offset]!);
      return { totals, x, y, size, start, end, children: null };
    }
    const halfSize = size / 2;
    const middle = partitionRange(start, end, points.ys, y + halfSize);
    const offsets = [
      start,
      partitionRange(start, middle, points.xs, x + halfSize),
      middle,
      partitionRange(middle, end, points.xs, x + halfSize),
      end,
    ];
    const children: PointNode[] = [];
    for (let quadrant = 0; quadrant < 4; quadrant++) {
      if (offsets[quadrant] === offsets[quadrant + 1]) continue;
      const childX = x + (quadrant % 2) * halfSize;
      const childY = y + Math.floor(quadrant / 2) * halfSize;
      const child = buildNode(offsets[quadrant]!, offsets[quadrant + 1]!, childX, childY, halfSize);
      totals.addGroup(child.totals);
      children.push(child);
    }
    return { totals, x, y, size, start, end, children };
  }

  return { pointIndexes, root: buildNode(0, pointIndexes.length, 0, 0, 1) };
}
