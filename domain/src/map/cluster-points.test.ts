import { expect, test } from 'vitest';

import { createSeededRandom } from '../random/seeded-random';
import { computeVisibleBoundingBox } from './camera';
import { clusterPoints } from './cluster-points';
import { createPointSet } from './point-set';

test('the quadtree gives the same clusters as a scan of every point', () => {
  const getFraction = createSeededRandom(1);
  const center = { lon: 2.8, lat: 46.5 };
  // The first 100 points share a position.
  const computeOffset = (index) => (index < 100 ? 0 : 4 * (2 * getFraction() - 1) ** 5);
  const points = createPointSet(
    5000,
    (index) => ({
      lon: center.lon + computeOffset(index),
      lat: center.lat + computeOffset(index),
      weatherScore: (index % 5) - 1,
    }),
    String,
  );
  const singleLeaf = { ...points.rootNode, children: null };

  for (let zoom = 0; zoom <= 20; zoom += 1.25) {
    const bbox = computeVisibleBoundingBox({ center, zoom }, { width: 390, height: 780 });
    const expectedClusters = clusterPoints({ ...points, rootNode: singleLeaf }, bbox, zoom);
    expect(expectedClusters).not.toEqual([]);
    expect(clusterPoints(points, bbox, zoom)).toEqual(
      expectedClusters.map((cluster) => ({
        ...cluster,
        lon: expect.closeTo(cluster.lon, 9),
        lat: expect.closeTo(cluster.lat, 9),
      })),
    );
  }
});
