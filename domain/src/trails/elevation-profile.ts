import type { Coordinates } from '../geo/coordinates';
import { averageSeries, findIndexAtDistance, interpolateSeries, type Series } from './series';
import type { MeasuredSegment } from './track';
import { extractElevations, hasElevationCoverage } from './track-elevation';
import { findTurningPoints } from './turning-points';

const PROFILE_SPACING_M = 50;
const AVERAGING_RADIUS_M = 50;

/** A summit or valley with this rise and fall on both sides is terrain, and is not averaged. */
const MIN_PROMINENCE_M = 50;

export interface ProfilePoint extends Coordinates {
  /** From the start of the track, without the gaps between segments. */
  distanceM: number;
  elevationM: number;
}

/** One list per track segment that has elevation, with points about 50 m apart. */
export type ElevationProfile = ProfilePoint[][];

/** Resamples and averages between consecutive `anchorsM`, which keep their own elevation. */
function smoothBetweenAnchors(elevations: Series, anchorsM: readonly number[]): Series {
  const smoothed: Series = { distancesM: [], values: [] };
  anchorsM.forEach((startM, anchorIndex) => {
    const endM = anchorsM[anchorIndex + 1] ?? startM;
    const stepCount = Math.max(1, Math.round((endM - startM) / PROFILE_SPACING_M));
    for (let step = 0; step < stepCount; step++) {
      const distanceM = startM + ((endM - startM) * step) / stepCount;
      const radiusM = Math.min(AVERAGING_RADIUS_M, distanceM - startM, endM - distanceM);
      smoothed.distancesM.push(distanceM);
      smoothed.values.push(averageSeries(elevations, distanceM - radiusM, distanceM + radiusM));
    }
  });
  return smoothed;
}

/** Returns the distance of the highest (`sign` 1) or lowest (−1) point around `centerM`. */
function locateExtremum({ distancesM, values }: Series, centerM: number, sign: number): number {
  const firstIndex = findIndexAtDistance(distancesM, centerM - AVERAGING_RADIUS_M);
  const lastIndex = findIndexAtDistance(distancesM, centerM + AVERAGING_RADIUS_M) + 1;
  const candidates = values.slice(firstIndex, lastIndex + 1).map((value) => value * sign);
  const extremum = candidates.reduce((left, right) => Math.max(left, right));
  return distancesM[firstIndex + candidates.indexOf(extremum)] ?? centerM;
}

function smoothElevations(elevations: Series): Series {
  const startM = elevations.distancesM[0] ?? 0;
  const endM = elevations.distancesM.at(-1) ?? 0;
  const { distancesM, values } = smoothBetweenAnchors(elevations, [startM, endM]);
  const turningIndexes = findTurningPoints(values, MIN_PROMINENCE_M);
  const extremaM = turningIndexes.slice(1, -1).map((index, previousPosition) => {
    const previousM = values[turningIndexes[previousPosition] ?? 0] ?? 0;
    const sign = Math.sign((values[index] ?? 0) - previousM);
    return locateExtremum(elevations, distancesM[index] ?? 0, sign);
  });
  return smoothBetweenAnchors(elevations, [startM, ...extremaM, endM]);
}

/** Returns the smoothed profile, which is empty when too much of the track lacks elevation. */
export function computeElevationProfile(segments: readonly MeasuredSegment[]): ElevationProfile {
  if (!hasElevationCoverage(segments)) return [];
  return segments.flatMap((segment) => {
    const elevations = extractElevations(segment);
    if (elevations.values.length < 2) return [];
    const { distancesM, values } = smoothElevations(elevations);
    const lons = {
      distancesM: segment.distancesM,
      values: segment.points.map((point) => point[0]),
    };
    const lats = {
      distancesM: segment.distancesM,
      values: segment.points.map((point) => point[1]),
    };
    return [
      distancesM.map((distanceM, index) => ({
        lon: interpolateSeries(lons, distanceM),
        lat: interpolateSeries(lats, distanceM),
        distanceM,
        elevationM: values[index] ?? NaN,
      })),
    ];
  });
}
