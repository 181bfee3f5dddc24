import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

// Written by `scripts/generate-geoid-grid.mjs`.
import geoidGrid from './geoidGrid.json';

function interpolateAtIndex(fractionalIndex: number, getValue: (index: number) => number): number {
  const index = Math.floor(fractionalIndex);
  const weight = fractionalIndex - index;
  return (1 - weight) * getValue(index) + weight * getValue(index + 1);
}

/** Returns the height of sea level above the WGS 84 ellipsoid, or undefined far from France. */
export function getGeoidHeightM({ lon, lat }: Coordinates): number | undefined {
  const { minLon, minLat, stepDeg, heightsM } = geoidGrid;
  const heightM = interpolateAtIndex((lat - minLat) / stepDeg, (rowIndex) =>
    interpolateAtIndex((lon - minLon) / stepDeg, (index) => heightsM[rowIndex]?.[index] ?? NaN),
  );
  return Number.isNaN(heightM) ? undefined : heightM;
}
