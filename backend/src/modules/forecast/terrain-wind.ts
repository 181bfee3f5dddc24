import { clampValue } from '@vadrouille/domain/math/clamp-value';

import type { Exposure } from '../climate/exposure';
import type { ForecastModel } from './forecast-models';
import { interpolateLevels } from './pressure-levels';

/** The logarithm of the speed-up per unit of each term, rounded from the climate model's wind. */
const SPEED_UP_WEIGHTS = { height: 0.45, cape: 0.1 };
/** The share of the speed-up that a model misses. AROME's terrain has most ridges and capes. */
const UNRESOLVED_SHARES: Record<ForecastModel, number> = { ifs: 1, arome: 0.3 };
/** No station is as prominent as a high summit, so the fit is not extrapolated further. */
const MAX_SPEED_UP = 3;

/** A smaller height above the surroundings is within the error of the relief. */
const MIN_HEIGHT_M = 50;
const HEIGHT_SCALE_M = 150;
/** A coast counts as a cape in proportion to its altitude, up to this one. */
const FULL_CAPE_ELEVATION_M = 20;

/** The share of the free air's speed grows with a point's height above its surroundings. */
const FREE_AIR = { fullHeightM: 500, maxShare: 0.85, maxRatio: 1.2 };

/** How a model's wind becomes that of one point. */
export interface WindAdjustment {
  speedUp: number;
  freeAirShare: number;
  elevationM: number;
}

export const NO_WIND_ADJUSTMENT: WindAdjustment = { speedUp: 1, freeAirShare: 0, elevationM: 0 };

/** Returns 1 in a plain, in a valley and on a beach, which keep the model's wind. */
export function computeSpeedUp(model: ForecastModel, exposure: Exposure): number {
  const height = Math.asinh(Math.max(0, exposure.localHeightM - MIN_HEIGHT_M) / HEIGHT_SCALE_M);
  const cape =
    Math.sqrt(exposure.coastShare) * clampValue(exposure.elevationM / FULL_CAPE_ELEVATION_M, 0, 1);
  const speedUp = Math.exp(SPEED_UP_WEIGHTS.height * height + SPEED_UP_WEIGHTS.cape * cape);
  return Math.min(speedUp, MAX_SPEED_UP) ** UNRESOLVED_SHARES[model];
}

export function createWindAdjustment(model: ForecastModel, exposure: Exposure): WindAdjustment {
  const { fullHeightM, maxShare } = FREE_AIR;
  const heightFraction = (exposure.localHeightM - MIN_HEIGHT_M) / (fullHeightM - MIN_HEIGHT_M);
  return {
    speedUp: computeSpeedUp(model, exposure),
    freeAirShare: maxShare * clampValue(heightFraction, 0, 1),
    elevationM: exposure.elevationM,
  };
}

/** `listLevelWindsKmh` returns one speed per pressure level, or zeros when no run has them. */
export function adjustWind(
  { speedUp, freeAirShare, elevationM }: WindAdjustment,
  surfaceWindKmh: number,
  listLevelWindsKmh: () => number[],
): number {
  const freeAirKmh = freeAirShare > 0 ? interpolateLevels(listLevelWindsKmh(), elevationM) : 0;
  // Terrain exposes a point to the free air, and cannot make its wind much faster than that.
  const exposedKmh = Math.min(surfaceWindKmh * speedUp, freeAirKmh * FREE_AIR.maxRatio || Infinity);
  return Math.max(surfaceWindKmh, exposedKmh, freeAirKmh * freeAirShare);
}
