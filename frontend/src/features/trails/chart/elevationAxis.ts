import type { ElevationProfile } from '@vadrouille/domain/trails/elevation-profile';
import { convertMetersToFeet } from '@vadrouille/domain/units/conversions';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';

/** Keeps a flat walk from looking like a mountain. */
const MIN_SPAN_M = 100;
/** Leaves some colored area under the lowest point. */
const BOTTOM_MARGIN_M = 5;
const MAX_INTERVAL_COUNT = 4;
/** Intervals between ticks, in meters or feet. */
const TICK_STEPS = [50, 100, 200, 250, 500, 1000, 2000, 2500];
const MAX_TICK_STEP = 5000;

export interface ElevationRange {
  minM: number;
  maxM: number;
}

export function computeElevationRange(profile: ElevationProfile): ElevationRange {
  return profile.flat().reduce(
    ({ minM, maxM }, { elevationM }) => ({
      minM: Math.min(minM, elevationM),
      maxM: Math.max(maxM, elevationM),
    }),
    { minM: Infinity, maxM: -Infinity },
  );
}

/** Returns ascending elevations that enclose the range and are round numbers in `units`. */
export function listAxisTicksM({ minM, maxM }: ElevationRange, units: UnitSystem): number[] {
  const metersPerUnit = units === 'metric' ? 1 : 1 / convertMetersToFeet(1);
  const bottomM = minM < 0 ? minM : Math.max(0, minM - BOTTOM_MARGIN_M);

  function listTicksM(step: number): number[] {
    const stepM = step * metersPerUnit;
    const firstTickM = Math.floor(bottomM / stepM) * stepM;
    const intervalCount = Math.ceil(Math.max(maxM - firstTickM, MIN_SPAN_M) / stepM);
    return Array.from({ length: intervalCount + 1 }, (_, index) => firstTickM + index * stepM);
  }

  return listTicksM(
    TICK_STEPS.find((step) => listTicksM(step).length <= MAX_INTERVAL_COUNT + 1) ?? MAX_TICK_STEP,
  );
}
