import type { TrackStretch, TrailSurface } from './trail-attributes';

const DOMINANT_SURFACE_MIN_SHARE = 0.7;

/**
 * Returns the surface that covers 70% of `lengthM`, else `mixed`. Returns null when the stretches
 * without a surface could still make one type dominant.
 */
export function classifySurface(
  stretches: readonly TrackStretch[],
  lengthM: number,
): TrailSurface | null {
  const lengthsM = new Map<TrailSurface, number>();
  let unknownM = lengthM;
  for (const { startM, endM, surface } of stretches) {
    if (!surface) continue;
    lengthsM.set(surface, (lengthsM.get(surface) ?? 0) + endM - startM);
    unknownM -= endM - startM;
  }
  const [longest] = [...lengthsM].sort((left, right) => right[1] - left[1]);
  if (!longest) return null;
  const [surface, surfaceLengthM] = longest;
  if (surfaceLengthM / lengthM >= DOMINANT_SURFACE_MIN_SHARE) return surface;
  return (surfaceLengthM + unknownM) / lengthM < DOMINANT_SURFACE_MIN_SHARE ? 'mixed' : null;
}
