import type { Coordinates } from '../geo/coordinates';
import { MAX_ACCURACY_M, MIN_HEADING_SPEED_MPS } from './thresholds';

/** One reading of the device's position. A null value is unknown. */
export interface PositionFix extends Coordinates {
  /** Radius of the horizontal uncertainty. */
  accuracyM: number | null;
  altitudeM: number | null;
  /** Direction of travel, clockwise from north. */
  headingDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
}

export function isAccurateFix({ accuracyM }: PositionFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
}

/** Returns null for a device at rest, whose reported heading is arbitrary. */
export function getMovingHeadingDeg({ headingDeg, speedMps }: PositionFix): number | null {
  return (speedMps ?? 0) >= MIN_HEADING_SPEED_MPS ? headingDeg : null;
}
