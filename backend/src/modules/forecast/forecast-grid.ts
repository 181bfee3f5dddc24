/** A regular grid in degrees. Cells run from west to east, then from south to north. */
export interface ForecastGrid {
  /** The centre of cell 0. */
  minLon: number;
  minLat: number;
  lonStep: number;
  latStep: number;
  columnCount: number;
  rowCount: number;
}

export const CELL_TYPE = { masked: 0, sea: 1, land: 2 } as const;

/** The offset of each value in the record of a cell. Changing it needs a migration. */
export const VALUE_OFFSET = {
  minTemperatureC: 0,
  maxTemperatureC: 1,
  windKmh: 2,
  precipitationMm: 3,
  cloudCover: 4,
  /** An index into `STORM_RISKS`, or `UNKNOWN_STORM_LEVEL`. */
  stormLevel: 5,
  /** The first of one highest speed per pressure level. */
  levelWindsKmh: 6,
} as const;

export const UNKNOWN_STORM_LEVEL = -1;

/** Returns the length of a cell's record, which ends before the values that its run lacks. */
export function countCellValues(cellValues: Int16Array, cellCount: number): number {
  return cellValues.length / cellCount;
}

/** A stored value is an int16 that counts fiftieths of its unit. */
const QUANTIZATION_FACTOR = 50;
export const MISSING_VALUE = -32_768;
const MAX_VALUE = 32_767;

export function quantizeValues(values: Float32Array): Int16Array {
  const quantized = new Int16Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const value = Math.floor(values[index]! * QUANTIZATION_FACTOR + 0.5);
    quantized[index] = Number.isNaN(value) ? MISSING_VALUE : Math.min(value, MAX_VALUE);
  }
  return quantized;
}

/** Returns NaN for a missing value. */
export function dequantizeValue(value: number): number {
  return value === MISSING_VALUE ? NaN : value / QUANTIZATION_FACTOR;
}
