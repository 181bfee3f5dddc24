import { TRAIL_SURFACES, type TrailSurface } from './trail-attributes';
import type { TrailWays } from './trail-ways';

interface SurfaceShare {
  /** Null for the part of unknown surface. */
  surface: TrailSurface | null;
  sharePct: number;
}

/** Lists the surfaces of 1% or more, largest first and the unknown last. Empty if none is known. */
export function listSurfaceShares({ stretches, lengthM }: TrailWays): SurfaceShare[] {
  const shares = TRAIL_SURFACES.map((surface): SurfaceShare => {
    const surfaceM = stretches
      .filter((stretch) => stretch.surface === surface)
      .reduce((sumM, { startM, endM }) => sumM + endM - startM, 0);
    return { surface, sharePct: Math.round((100 * surfaceM) / lengthM) };
  })
    .filter(({ sharePct }) => sharePct > 0)
    .sort((left, right) => right.sharePct - left.sharePct);
  const [largest] = shares;
  if (!largest) return [];
  const unknownPct = shares.reduce((restPct, { sharePct }) => restPct - sharePct, 100);
  if (unknownPct > 1) return [...shares, { surface: null, sharePct: unknownPct }];
  // The largest share absorbs the rounding.
  largest.sharePct += unknownPct;
  return shares;
}
