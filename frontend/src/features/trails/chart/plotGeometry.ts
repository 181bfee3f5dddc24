import type { ElevationProfile, ProfilePoint } from '@vadrouille/domain/trails/elevation-profile';

import type { ElevationRange } from './elevationAxis';

export const PLOT_HEIGHT = 112;

/** The slopes, up or down, at which the second and later steepness classes start. */
export const SLOPE_THRESHOLDS_PCT = [5, 15, 30];

/** Minimum horizontal distances in points, which bound the drawing's size on a long trail. */
const MIN_VERTEX_SPACING = 0.5;
const MIN_BAND_WIDTH = 4;

/** The drawing area of the chart, with the ranges of its axes. */
export interface Plot extends ElevationRange {
  profile: ElevationProfile;
  lengthM: number;
  width: number;
}

export function projectPoint(
  { width, lengthM, minM, maxM }: Plot,
  { distanceM, elevationM }: ProfilePoint,
): { x: number; y: number } {
  return {
    x: (distanceM / lengthM) * width,
    y: ((maxM - elevationM) / (maxM - minM)) * PLOT_HEIGHT,
  };
}

/** Splits `points` into runs at least `minWidth` wide. Consecutive runs share a point. */
function splitByWidth(plot: Plot, points: ProfilePoint[], minWidth: number): ProfilePoint[][] {
  const minLengthM = (minWidth / plot.width) * plot.lengthM;
  const runs: ProfilePoint[][] = [];
  let startIndex = 0;
  points.forEach(({ distanceM }, index) => {
    const lengthM = distanceM - (points[startIndex]?.distanceM ?? 0);
    if (lengthM < minLengthM && index < points.length - 1) return;
    runs.push(points.slice(startIndex, index + 1));
    startIndex = index;
  });
  return runs;
}

export function listVertices(plot: Plot, points: ProfilePoint[]): { x: number; y: number }[] {
  const runEnds = splitByWidth(plot, points, MIN_VERTEX_SPACING).flatMap((run) => run.slice(-1));
  return [...points.slice(0, 1), ...runEnds].map((point) => projectPoint(plot, point));
}

function classifySteepness(points: ProfilePoint[]): number {
  let [changeM, lengthM] = [0, 0];
  points.forEach((point, index) => {
    const nextPoint = points[index + 1] ?? point;
    changeM += Math.abs(nextPoint.elevationM - point.elevationM);
    lengthM += nextPoint.distanceM - point.distanceM;
  });
  const slopePct = Math.round((changeM / lengthM) * 100);
  return SLOPE_THRESHOLDS_PCT.filter((thresholdPct) => slopePct >= thresholdPct).length;
}

export function formatPolyline(vertices: { x: number; y: number }[]): string {
  return `M${vertices.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
}

/** Returns SVG path data: the line, and one area per steepness class. Segments are not joined. */
export function buildPlotPaths(plot: Plot): { linePath: string; areaPaths: string[] } {
  const areaPaths = Array.from({ length: SLOPE_THRESHOLDS_PCT.length + 1 }, () => '');
  for (const band of plot.profile.flatMap((points) => splitByWidth(plot, points, MIN_BAND_WIDTH))) {
    const vertices = listVertices(plot, band);
    const startX = (vertices[0]?.x ?? 0).toFixed(1);
    areaPaths[classifySteepness(band)] += `${formatPolyline(vertices)}V${PLOT_HEIGHT}H${startX}Z`;
  }
  const linePaths = plot.profile.map((points) => formatPolyline(listVertices(plot, points)));
  return { linePath: linePaths.join(''), areaPaths };
}
