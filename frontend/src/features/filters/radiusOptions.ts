import { convertMilesToKm } from '@vadrouille/domain/units/conversions';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';

interface RadiusOptions {
  radiiKm: readonly number[];
  /** Applied when a town is chosen without a radius: about half an hour's drive. */
  townRadiusKm: number;
  /** Applied when a day is chosen without an area: about an hour's drive. */
  dayRadiusKm: number;
}

/** Rounds to 100 m, which keeps the URL short. */
export function convertRadiusToKm(radiusMiles: number): number {
  return Number(convertMilesToKm(radiusMiles).toFixed(1));
}

/** The radii of the filter sheet. Each is a round number in its own unit system. */
export const RADIUS_OPTIONS: Record<UnitSystem, RadiusOptions> = {
  metric: { radiiKm: [5, 10, 25, 50, 100, 200], townRadiusKm: 25, dayRadiusKm: 50 },
  imperial: {
    radiiKm: [3, 5, 15, 30, 60, 120].map(convertRadiusToKm),
    townRadiusKm: convertRadiusToKm(15),
    dayRadiusKm: convertRadiusToKm(30),
  },
};

/** Replaces an option of the other unit system by its counterpart in `units`: 25 km by 15 mi. */
export function convertRadiusOption(radiusKm: number, units: UnitSystem): number {
  const { radiiKm: otherRadiiKm } = RADIUS_OPTIONS[units === 'metric' ? 'imperial' : 'metric'];
  return RADIUS_OPTIONS[units].radiiKm[otherRadiiKm.indexOf(radiusKm)] ?? radiusKm;
}

/** Lists the options of `units`, with `selectedRadiusKm` when a link sets another radius. */
export function listRadiusOptions(units: UnitSystem, selectedRadiusKm: number | null): number[] {
  const radiiKm = new Set(RADIUS_OPTIONS[units].radiiKm);
  if (selectedRadiusKm !== null) radiiKm.add(selectedRadiusKm);
  return [...radiiKm].sort((left, right) => left - right);
}
