import { readRegionalLakes } from '@vadrouille/backend/geography/bundled-geography';
import {
  computeBoundingBox,
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import { isInPolygon } from '@vadrouille/domain/geo/polygon';

import { DEMO_LAKE_BBOX, DEMO_LAKE_RING } from './demo-lake';
import { interpolatePosition, type LakePredicate } from './junctions';

const SAMPLE_SPACING_M = 25;

function sampleLine(line: readonly Coordinates[]): Coordinates[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const length = Math.ceil(computeDistanceM(from, to) / SAMPLE_SPACING_M) || 1;
    return Array.from({ length }, (_, step) => interpolatePosition(from, to, step / length));
  });
}

export function createLakePredicate(): LakePredicate {
  const bundledLakes = readRegionalLakes()
    .map(({ geometry }) => geometry.coordinates[0] ?? [])
    .filter(
      (ring) => !ring.some(([lon = 0, lat = 0]) => isInBoundingBox({ lon, lat }, DEMO_LAKE_BBOX)),
    );
  const lakes = ([...bundledLakes, DEMO_LAKE_RING] as [lon: number, lat: number][][]).map(
    (polygon) => ({
      polygon,
      bbox: computeBoundingBox(polygon),
    }),
  );
  return (line) => {
    const [west, south, east, north] = computeBoundingBox(line.map(({ lon, lat }) => [lon, lat]));
    return lakes
      .filter(
        ({ bbox }) => bbox[0] <= east && bbox[1] <= north && bbox[2] >= west && bbox[3] >= south,
      )
      .some(({ polygon, bbox }) =>
        sampleLine(line).some(
          (point) => isInBoundingBox(point, bbox) && isInPolygon(point, polygon),
        ),
      );
  };
}
