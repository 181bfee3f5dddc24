const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** `bearingDeg` is in [0, 360]. */
export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'n';
}
