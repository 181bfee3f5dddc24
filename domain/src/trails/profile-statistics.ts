import type { ElevationProfile, ProfilePoint } from './elevation-profile';
import { computeMaxChange } from './series';
import { findTurningPoints } from './turning-points';

/** Smaller rises and falls count for neither D+ nor D−. */
const MIN_ELEVATION_CHANGE_M = 5;

/** Length of the span whose slope grades the difficulty. */
const SUSTAINED_SLOPE_LENGTH_M = 300;

type ElevationSample = Pick<ProfilePoint, 'distanceM' | 'elevationM'>;

/** Returns the slope in percent, which is negative downhill. */
export function computeSlopePct(from: ElevationSample, to: ElevationSample): number {
  const lengthM = to.distanceM - from.distanceM;
  return lengthM > 0 ? ((to.elevationM - from.elevationM) / lengthM) * 100 : 0;
}

export function computeGainAndLoss(profile: Pick<ProfilePoint, 'elevationM'>[][]): {
  gainM: number;
  lossM: number;
} {
  let [gainM, lossM] = [0, 0];
  for (const points of profile) {
    const elevationsM = points.map(({ elevationM }) => elevationM);
    findTurningPoints(elevationsM, MIN_ELEVATION_CHANGE_M)
      .map((index) => elevationsM[index] ?? NaN)
      .forEach((elevationM, index, turningElevationsM) => {
        const changeM = (turningElevationsM[index + 1] ?? elevationM) - elevationM;
        if (changeM > 0) gainM += changeM;
        else lossM -= changeM;
      });
  }
  return { gainM, lossM };
}

/** Returns the steepest slope, up or down, between consecutive points. */
export function computeMaxSlopePct(profile: ElevationProfile): number {
  let maxSlopePct = 0;
  for (const points of profile) {
    points.forEach((point, index) => {
      const slopePct = computeSlopePct(point, points[index + 1] ?? point);
      maxSlopePct = Math.max(maxSlopePct, Math.abs(slopePct));
    });
  }
  return maxSlopePct;
}

/** Returns the slope of the steepest 300 m, up or down. */
export function computeSustainedSlopePct(profile: ElevationProfile): number {
  const maxChangeM = profile.reduce((changeM, points) => {
    const distancesM = points.map(({ distanceM }) => distanceM);
    const values = points.map(({ elevationM }) => elevationM);
    return Math.max(changeM, computeMaxChange({ distancesM, values }, SUSTAINED_SLOPE_LENGTH_M));
  }, 0);
  return (maxChangeM / SUSTAINED_SLOPE_LENGTH_M) * 100;
}
