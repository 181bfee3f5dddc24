import type { Coordinates } from '../geo/coordinates';
import { PATH_MAX_SLOPE_PCT } from './limits';
import { averageSeries, findIndexAtDistance, interpolateSeries, type Series } from './series';
import type { MeasuredSegment } from './track';
import { listCleanElevations } from './track-elevation';
import type { TrailAttributes } from './trail-attributes';
import { findTurningPoints } from './turning-points';

const PROFILE_SPACING_M = 50;

/** Linear weights over this radius equal a 100 m moving average applied twice. */
const AVERAGING_RADIUS_M = 100;

/** An elevation model is already an average of the terrain, and has no receiver's noise. */
const MODEL_AVERAGING_RADIUS_M = 50;

/** A summit or valley whose two flanks are this high and long is terrain, and is not averaged. */
const FLANK_MIN_HEIGHT_M = 20;
const FLANK_MIN_POINT_COUNT = 300 / PROFILE_SPACING_M;

/** Averaging cuts less than this from a plateau, which then needs no correction. */
const MIN_CUT_HEIGHT_M = 0.01;

export interface ProfilePoint extends Coordinates {
  /** From the start of the track, without the gaps between segments. */
  distanceM: number;
  elevationM: number;
}

/** One list per track segment that has elevation, with points about 50 m apart. */
export type ElevationProfile = ProfilePoint[][];

interface Extremum {
  distanceM: number;
  elevationM: number;
  /** 1 for a summit, −1 for a valley. */
  sign: number;
}

function listTerrainExtrema({ distancesM, values }: Series): Extremum[] {
  // A flank includes the plateau at its far end, which makes it independent of the direction.
  const plateauEndIndexes = findTurningPoints([...values].reverse(), FLANK_MIN_HEIGHT_M)
    .map((index) => values.length - 1 - index)
    .reverse();
  return findTurningPoints(values, FLANK_MIN_HEIGHT_M).flatMap((index, position, indexes) => {
    const previousIndex = indexes[position - 1] ?? index;
    const nextIndex = plateauEndIndexes[position + 1] ?? index;
    if (Math.min(index - previousIndex, nextIndex - index) < FLANK_MIN_POINT_COUNT) return [];
    const sign = Math.sign((values[index] ?? 0) - (values[previousIndex] ?? 0));
    return { distanceM: distancesM[index] ?? 0, elevationM: values[index] ?? 0, sign };
  });
}

/** Returns the distance of the recorded point that averaging has cut off, unless it is on a cliff. */
function locateExtremum(
  elevations: Series,
  { distanceM: centerM, sign, elevationM }: Extremum,
): number | undefined {
  const { distancesM } = elevations;
  const computeHeightM = (distanceM: number): number =>
    sign * interpolateSeries(elevations, distanceM);
  const [extremumM = centerM] = distancesM
    .slice(
      findIndexAtDistance(distancesM, centerM - AVERAGING_RADIUS_M) + 1,
      findIndexAtDistance(distancesM, centerM + AVERAGING_RADIUS_M) + 1,
    )
    .sort(
      (left, right) =>
        computeHeightM(right) - computeHeightM(left) ||
        Math.abs(left - centerM) - Math.abs(right - centerM),
    );
  const flankHeightM =
    computeHeightM(extremumM) -
    Math.min(
      computeHeightM(extremumM - PROFILE_SPACING_M),
      computeHeightM(extremumM + PROFILE_SPACING_M),
    );
  if ((flankHeightM / PROFILE_SPACING_M) * 100 > PATH_MAX_SLOPE_PCT) return undefined;
  return computeHeightM(extremumM) - sign * elevationM > MIN_CUT_HEIGHT_M ? extremumM : undefined;
}

/** Resamples and averages. The radius shrinks to 0 at both ends and at each summit and valley. */
function smoothElevations(elevations: Series, averagingRadiusM: number): Series {
  const startM = elevations.distancesM[0] ?? 0;
  const endM = elevations.distancesM.at(-1) ?? 0;
  const stepCount = Math.max(1, Math.round((endM - startM) / PROFILE_SPACING_M));
  const stepM = (endM - startM) / stepCount;
  const computeAverageM = (distanceM: number, maxRadiusM = Infinity): number => {
    const radiusM = Math.min(averagingRadiusM, maxRadiusM, distanceM - startM, endM - distanceM);
    return averageSeries(elevations, distanceM, radiusM);
  };
  const distancesM = Array.from({ length: stepCount + 1 }, (_, index) => startM + index * stepM);
  const values = distancesM.map((distanceM) => computeAverageM(distanceM));

  const extremaM = listTerrainExtrema({ distancesM, values }).flatMap(
    (extremum) => locateExtremum(elevations, extremum) ?? [],
  );
  const findNearestIndex = (distanceM: number): number => Math.round((distanceM - startM) / stepM);
  for (const extremumM of extremaM) distancesM[findNearestIndex(extremumM)] = extremumM;
  extremaM.forEach((extremumM, position) => {
    const previousM = extremaM[position - 1] ?? -Infinity;
    const lastIndex = findNearestIndex(extremumM + AVERAGING_RADIUS_M);
    for (
      let index = findNearestIndex(extremumM - AVERAGING_RADIUS_M);
      index <= lastIndex;
      index++
    ) {
      const distanceM = distancesM[index] ?? NaN;
      const maxRadiusM = Math.min(Math.abs(distanceM - extremumM), Math.abs(distanceM - previousM));
      values[index] = computeAverageM(distanceM, maxRadiusM);
    }
  });
  return { distancesM, values };
}

/** Returns the smoothed profile, which is empty without usable elevation. */
export function computeElevationProfile(
  segments: readonly MeasuredSegment[],
  { hasModelElevation }: Pick<TrailAttributes, 'hasModelElevation'> = {},
): ElevationProfile {
  const averagingRadiusM = hasModelElevation ? MODEL_AVERAGING_RADIUS_M : AVERAGING_RADIUS_M;
  return listCleanElevations(segments).map(({ segment: { points, distancesM }, elevations }) => {
    const lons = { distancesM, values: points.map((point) => point[0]) };
    const lats = { distancesM, values: points.map((point) => point[1]) };
    const smoothed = smoothElevations(elevations, averagingRadiusM);
    return smoothed.distancesM.map((distanceM, index) => ({
      lon: interpolateSeries(lons, distanceM),
      lat: interpolateSeries(lats, distanceM),
      distanceM,
      elevationM: smoothed.values[index] ?? NaN,
    }));
  });
}
