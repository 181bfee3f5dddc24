import {
  type BoundingBox,
  computeBoundingBox,
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
  METERS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { pairs } from 'd3-array';
import Flatbush from 'flatbush';
import type { Feature, Polygon } from 'geojson';

type Vertex = [lon: number, lat: number];

/** Covers France. Its whole western side is at sea, so a westward ray always ends in water. */
const SHORE_BBOX: BoundingBox = [-10, 41, 10, 51.3];

const SAMPLE_SPACING_M = 100;
/** Nearer than this to a shore, a line may only be following a beach. */
const OPEN_WATER_DEGREES = 250 / METERS_PER_DEGREE;
/** Farther than this from every shore, a place at sea is on an island that the outlines lack. */
const FORESHORE_DEGREES = 500 / METERS_PER_DEGREE;

interface ShoreEdge {
  start: Vertex;
  end: Vertex;
  /** The index of its polygon. A lake has none. */
  landIndex: number | undefined;
}

export type WaterCrossingTest = (from: Coordinates, to: Coordinates) => boolean;

function listShoreEdges(lands: Feature<Polygon>[], lakes: Feature<Polygon>[]): ShoreEdge[] {
  return [...lands, ...lakes].flatMap(({ geometry }, index) =>
    (geometry.coordinates as Vertex[][])
      .flatMap((ring) => pairs(ring))
      .filter((ends) => ends.some(([lon, lat]) => isInBoundingBox({ lon, lat }, SHORE_BBOX)))
      .map(([start, end]): ShoreEdge => ({ start, end, landIndex: lands[index] && index })),
  );
}

/** The test is true for points on separate islands, or with a bay, an estuary or a lake between. */
export function createWaterCrossingTest(
  lands: Feature<Polygon>[],
  lakes: Feature<Polygon>[],
): WaterCrossingTest {
  const edges = listShoreEdges(lands, lakes);
  const tree = new Flatbush(edges.length);
  for (const { start, end } of edges) tree.add(...computeBoundingBox([start, end]));
  tree.finish();

  function listWesternEdges({ lon, lat }: Coordinates): ShoreEdge[] {
    return tree
      .search(SHORE_BBOX[0], lat, lon, lat)
      .map((index) => edges[index] as ShoreEdge)
      .filter(({ start, end }) => {
        const fraction = (lat - start[1]) / (end[1] - start[1]);
        return start[1] > lat !== end[1] > lat && start[0] + fraction * (end[0] - start[0]) < lon;
      });
  }

  function findLandIndex(point: Coordinates): number | undefined {
    const enclosingIndexes = new Set<number>();
    for (const { landIndex } of listWesternEdges(point)) {
      if (landIndex === undefined || enclosingIndexes.delete(landIndex)) continue;
      enclosingIndexes.add(landIndex);
    }
    const [nearestIndex = -1] = tree.neighbors(point.lon, point.lat, 1, FORESHORE_DEGREES);
    return [...enclosingIndexes][0] ?? edges[nearestIndex]?.landIndex;
  }

  function isOpenWater(point: Coordinates): boolean {
    return (
      listWesternEdges(point).length % 2 === 0 &&
      tree.neighbors(point.lon, point.lat, 1, OPEN_WATER_DEGREES).length === 0
    );
  }

  return (from, to) => {
    if (findLandIndex(from) !== findLandIndex(to)) return true;
    const sampleCount = Math.ceil(computeDistanceM(from, to) / SAMPLE_SPACING_M);
    const samples = Array.from({ length: sampleCount + 1 }, (_, index) =>
      isOpenWater({
        lon: from.lon + ((to.lon - from.lon) * index) / (sampleCount || 1),
        lat: from.lat + ((to.lat - from.lat) * index) / (sampleCount || 1),
      }),
    );
    // The water around either end is the place itself, such as a lake.
    return samples.slice(samples.indexOf(false), samples.lastIndexOf(false)).includes(true);
  };
}
