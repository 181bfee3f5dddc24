import { ZERO_CELSIUS_K } from '@vadrouille/domain/units/conversions';
import { LAPSE_RATE_C_PER_M } from '@vadrouille/domain/weather/lapse-rate';

import { LEVEL_ALTITUDES_M } from '../../modules/forecast/pressure-levels';

/** A storm needs unstable air, and a shower that releases it. One entry per level above 0. */
const STORM_THRESHOLDS = [
  { minCapeJkg: 300, minRateMmh: 0.1 },
  { minCapeJkg: 800, minRateMmh: 0.5 },
];

const DEFAULT_SNOW_DENSITY_KGM3 = 250;
/** IFS marks a glacier with 10 m of water, which says nothing about the ground around it. */
const MAX_SEASONAL_SNOW_WATER_MM = 2000;

/** Returns an index into `STORM_RISKS` per cell, from the CAPE at both ends of a period. */
export function computeStormLevels(
  startCapeJkg: Float32Array,
  endCapeJkg: Float32Array,
  precipitationMm: Float32Array,
  periodHours: number,
): Float32Array {
  return precipitationMm.map((amountMm, cell) => {
    const capeJkg = Math.max(startCapeJkg[cell]! || 0, endCapeJkg[cell]! || 0);
    let level = 0;
    for (const { minCapeJkg, minRateMmh } of STORM_THRESHOLDS) {
      if (capeJkg >= minCapeJkg && amountMm / periodHours >= minRateMmh) level++;
    }
    return level;
  });
}

export function computeSnowDepthsCm(
  snowWaterMm: Float32Array,
  densitiesKgm3: Float32Array | undefined,
): Float32Array {
  return snowWaterMm.map((waterMm, cell) =>
    waterMm > MAX_SEASONAL_SNOW_WATER_MM
      ? NaN
      : (100 * Math.max(0, waterMm)) / (densitiesKgm3?.[cell] || DEFAULT_SNOW_DENSITY_KGM3),
  );
}

/** Returns the highest altitude at 0 °C. Beyond the levels, the standard lapse rate applies. */
export function computeFreezingLevelsKm(levelTemperaturesK: readonly Float32Array[]): Float32Array {
  return levelTemperaturesK[0]!.map((_, cell) => {
    const temperaturesC = levelTemperaturesK.map((values) => values[cell]! - ZERO_CELSIUS_K);
    const warmIndex = temperaturesC.findLastIndex((temperatureC) => temperatureC > 0);
    const index = Math.max(0, warmIndex);
    const lapseRate =
      warmIndex >= 0 && warmIndex < temperaturesC.length - 1
        ? (temperaturesC[index]! - temperaturesC[index + 1]!) /
          (LEVEL_ALTITUDES_M[index + 1]! - LEVEL_ALTITUDES_M[index]!)
        : LAPSE_RATE_C_PER_M;
    return (LEVEL_ALTITUDES_M[index]! + temperaturesC[index]! / lapseRate) / 1000;
  });
}
