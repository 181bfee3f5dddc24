import type { BoundingBox } from '../geo/coordinates';
import { type Cluster, CLUSTER_MAX_COUNT } from './clusters';
import { computeWorldSize, projectCoordinates } from './mercator';
import { PointGroup } from './point-group';
import type { PointSet } from './point-set';
import type { PointNode } from './point-tree';

const CELL_SIZE_PX = 32;
/**
 * Cell borders move by up to this distance, onto borders of the quadtree. The number of nodes that a
 * view reads then depends on its size, and not on the number of points.
 */
const MAX_BORDER_SHIFT_PX = 8;
/** Smallest distances between markers. A cluster's marker is wider than a pin. */
const PIN_SPACING_PX = 48;
const CLUSTER_SPACING_PX = 64;
/** A larger box is clustered at the zoom where its longer side has this length. */
const MAX_VIEW_SIZE_PX = 4096;
/** The size at which clustering starts. The work of one pass grows with the square of the size. */
const INITIAL_VIEW_SIZE_PX = 1024;
/** Scale applied to the world while a view has more than `CLUSTER_MAX_COUNT` clusters. */
const RETRY_SCALE = 0.75;

function groupByCell(pointSet: PointSet, bbox: BoundingBox, worldSize: number): PointGroup[] {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const scale = worldSize / CELL_SIZE_PX;
  const min = projectCoordinates({ lon: minLon, lat: maxLat });
  const max = projectCoordinates({ lon: maxLon, lat: minLat });
  const snapSize = 2 ** Math.floor(Math.log2(MAX_BORDER_SHIFT_PX / worldSize));
  const getAxisIndex = (position: number): number =>
    Math.floor(Math.floor(position / snapSize) * snapSize * scale);
  const firstColumn = getAxisIndex(min.x);
  const firstRow = getAxisIndex(min.y);
  const columnCount = getAxisIndex(max.x) - firstColumn + 1;
  const rowCount = getAxisIndex(max.y) - firstRow + 1;

  const cells = new Array<PointGroup | undefined>(columnCount * rowCount);
  const getCellIndex = (x: number, y: number): number =>
    (getAxisIndex(y) - firstRow) * columnCount + getAxisIndex(x) - firstColumn;
  const isInView = (lon: number, lat: number): boolean =>
    lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
  const isInOneCell = (position: number, size: number): boolean =>
    size <= snapSize || getAxisIndex(position) === getAxisIndex(position + size - snapSize);

  function addNode({ totals, x, y, size, children, points, start, end }: PointNode): void {
    if (totals.maxLon < minLon || totals.minLon > maxLon) return;
    if (totals.maxLat < minLat || totals.minLat > maxLat) return;
    if (
      isInOneCell(x, size) &&
      isInOneCell(y, size) &&
      isInView(totals.minLon, totals.minLat) &&
      isInView(totals.maxLon, totals.maxLat)
    ) {
      (cells[getCellIndex(x, y)] ??= new PointGroup()).addGroup(totals);
    } else if (children) {
      for (const child of children) addNode(child);
    } else if (points) {
      const { lons, lats, xs, ys } = points;
      for (let index = start; index < end; index++) {
        if (!isInView(lons[index]!, lats[index]!)) continue;
        (cells[getCellIndex(xs[index]!, ys[index]!)] ??= new PointGroup()).addPoint(points, index);
      }
    }
  }

  addNode(pointSet.rootNode);
  return cells.filter((cell) => cell !== undefined);
}

/** Merges each cell into the nearest larger one that is too close. Null if too many remain. */
function mergeCells(cells: PointGroup[], worldSize: number): PointGroup[] | null {
  const groups: { group: PointGroup; x: number; y: number }[] = [];
  for (const cell of cells.sort((left, right) => right.pointCount - left.pointCount)) {
    const x = cell.x * worldSize;
    const y = cell.y * worldSize;
    let nearestGroup: PointGroup | undefined;
    let nearestSquaredDistance = Infinity;
    for (const other of groups) {
      const spacing = other.group.pointCount > 1 ? CLUSTER_SPACING_PX : PIN_SPACING_PX;
      const squaredDistance = (other.x - x) ** 2 + (other.y - y) ** 2;
      if (squaredDistance >= spacing ** 2 || squaredDistance >= nearestSquaredDistance) continue;
      nearestGroup = other.group;
      nearestSquaredDistance = squaredDistance;
    }
    if (nearestGroup) nearestGroup.mergeGroup(cell);
    else if (groups.push({ group: cell, x, y }) > CLUSTER_MAX_COUNT) return null;
  }
  return groups.map(({ group }) => group);
}

/** Puts each point inside `bbox` in exactly one of at most `CLUSTER_MAX_COUNT` clusters. */
export function clusterPoints(points: PointSet, bbox: BoundingBox, zoom: number): Cluster[] {
  const min = projectCoordinates({ lon: bbox[0], lat: bbox[3] });
  const max = projectCoordinates({ lon: bbox[2], lat: bbox[1] });
  const viewSize = Math.max(max.x - min.x, max.y - min.y);
  const groupPoints = (size: number): PointGroup[] | null =>
    mergeCells(groupByCell(points, bbox, size), size);

  const largerWorldSizes: number[] = [];
  let worldSize = Math.min(computeWorldSize(zoom), MAX_VIEW_SIZE_PX / viewSize);
  for (; worldSize * viewSize > INITIAL_VIEW_SIZE_PX; worldSize *= RETRY_SCALE) {
    largerWorldSizes.push(worldSize);
  }
  // A larger size is tried only while the clusters fit, so every pass has few occupied cells.
  let groups: PointGroup[] | null = null;
  for (const size of [worldSize, ...largerWorldSizes.reverse()]) {
    const finerGroups = groupPoints(size);
    if (!finerGroups) break;
    groups = finerGroups;
  }
  while (!groups) groups = groupPoints((worldSize *= RETRY_SCALE));
  return groups.map((group) => group.createCluster());
}
