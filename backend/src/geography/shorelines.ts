import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { readRegionalLakes, readRegionalLand } from './bundled-geography';
import { createIslandExtentFinder, type IslandExtentFinder } from './islands';
import { createSeaDistanceFunction, type SeaDistanceFunction } from './sea-distance';
import { createWaterCrossingTest, type WaterCrossingTest } from './water-crossing';

let seaDistanceFunction: SeaDistanceFunction | undefined;
let waterCrossingTest: WaterCrossingTest | undefined;
let islandExtentFinder: IslandExtentFinder | undefined;

/**
 * Builds the indexes, which blocks the event loop for about 0.3 s. A server calls it before it
 * listens. Any other process builds an index on its first use.
 */
export function loadShorelines(): void {
  const lands = readRegionalLand();
  seaDistanceFunction ??= createSeaDistanceFunction(lands);
  waterCrossingTest ??= createWaterCrossingTest(lands, readRegionalLakes());
  islandExtentFinder ??= createIslandExtentFinder(lands);
}

/** Returns the distance from a position in France to the coastline, within a few hundred metres. */
export function computeSeaDistanceM(position: Coordinates): number {
  seaDistanceFunction ??= createSeaDistanceFunction(readRegionalLand());
  return seaDistanceFunction(position);
}

/** Returns undefined on the mainland, and on an islet that the outlines lack or join to it. */
export function findIslandExtentM(position: Coordinates): number | undefined {
  islandExtentFinder ??= createIslandExtentFinder(readRegionalLand());
  return islandExtentFinder(position);
}

export function crossesWater(from: Coordinates, to: Coordinates): boolean {
  waterCrossingTest ??= createWaterCrossingTest(readRegionalLand(), readRegionalLakes());
  return waterCrossingTest(from, to);
}
