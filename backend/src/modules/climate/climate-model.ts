import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import type { MonthlyNormals } from '@vadrouille/domain/climate/climate';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { type ClimateModel, evaluateModel } from './evaluate-model';
import { decodeClimateModel } from './model-file';

export const CLIMATE_ATTRIBUTION = 'Météo-France, normales 1991–2020, Licence Ouverte 2.0';

/** Resolved from the package, since this module is at another depth in the production build. */
export const BUNDLED_MODEL_PATH = join(
  dirname(createRequire(import.meta.url).resolve('@vadrouille/backend/package.json')),
  'assets/climate-model.bin.gz',
);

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
