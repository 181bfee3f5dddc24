import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { readRegionalLakes, readRegionalLand } from './bundled-geography';
import { createSeaDistanceFunction, type SeaDistanceFunction } from './sea-distance';
import { createWaterCrossingTest, type WaterCrossingTest } from './water-crossing';

let seaDistanceFunction: SeaDistanceFunction | undefined;
let waterCrossingTest: WaterCrossingTest | undefined;

/**
 * Builds both indexes, which blocks the event loop for about 0.3 s. A server calls it before it
 * listens. Any other process builds an index on its first use.
 */
export function loadShorelines(): void {
  const lands = readRegionalLand();
  seaDistanceFunction ??= createSeaDistanceFunction(lands);
  waterCrossingTest ??= createWaterCrossingTest(lands, readRegionalLakes());
}

/** Returns the distance from a position in France to the coastline, within a few hundred metres. */
export function computeSeaDistanceM(position: Coordinates): number {
  seaDistanceFunction ??= createSeaDistanceFunction(readRegionalLand());
  return seaDistanceFunction(position);
}

export function crossesWater(from: Coordinates, to: Coordinates): boolean {
  waterCrossingTest ??= createWaterCrossingTest(readRegionalLand(), readRegionalLakes());
  return waterCrossingTest(from, to);
}
