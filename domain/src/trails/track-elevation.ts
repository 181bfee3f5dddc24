import { removeSpikes } from './remove-spikes';
import { computeMaxChange, interpolateSeries, type Series } from './series';
import {
  computePointDistanceM,
  getLengthM,
  type MeasuredSegment,
  measureTrack,
  type Track,
  type TrackPoint,
} from './track';
import type { TrackStretch } from './trail-attributes';

/** Values outside this range are no-data markers, such as −9999 and −32768. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** A run without elevation is negligible up to this many points, or up to this length. */
const MAX_DROPOUT_POINT_COUNT = 2;
const MAX_DROPOUT_LENGTH_M = 100;

/** Share of the distance that longer runs may cover before the elevation is unknown. */
const MAX_UNCOVERED_SHARE = 0.1;

/** No path rises or falls this much within this length, so such elevations are corrupt. */
const CORRUPT_CHANGE_M = 450;
const CORRUPT_CHANGE_LENGTH_M = 300;

/** Keeps a portal outside its tunnel when the distances of a stretch were rounded. */
const PORTAL_TOLERANCE_M = 1;

function getElevationM(point: TrackPoint): number | undefined {
  const elevationM = point[2] ?? NaN;
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : undefined;
}

function measureUncoveredM({ points, distancesM }: MeasuredSegment): number {
  let uncoveredM = 0;
  let runStartM = distancesM[0] ?? 0;
  let missingCount = 0;
  points.forEach((point, index) => {
    const isMissing = getElevationM(point) === undefined;
    if (isMissing) missingCount++;
    if (isMissing && index < points.length - 1) return;
    const runEndM = distancesM[index] ?? 0;
    const isDropout = missingCount <= MAX_DROPOUT_POINT_COUNT && missingCount < points.length;
    if (!isDropout && runEndM - runStartM > MAX_DROPOUT_LENGTH_M) uncoveredM += runEndM - runStartM;
    runStartM = runEndM;
    missingCount = 0;
  });
  return uncoveredM;
}

function hasElevationCoverage(segments: readonly MeasuredSegment[]): boolean {
  // Some exporters write 0 on every point when they have no elevation.
  if (!segments.some(({ points }) => points.some(getElevationM))) return false;
  const uncoveredM = segments.reduce((sum, segment) => sum + measureUncoveredM(segment), 0);
  return uncoveredM <= MAX_UNCOVERED_SHARE * getLengthM(segments);
}

/** Returns the known elevations. Points at one position give the middle of their range. */
function extractElevations({ points, distancesM }: MeasuredSegment): Series {
  const series: Series = { distancesM: [], values: [] };
  let [previousM, minM, maxM] = [NaN, NaN, NaN];
  points.forEach((point, index) => {
    const elevationM = getElevationM(point);
    if (elevationM === undefined) return;
    const distanceM = distancesM[index] ?? NaN;
    if (distanceM === previousM) {
      minM = Math.min(minM, elevationM);
      maxM = Math.max(maxM, elevationM);
      series.values[series.values.length - 1] = (minM + maxM) / 2;
      return;
    }
    previousM = distanceM;
    minM = maxM = elevationM;
    series.distancesM.push(distanceM);
    series.values.push(elevationM);
  });
  return series;
}

/**
 * Returns each segment that has elevation, with its elevations free of spikes. The list is empty
 * when the elevations are corrupt, or absent from too much of the track.
 */
export function listCleanElevations(
  segments: readonly MeasuredSegment[],
): { segment: MeasuredSegment; elevations: Series }[] {
  if (!hasElevationCoverage(segments)) return [];
  const cleanSegments = segments
    .map((segment) => ({ segment, elevations: removeSpikes(extractElevations(segment)) }))
    .filter(({ elevations }) => elevations.values.length >= 2);
  const isCorrupt = cleanSegments.some(
    ({ elevations }) => computeMaxChange(elevations, CORRUPT_CHANGE_LENGTH_M) > CORRUPT_CHANGE_M,
  );
  return isCorrupt ? [] : cleanSegments;
}

/** Tests whether the track's own elevations give a profile. If not, it needs an elevation model. */
export function hasUsableElevation(track: Track): boolean {
  return listCleanElevations(measureTrack(track)).length > 0;
}

/** Returns the first elevation that is no spike, unless it is far from the start or unusable. */
export function findTrailheadElevationM(track: Track): number | undefined {
  const elevations = listCleanElevations(measureTrack(track))[0]?.elevations;
  if (!elevations || (elevations.distancesM[0] ?? 0) > MAX_DROPOUT_LENGTH_M) return undefined;
  return Math.round(interpolateSeries(elevations, 0));
}

/** Inserts points without elevation, at most `maxSpacingM` apart, to sample an elevation model. */
export function densifyTrack(track: Track, maxSpacingM: number): Track {
  return track.map((points) => {
    const densePoints: TrackPoint[] = [];
    points.forEach((point, index) => {
      const next = points[index + 1] ?? point;
      const stepCount = Math.ceil(computePointDistanceM(point, next) / maxSpacingM);
      densePoints.push(point);
      for (let step = 1; step < stepCount; step++) {
        const ratio = step / stepCount;
        densePoints.push([
          point[0] + ratio * (next[0] - point[0]),
          point[1] + ratio * (next[1] - point[1]),
        ]);
      }
    });
    return densePoints;
  });
}

/** Replaces the terrain's elevation in tunnels and on bridges by a line between their ends. */
export function levelTunnelsAndBridges(track: Track, stretches: readonly TrackStretch[]): Track {
  const structures: TrackStretch[] = [];
  for (const { startM, endM, isTunnelOrBridge } of stretches) {
    if (!isTunnelOrBridge) continue;
    const previous = structures.at(-1);
    if (previous && startM - previous.endM <= PORTAL_TOLERANCE_M) previous.endM = endM;
    else structures.push({ startM, endM });
  }
  if (structures.length === 0) return track;

  return measureTrack(track).map(({ points, distancesM }) => {
    const isInStructure = distancesM.map((distanceM) =>
      structures.some(
        ({ startM, endM }) =>
          distanceM > startM + PORTAL_TOLERANCE_M && distanceM < endM - PORTAL_TOLERANCE_M,
      ),
    );
    const ground = extractElevations({
      points: points.filter((_, index) => !isInStructure[index]),
      distancesM: distancesM.filter((_, index) => !isInStructure[index]),
    });
    if (ground.values.length === 0) return points;
    return points.map((point, index): TrackPoint =>
      isInStructure[index]
        ? [point[0], point[1], interpolateSeries(ground, distancesM[index] ?? 0)]
        : point,
    );
  });
}
