import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { computeSeaDistanceM } from '../shorelines';
import type { ParsedName } from './parse-name';

/** A feature that an elevation model misplaces: on the sea below it, or on the slopes above it. */
export type Landform = 'sea_cliff' | 'valley_floor';

/** Metres. Farther inland, a "pointe" is a summit. */
const SEA_CLIFF_MAX_DISTANCE_M = 1000;

export function findLandform(
  { kind, noun }: ParsedName,
  position: Coordinates,
): Landform | undefined {
  if (noun === 'pont' || noun === 'gorges' || noun === 'canyon' || noun === 'defile')
    return 'valley_floor';
  const isCliff = kind === 'headland' || noun === 'falaise' || noun === 'falaises';
  return isCliff && computeSeaDistanceM(position) <= SEA_CLIFF_MAX_DISTANCE_M
    ? 'sea_cliff'
    : undefined;
}
