import { clampValue } from '@vadrouille/domain/math/clamp-value';

import type { Exposure } from '../climate/exposure';
import type { ForecastModel } from './forecast-models';
import { interpolateLevels } from './pressure-levels';

/** The logarithm of the speed-up per unit of each term. A finer model resolves more of it. */
const SPEED_UP_WEIGHTS: Record<ForecastModel, SpeedUpTerms> = {
  ifs: { height: 0.4, sea: 0.4 },
  arome: { height: 0.2, sea: 0.2 },
};

/** The share of the free air's speed grows with a point's height above its surroundings. */
const FREE_AIR = { minHeightM: 50, fullHeightM: 500, maxShare: 0.85 };

export interface SpeedUpTerms {
  height: number;
  sea: number;
}

/** How a model's wind becomes that of one point. */
export interface WindAdjustment {
  speedUp: number;
  freeAirShare: number;
  elevationM: number;
}

export const NO_WIND_ADJUSTMENT: WindAdjustment = { speedUp: 1, freeAirShare: 0, elevationM: 0 };

/** Both are 0 in a plain or a valley, which keeps the model's wind. */
export function computeSpeedUpTerms({ localHeightM, coastShare }: Exposure): SpeedUpTerms {
  return { height: Math.asinh(Math.max(0, localHeightM) / 150), sea: Math.sqrt(coastShare) };
}

export function createWindAdjustment(model: ForecastModel, exposure: Exposure): WindAdjustment {
  const [weights, terms] = [SPEED_UP_WEIGHTS[model], computeSpeedUpTerms(exposure)];
  const { minHeightM, fullHeightM, maxShare } = FREE_AIR;
  const heightFraction = (exposure.localHeightM - minHeightM) / (fullHeightM - minHeightM);
  return {
    speedUp: Math.exp(weights.height * terms.height + weights.sea * terms.sea),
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
  return Math.max(surfaceWindKmh * speedUp, freeAirKmh * freeAirShare);
}
