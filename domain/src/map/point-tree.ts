import { PointGroup } from './point-group';
import type { PointArrays } from './point-set';

const MAX_LEAF_POINT_COUNT = 32;
/** About 60 cm. Ends the subdivision of points that share a position. */
const MIN_NODE_SIZE = 2 ** -26;

/** A node of a quadtree over the Web Mercator square. */
export interface PointNode {
  totals: PointGroup;
  /** With `y` and `size`, the square that contains the node's points. */
  x: number;
  y: number;
  size: number;
  /** The node's range in the point arrays. `end` is exclusive. */
  start: number;
  end: number;
  /** The quadrants that have points. Null in a leaf. */
  children: PointNode[] | null;
}

function swapValues(values: Record<number, number>, left: number, right: number): void {
  const value = values[left]!;
  values[left] = values[right]!;
  values[right] = value;
}

/** Reorders `points`, so that those of each node are contiguous, and returns the root. */
export function buildPointTree(points: PointArrays): PointNode {
  const arrays: PointArrays[keyof PointArrays][] = Object.values(points);

  /** Moves the points whose value is below `pivot` first, and returns the index of the others. */
  function partitionRange(start: number, end: number, values: Float64Array, pivot: number): number {
    let left = start;
    let right = end - 1;
    while (left <= right) {
      if (values[left]! < pivot) left++;
      else if (values[right]! < pivot) for (const array of arrays) swapValues(array, left, right);
      else right--;
    }
    return left;
  }

  function buildNode(start: number, end: number, x: number, y: number, size: number): PointNode {
    const totals = new PointGroup();
    if (end - start <= MAX_LEAF_POINT_COUNT || size <= MIN_NODE_SIZE) {
      for (let index = start; index < end; index++) totals.addPoint(points, index);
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

  return buildNode(0, points.xs.length, 0, 0, 1);
}
