import { convertMetersToFeet } from '@vadrouille/domain/units/conversions';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';
import { z } from 'zod';

import { convertRadiusToKm } from './radiusOptions';

export const HIKE_RANGE_NAMES = ['length', 'gain', 'height'] as const;
export type HikeRangeName = (typeof HIKE_RANGE_NAMES)[number];

/** `min-max`, in kilometres for `length` and otherwise in metres. Either limit may be empty. */
export const hikeRangeSchema = z.string().regex(/^(?!-$)(\d{1,4}(\.\d)?)?-(\d{1,4}(\.\d)?)?$/);

const convertFeetToMeters = (feet: number): number => Math.round(feet / convertMetersToFeet(1));

/** Where one option ends and the next begins. Each is a round number in its own unit system. */
const LIMITS: Record<UnitSystem, Record<HikeRangeName, number[]>> = {
  metric: { length: [5, 10, 15, 25], gain: [200, 500, 1000], height: [1000, 2000, 2500] },
  imperial: {
    length: [3, 6, 10, 15].map(convertRadiusToKm),
    gain: [500, 1500, 3000].map(convertFeetToMeters),
    height: [3000, 6000, 8000].map(convertFeetToMeters),
  },
};

/** Adds `selectedRange` when a link or the other unit system has set it. */
export function listRangeOptions(
  name: HikeRangeName,
  units: UnitSystem,
  selectedRange: string | null,
): string[] {
  const limits = LIMITS[units][name];
  const ranges = ['', ...limits].map((min, index) => `${min}-${limits[index] ?? ''}`);
  return selectedRange === null ? ranges : [...new Set([...ranges, selectedRange])];
}

export function parseRange(range: string | null): { min?: number; max?: number } {
  const [min, max] = range?.split('-').map((limit) => (limit ? Number(limit) : undefined)) ?? [];
  return { min, max };
}
