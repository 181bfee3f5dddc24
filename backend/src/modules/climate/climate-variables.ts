import type { MonthlyNormals } from '@vadrouille/domain/climate/climate';
import { clampValue } from '@vadrouille/domain/math/clamp-value';

import { type Exposure, listRainFeatures, listWindFeatures } from './exposure';

export type ClimateVariable = Exclude<keyof MonthlyNormals, 'month'>;

/** Maps a variable to the units in which it is fitted, and stored as integers. */
interface Transform {
  apply(value: number): number;
  invert(units: number): number;
}

/** Twentieths of a degree. */
const TEMPERATURE: Transform = { apply: (value) => value * 20, invert: (units) => units / 20 };

/** Hundredths of a logarithm, which keeps a result positive and makes altitude a factor. */
const AMOUNT: Transform = {
  apply: (value) => 100 * Math.log(Math.max(1, value)),
  invert: (units) => Math.exp(units / 100),
};

/** Five-hundredths. */
const SHARE: Transform = {
  apply: (value) => value * 500,
  invert: (units) => clampValue(units / 500, 0, 1),
};

/** Part of the model's file format. */
export const TRANSFORMS: Record<ClimateVariable, Transform> = {
  avgHighC: TEMPERATURE,
  avgLowC: TEMPERATURE,
  rainMm: AMOUNT,
  rainShare: SHARE,
  sunshineShare: SHARE,
  meanWindKmh: AMOUNT,
};

/** These depend on altitude and position alone. */
export type TrendVariable = 'avgHighC' | 'avgLowC' | 'sunshineShare';

/** These also depend on the terrain around a site. */
export type TerrainVariable = Exclude<ClimateVariable, TrendVariable>;
export const TERRAIN_FEATURES: Record<TerrainVariable, (exposure: Exposure) => number[]> = {
  rainMm: listRainFeatures,
  rainShare: listRainFeatures,
  meanWindKmh: listWindFeatures,
};
