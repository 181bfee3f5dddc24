import { clampValue } from '@vadrouille/domain/math/clamp-value';
import type { ElevationProfile, ProfilePoint } from '@vadrouille/domain/trails/elevation-profile';
import { computeSlopePct } from '@vadrouille/domain/trails/profile-statistics';

export interface ProfileSample extends ProfilePoint {
  slopePct: number;
}

/** Interpolates within one segment, so the sample is never in a gap. `profile` is not empty. */
export function sampleProfile(profile: ElevationProfile, distanceM: number): ProfileSample {
  const points =
    profile.find((segment) => distanceM <= (segment.at(-1)?.distanceM ?? 0)) ??
    profile.at(-1) ??
    [];
  const nextIndex = points.findIndex((point, index) => index > 0 && point.distanceM >= distanceM);
  // An index of -1, beyond the end, selects the last two points.
  const [from, to] = [points.at(nextIndex - 1), points.at(nextIndex)];
  if (!from || !to) throw new RangeError(`points.length (${points.length}) must be at least 2`);

  const ratio = (distanceM - from.distanceM) / (to.distanceM - from.distanceM || 1);
  const interpolateField = (field: keyof ProfilePoint): number =>
    from[field] + clampValue(ratio, 0, 1) * (to[field] - from[field]);
  return {
    lon: interpolateField('lon'),
    lat: interpolateField('lat'),
    distanceM: interpolateField('distanceM'),
    elevationM: interpolateField('elevationM'),
    slopePct: computeSlopePct(from, to),
  };
}
