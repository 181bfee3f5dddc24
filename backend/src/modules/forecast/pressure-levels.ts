import { interpolateLinearly } from '@vadrouille/domain/math/interpolate-linearly';

/** The imported pressure levels, from the lowest. Changing them needs a migration. */
export const PRESSURE_LEVELS_HPA = [925, 850, 700, 600] as const;
export type PressureLevel = (typeof PRESSURE_LEVELS_HPA)[number];

/** Their altitudes in the standard atmosphere. Over France, the true ones are within about 200 m. */
export const LEVEL_ALTITUDES_M = [760, 1460, 3010, 4210] as const;

/** Interpolates one value per level at `elevationM`. Beyond the levels, the nearest one applies. */
export function interpolateLevels(values: readonly number[], elevationM: number): number {
  const upperIndex = LEVEL_ALTITUDES_M.findIndex((altitudeM) => altitudeM >= elevationM);
  if (upperIndex <= 0) return values.at(upperIndex)!;
  const [lowerM, upperM] = [LEVEL_ALTITUDES_M[upperIndex - 1]!, LEVEL_ALTITUDES_M[upperIndex]!];
  const fraction = (elevationM - lowerM) / (upperM - lowerM);
  return interpolateLinearly(values[upperIndex - 1]!, values[upperIndex]!, fraction);
}
