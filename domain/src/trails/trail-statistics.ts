import { gradeDifficulty } from './difficulty';
import { computeDurationMin } from './duration';
import {
  computeElevationProfile,
  type ElevationProfile,
  type ProfilePoint,
} from './elevation-profile';
import { PATH_MAX_SLOPE_PCT } from './limits';
import {
  computeGainAndLoss,
  computeMaxSlopePct,
  computeSustainedSlopePct,
} from './profile-statistics';
import { classifySurface } from './surface';
import { getLengthM, measureTrack, type Track } from './track';
import { levelTunnelsAndBridges } from './track-elevation';
import { isLoopTrack, isSparseTrack } from './track-shape';
import type {
  PublishedStatistics,
  TrailAttributes,
  TrailDifficulty,
  TrailSurface,
} from './trail-attributes';
import type { TrailWays } from './trail-ways';

const PRECISE_STEPS = { distanceKm: 0.01, elevationM: 1, slopePct: 0.1, durationMin: 1 };
const APPROXIMATE_STEPS = { distanceKm: 0.5, elevationM: 10, slopePct: 1, durationMin: 15 };
type RoundingSteps = typeof PRECISE_STEPS;

/** Null means unknown. */
interface ElevationStatistics {
  /** The origin of `gainM`, `lossM`, `durationMin` and `difficulty`. */
  figureSource: 'track' | 'publisher' | null;
  gainM: number | null;
  lossM: number | null;
  maxSlopePct: number | null;
  avgSlopePct: number | null;
  durationMin: number | null;
  highestPoint: ProfilePoint | null;
  lowestPoint: ProfilePoint | null;
}

export interface TrailStatistics extends ElevationStatistics {
  distanceKm: number;
  surface: TrailSurface | null;
  difficulty: TrailDifficulty | null;
  isLoop: boolean;
  isApproximate: boolean;
  /** Not rounded. Empty without elevation. */
  profile: ElevationProfile;
}

function roundToStep(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toFixed(2));
}

function computeAvgSlopePct(gainM: number, lossM: number, lengthM: number, step: number): number {
  return roundToStep(((gainM + lossM) / lengthM) * 100, step);
}

function computeTrackStatistics(
  profile: ElevationProfile,
  lengthM: number,
  steps: RoundingSteps,
): ElevationStatistics {
  const { gainM, lossM } = computeGainAndLoss(profile);
  const durationMin = computeDurationMin(lengthM / 1000, gainM, lossM);
  const maxSlopePct = roundToStep(computeMaxSlopePct(profile), steps.slopePct);
  const points = profile.flat();
  const findExtremum = (sign: number): ProfilePoint => {
    const point = points.reduce((best, next) =>
      sign * next.elevationM > sign * best.elevationM ? next : best,
    );
    return { ...point, elevationM: roundToStep(point.elevationM, steps.elevationM) };
  };
  return {
    figureSource: 'track',
    gainM: roundToStep(gainM, steps.elevationM),
    lossM: roundToStep(lossM, steps.elevationM),
    maxSlopePct: maxSlopePct > PATH_MAX_SLOPE_PCT ? null : maxSlopePct,
    avgSlopePct: computeAvgSlopePct(gainM, lossM, lengthM, steps.slopePct),
    durationMin: Math.max(steps.durationMin, roundToStep(durationMin, steps.durationMin)),
    highestPoint: findExtremum(1),
    lowestPoint: findExtremum(-1),
  };
}

function convertPublishedStatistics(
  published: PublishedStatistics,
  lengthM: number,
  steps: RoundingSteps,
): ElevationStatistics {
  const { gainM, lossM } = published;
  const roundStatistic = (value?: number): number | null =>
    value === undefined ? null : Math.round(value);
  return {
    figureSource: Object.values(published).some((value) => value !== undefined)
      ? 'publisher'
      : null,
    gainM: roundStatistic(published.gainM),
    lossM: roundStatistic(published.lossM),
    maxSlopePct: null,
    avgSlopePct:
      gainM === undefined || lossM === undefined
        ? null
        : computeAvgSlopePct(gainM, lossM, lengthM, steps.slopePct),
    durationMin: roundStatistic(published.durationMin),
    highestPoint: null,
    lowestPoint: null,
  };
}

/** Computes every statistic of a trail, rounded as it is shown. See docs/developer/design.md. */
export function computeTrailStatistics(
  track: Track,
  attributes: TrailAttributes & { ways?: TrailWays } = {},
): TrailStatistics {
  const { isSimplified = false, ways, published = {} } = attributes;
  // A source's own stretches are exact, whereas `ways` are matched by geometry.
  const stretches = attributes.stretches ?? ways?.stretches ?? [];
  const segments = measureTrack(levelTunnelsAndBridges(track, stretches));
  const lengthM = getLengthM(segments);
  const isApproximate = isSimplified || isSparseTrack(segments);
  const steps = isApproximate ? APPROXIMATE_STEPS : PRECISE_STEPS;
  const distanceKm = Math.max(steps.distanceKm, roundToStep(lengthM / 1000, steps.distanceKm));
  const profile = computeElevationProfile(segments);
  const hasProfile = profile.length > 0;
  const elevationStatistics = hasProfile
    ? computeTrackStatistics(profile, lengthM, steps)
    : convertPublishedStatistics(published, distanceKm * 1000, steps);
  return {
    distanceKm,
    ...elevationStatistics,
    surface: classifySurface(stretches, lengthM),
    difficulty: gradeDifficulty({
      distanceKm,
      gainM: elevationStatistics.gainM ?? undefined,
      sustainedSlopePct: hasProfile
        ? roundToStep(computeSustainedSlopePct(profile), PRECISE_STEPS.slopePct)
        : undefined,
      sacScale: stretches.reduce((highest, { sacScale = 0 }) => Math.max(highest, sacScale), 0),
      publishedDifficulty: published.difficulty,
    }),
    isLoop: isLoopTrack(segments),
    isApproximate,
    profile,
  };
}
