import { expect, test } from 'vitest';

import { createSeededRandom } from '../random/seeded-random';
import { computeVisibleBoundingBox } from './camera';
import { clusterPoints } from './cluster-points';
import { createPointSet, replacePoints } from './point-set';

const CENTER = { lon: 2.8, lat: 46.5 };

/** The first 100 points share a position and an id. */
function generatePoints(seed, pointCount) {
  const getFraction = createSeededRandom(seed);
  const computeOffset = (index) => (index < 100 ? 0 : 4 * (2 * getFraction() - 1) ** 3);
  return Array.from({ length: pointCount }, (_, index) => ({
    id: index < 100 ? 'center' : `${seed}-${index}`,
    lon: CENTER.lon + computeOffset(index),
    lat: CENTER.lat + computeOffset(index),
    weatherScore: (index % 5) - 1,
  }));
}

function createSource(points) {
  return {
    pointCount: points.length,
    getPoint: (index) => points[index],
    getId: (index) => points[index].id,
  };
}

function buildPointSet(points) {
  const { pointCount, getPoint, getId } = createSource(points);
  return createPointSet(pointCount, getPoint, getId);
}

function expectSameClusters(pointSet, expectedSet) {
  expect(pointSet.extent).toEqual(expectedSet.extent);
  for (let zoom = 0; zoom <= 20; zoom += 1.25) {
    const bbox = computeVisibleBoundingBox({ center: CENTER, zoom }, { width: 390, height: 780 });
    const expectedClusters = clusterPoints(expectedSet, bbox, zoom);
    expect(expectedClusters).not.toEqual([]);
    expect(clusterPoints(pointSet, bbox, zoom)).toEqual(
      expectedClusters.map((cluster) => ({
        ...cluster,
        lon: expect.closeTo(cluster.lon, 9),
        lat: expect.closeTo(cluster.lat, 9),
      })),
    );
  }
}

test('the quadtree gives the same clusters as a scan of every point', () => {
  const pointSet = buildPointSet(generatePoints(1, 5000));
  let leaf = pointSet.rootNode;
  while (leaf.children) leaf = leaf.children[0];
  const rootNode = { ...pointSet.rootNode, children: null, points: leaf.points, end: 5000 };

  expectSameClusters(pointSet, { ...pointSet, rootNode });
});

test.each([0, 5000])('replacing points in a set of %i equals building it again', (pointCount) => {
  const initialPoints = generatePoints(1, pointCount);
  const initialSet = buildPointSet(initialPoints);
  let [points, pointSet] = [initialPoints, initialSet];

  for (const seed of [2, 3, 4]) {
    const removedPoints = points.filter(
      ({ id, lon }, index) => id === 'center' || lon > 5 || index % 7 === 0,
    );
    const rescoredPoints = removedPoints.slice(-20).map((point) => ({ ...point, weatherScore: 3 }));
    const addedPoints = [...generatePoints(seed, 400), ...rescoredPoints];
    const positions = [...removedPoints, ...addedPoints];
    pointSet = replacePoints(pointSet, positions, createSource(addedPoints));
    points = [...points.filter((point) => !removedPoints.includes(point)), ...addedPoints];

    expectSameClusters(pointSet, buildPointSet(points));
  }
  expect(initialSet.rootNode.totals.pointCount).toBe(pointCount);
  expect(replacePoints(pointSet, points, createSource([]))).toMatchObject({
    pointCount: 0,
    extent: null,
  });
});

test('a dense box at any zoom reads no more nodes than on a screen of 1,024 px', () => {
  const pointSet = buildPointSet(generatePoints(1, 50_000));
  let readCount = 0;
  const instrumentNode = (node) => ({
    ...node,
    children: node.children?.map(instrumentNode),
    get totals() {
      readCount++;
      return node.totals;
    },
  });
  const instrumentedSet = { ...pointSet, rootNode: instrumentNode(pointSet.rootNode) };
  const bbox = computeVisibleBoundingBox(
    { center: CENTER, zoom: 7.5 },
    { width: 1023, height: 1023 },
  );
  const countNodeReads = (zoom) => {
    readCount = 0;
    expect(clusterPoints(instrumentedSet, bbox, zoom).length).toBeGreaterThan(50);
    return readCount;
  };

  expect(countNodeReads(16)).toBeLessThanOrEqual(countNodeReads(7.5));
});
