import type { RoundTrip } from '../trails/round-trip';
import type { TrailWeatherPoint } from './trail-hours';
import type { TimedTrail } from './walk-weather';

/** Extends a one-way `trail` and its weather `points` with the way back along the same path. */
export function appendReturn(
  trail: TimedTrail,
  points: readonly TrailWeatherPoint[],
  { distanceKm, durationMin }: RoundTrip,
): { trail: TimedTrail; points: TrailWeatherPoint[] } {
  const lengthM = Math.max(
    trail.profile.at(-1)?.at(-1)?.distanceM ?? trail.distanceKm * 1000,
    ...points.map(({ distanceM }) => distanceM),
  );
  const reversePoints = <Point extends { distanceM: number }>(items: readonly Point[]): Point[] =>
    items.map((point) => ({ ...point, distanceM: 2 * lengthM - point.distanceM })).reverse();
  const profile = [...trail.profile, ...trail.profile.map(reversePoints).reverse()];
  return {
    trail: { ...trail, profile, distanceKm, durationMin },
    points: [...points, ...reversePoints(points.filter(({ distanceM }) => distanceM < lengthM))],
  };
}
