import { readFileSync } from 'node:fs';

import type { MonthlyNormals } from '@vadrouille/domain/climate/climate';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { getAssetPath } from '../../infrastructure/assets';
import { type ClimateModel, evaluateModel } from './evaluate-model';
import { computeExposure, type Exposure } from './exposure';
import type { ClimateSite } from './layer';
import { decodeClimateModel } from './model-file';

export const CLIMATE_ATTRIBUTION =
  'Météo-France, normales 1991–2020, Licence Ouverte 2.0; Mapzen Terrain Tiles (USGS, NOAA, Copernicus)';

export const BUNDLED_MODEL_PATH = getAssetPath('climate-model.bin.gz');

let bundledModel: ClimateModel | undefined;

export function getBundledModel(): ClimateModel {
  return (bundledModel ??= decodeClimateModel(readFileSync(BUNDLED_MODEL_PATH)));
}

export function getExposure(site: ClimateSite): Exposure {
  return computeExposure(getBundledModel().relief, site);
}

/** Returns the mean altitude within about 1.5 km of `position`. */
export function estimateTerrainM(position: Coordinates): number {
  return -getExposure({ ...position, elevationM: 0 }).localHeightM;
}

/** Returns twelve months from the bundled model. An unknown `elevationM` counts as sea level. */
export function getClimateNormals({
  lat,
  lon,
  elevationM,
}: Coordinates & { elevationM: number | null }): MonthlyNormals[] {
  return evaluateModel(getBundledModel(), { lat, lon, elevationM: elevationM ?? 0 });
}
