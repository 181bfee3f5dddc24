import { readFileSync } from 'node:fs';

import type { MonthlyNormals } from '@vadrouille/domain/climate/climate';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { getAssetPath } from '../../infrastructure/assets';
import { type ClimateModel, evaluateModel } from './evaluate-model';
import { decodeClimateModel } from './model-file';

export const CLIMATE_ATTRIBUTION = 'Météo-France, normales 1991–2020, Licence Ouverte 2.0';

export const BUNDLED_MODEL_PATH = getAssetPath('climate-model.bin.gz');

let bundledModel: ClimateModel | undefined;

/** Returns twelve months from the bundled model. An unknown `elevationM` counts as sea level. */
export function getClimateNormals({
  lat,
  lon,
  elevationM,
}: Coordinates & { elevationM: number | null }): MonthlyNormals[] {
  bundledModel ??= decodeClimateModel(readFileSync(BUNDLED_MODEL_PATH));
  return evaluateModel(bundledModel, { lat, lon, elevationM: elevationM ?? 0 });
}
