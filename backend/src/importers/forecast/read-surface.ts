import { LAPSE_RATE_C_PER_M } from '@vadrouille/domain/weather/lapse-rate';

import type { ElevationSampler } from '../../modules/elevation/elevation-sampler';
import {
  CELL_TYPE,
  countCellValues,
  dequantizeValue,
  type ForecastGrid,
  VALUE_OFFSET,
} from '../../modules/forecast/forecast-grid';
import type { DayAggregate, ForecastRun } from '../../modules/forecast/forecast-run';
import type { GridCrop } from './crop-grid';
import type { SourceRun } from './group-runs';
import { readFieldValues } from './read-fields';

/** The gas constant of dry air, times the lapse rate, divided by gravity. */
const BAROMETRIC_EXPONENT = (287.05 * LAPSE_RATE_C_PER_M) / 9.80665;

/** AROME's packages have no land mask. This threshold reproduces its mask on 99% of cells. */
const SEA_MAX_TERRAIN_M = 0.5;

const REQUIRED_VALUE_OFFSETS = [
  VALUE_OFFSET.maxTemperatureC,
  VALUE_OFFSET.windKmh,
  VALUE_OFFSET.precipitationMm,
];

/** Solves the barometric formula for height, at the first step that has both pressures. */
async function deriveTerrain(run: SourceRun, crop: GridCrop): Promise<Float32Array | undefined> {
  for (const { surfacePressurePa, seaLevelPressurePa, temperatureK } of run.fieldsByHour.values()) {
    if (!surfacePressurePa || !seaLevelPressurePa || !temperatureK) continue;
    const surfacePa = await readFieldValues(surfacePressurePa, crop);
    const seaLevelPa = await readFieldValues(seaLevelPressurePa, crop);
    return (await readFieldValues(temperatureK, crop)).map((kelvins, cell) => {
      const temperatureRatio = (seaLevelPa[cell]! / surfacePa[cell]!) ** BAROMETRIC_EXPONENT;
      return (kelvins * (temperatureRatio - 1)) / LAPSE_RATE_C_PER_M;
    });
  }
  return undefined;
}

async function sampleTerrain(sampler: ElevationSampler, grid: ForecastGrid): Promise<Float32Array> {
  const elevationsM = await sampler.sampleGrid(
    Array.from({ length: grid.columnCount }, (_, column) => grid.minLon + column * grid.lonStep),
    Array.from({ length: grid.rowCount }, (_, row) => grid.minLat + row * grid.latStep),
  );
  // An elevation model may include the sea floor.
  return elevationsM.map((elevationM) => Math.max(0, elevationM));
}

function maskMissingCells(cellTypes: Uint8Array, { cellValues }: DayAggregate): void {
  const valueCount = countCellValues(cellValues, cellTypes.length);
  for (const offset of REQUIRED_VALUE_OFFSETS) {
    for (let cell = 0; cell < cellTypes.length; cell++) {
      const value = dequantizeValue(cellValues[cell * valueCount + offset]!);
      if (Number.isNaN(value)) cellTypes[cell] = CELL_TYPE.masked;
    }
  }
}

/** Returns the model's terrain and land mask. A cell that lacks a value in `days` is masked. */
export async function readSurface(
  run: SourceRun,
  crop: GridCrop,
  days: readonly DayAggregate[],
  elevationSampler: ElevationSampler,
): Promise<Pick<ForecastRun, 'terrainM' | 'cellTypes'>> {
  const { constants } = run;
  const terrainM = constants.terrainM
    ? await readFieldValues(constants.terrainM, crop)
    : ((await deriveTerrain(run, crop)) ?? (await sampleTerrain(elevationSampler, crop.grid)));
  const landFractions =
    constants.landFraction && (await readFieldValues(constants.landFraction, crop));
  const cellTypes = new Uint8Array(terrainM.length).map((_, cell) => {
    const isSea = landFractions ? landFractions[cell]! < 0.5 : terrainM[cell]! <= SEA_MAX_TERRAIN_M;
    return isSea ? CELL_TYPE.sea : CELL_TYPE.land;
  });
  for (const day of days) maskMissingCells(cellTypes, day);
  return { terrainM, cellTypes };
}
