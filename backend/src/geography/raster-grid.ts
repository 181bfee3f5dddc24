import { clampValue } from '@vadrouille/domain/math/clamp-value';

/** Evenly spaced longitudes or latitudes, in degrees. */
export interface GridAxis {
  /** Coordinate of the first sample. */
  start: number;
  /** Negative when the coordinates decrease. */
  step: number;
  /** At least 2. */
  count: number;
}

/** Samples stored in rows of equal latitude. */
export interface RasterGrid {
  lon: GridAxis;
  lat: GridAxis;
}

/** A position between the samples `index` and `index + 1`. */
export interface AxisPosition {
  index: number;
  /** From 0 to 1. */
  fraction: number;
}

/** A `coordinate` beyond either end of `axis` is clamped to that end. */
export function locateOnAxis({ start, step, count }: GridAxis, coordinate: number): AxisPosition {
  const position = clampValue((coordinate - start) / step, 0, count - 1);
  const index = Math.min(Math.floor(position), count - 2);
  return { index, fraction: position - index };
}

export function listAxisCoordinates({ start, step, count }: GridAxis): number[] {
  return Array.from({ length: count }, (_value, index) => start + index * step);
}
