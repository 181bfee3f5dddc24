/** The zoom from which each kind of point is drawn where no extract has it. */
export const POINT_MIN_ZOOMS = {
  hut: 12,
  lake: 13,
  waterfall: 13,
  hamlet: 13,
  saddle: 13,
  shelter: 14,
  spring: 14,
  drinking_water: 14,
};

/** Of a named peak. */
export function getPeakMinZoom(elevationM: number): number {
  return 12 - Number(elevationM >= 1500) - Number(elevationM >= 2800);
}
