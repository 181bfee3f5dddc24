import type { UnitSystem } from '@vadrouille/domain/units/unit-system';
import { convertMilesToKm } from '@vadrouille/domain/units/conversions';

export const TARGET_KINDS = ['distanceKm', 'durationMin'] as const;
type TargetKind = (typeof TARGET_KINDS)[number];

/** The requested length or duration. `kind` names both a query parameter and a hike's figure. */
export interface LoopTarget {
  kind: TargetKind;
  value: number;
}

const DURATIONS_MIN = [30, 60, 90, 120, 180, 240, 300, 360];
const DISTANCES_KM: Record<UnitSystem, number[]> = {
  metric: [2, 3, 5, 8, 10, 12, 15, 20, 25, 30],
  imperial: [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20].map(convertMilesToKm),
};
const DEFAULT_VALUE_INDEX = 2;

export function listTargetValues(kind: TargetKind, units: UnitSystem): number[] {
  return kind === 'distanceKm' ? DISTANCES_KM[units] : DURATIONS_MIN;
}

/** Reads the screen's parameters. A value that is not offered gives the default one. */
export function parseTarget(
  params: { kind?: string; value?: string },
  units: UnitSystem,
): LoopTarget {
  const kind = TARGET_KINDS.find((name) => name === params.kind) ?? 'distanceKm';
  const values = listTargetValues(kind, units);
  const value = values.find((other) => other === Number(params.value));
  return { kind, value: value ?? values[DEFAULT_VALUE_INDEX]! };
}
