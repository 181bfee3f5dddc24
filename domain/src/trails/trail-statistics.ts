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
import { classifyTrackShape, isApproximateTrack } from './track-shape';
import type {
  PublishedStatistics,
  TrailAttributes,
  TrailDifficulty,
  TrailShape,
  TrailSurface,
} from './trail-attributes';
import type { TrailWays } from './trail-ways';

const PRECISE_STEPS = { distanceKm: 0.01, elevationM: 1, slopePct: 0.1, durationMin: 1 };
const APPROXIMATE_STEPS = { distanceKm: 0.5, elevationM: 10, slopePct: 1, durationMin: 15 };
type RoundingSteps = typeof PRECISE_STEPS;

/** The slope of the steepest 300 m, as a share of a publisher's maximum: the median on real walks. */
const SUSTAINED_SLOPE_SHARE = 0.6;

/** Null means unknown. */
interface ElevationStatistics {
  /** The origin of `gainM`, `lossM`, `durationMin` and `difficulty`. */
  figureSource: 'track' | 'publisher' | null;
  gainM: number | null;
  lossM: number | null;
  maxSlopePct: number | null;
  avgSlopePct: number | null;
  durationMin: number | null;
  isDurationPublished: boolean;
  maxElevationM: number | null;
  minElevationM: number | null;
  highestPoint: ProfilePoint | null;
  lowestPoint: ProfilePoint | null;
}

export interface TrailStatistics extends ElevationStatistics {
  distanceKm: number;
  surface: TrailSurface | null;
  difficulty: TrailDifficulty | null;
  publishedGainM: number | null;
  shape: TrailShape;
  isLoop: boolean;
  isDistanceMinimum: boolean;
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

function computeRoundedDurationMin(
  lengthM: number,
  { gainM, lossM }: { gainM: number; lossM: number },
  step: number,
): number {
  return Math.max(step, roundToStep(computeDurationMin(lengthM / 1000, gainM, lossM), step));
}

function computeTrackStatistics(
  profile: ElevationProfile,
  lengthM: number,
  steps: RoundingSteps,
): ElevationStatistics {
  const { gainM, lossM } = computeGainAndLoss(profile);
  const maxSlopePct = roundToStep(computeMaxSlopePct(profile), steps.slopePct);
  const points = profile.flat();
  const findExtremum = (sign: number): ProfilePoint => {
    const point = points.reduce((best, next) =>
      sign * next.elevationM > sign * best.elevationM ? next : best,
    );
    return { ...point, elevationM: roundToStep(point.elevationM, steps.elevationM) };
  };
  const [highestPoint, lowestPoint] = [findExtremum(1), findExtremum(-1)];
  return {
    figureSource: 'track',
    gainM: roundToStep(gainM, steps.elevationM),
    lossM: roundToStep(lossM, steps.elevationM),
    maxSlopePct: maxSlopePct > PATH_MAX_SLOPE_PCT ? null : maxSlopePct,
    avgSlopePct: computeAvgSlopePct(gainM, lossM, lengthM, steps.slopePct),
    durationMin: computeRoundedDurationMin(lengthM, { gainM, lossM }, steps.durationMin),
    isDurationPublished: false,
    maxElevationM: highestPoint.elevationM,
    minElevationM: lowestPoint.elevationM,
    highestPoint,
    lowestPoint,
  };
}

function roundStatistic(value?: number): number | null {
  return value === undefined ? null : Math.round(value);
}

function convertPublishedStatistics(
  { published = {}, publishedElevationRangeM }: TrailAttributes,
  lengthM: number,
  steps: RoundingSteps,
): ElevationStatistics {
  const { gainM, lossM, maxSlopePct = Infinity, durationMin } = published;
  const changes = gainM === undefined || lossM === undefined ? null : { gainM, lossM };
  return {
    figureSource: Object.values(published).some((value) => value !== undefined)
      ? 'publisher'
      : null,
    gainM: roundStatistic(gainM),
    lossM: roundStatistic(lossM),
    maxSlopePct: maxSlopePct > PATH_MAX_SLOPE_PCT ? null : maxSlopePct,
    avgSlopePct:
      changes && computeAvgSlopePct(changes.gainM, changes.lossM, lengthM, steps.slopePct),
    durationMin:
      roundStatistic(durationMin) ??
      (changes && computeRoundedDurationMin(lengthM, changes, steps.durationMin)),
    isDurationPublished: durationMin !== undefined,
    maxElevationM: publishedElevationRangeM?.[1] ?? null,
    minElevationM: publishedElevationRangeM?.[0] ?? null,
    highestPoint: null,
    lowestPoint: null,
  };
}

/** Returns undefined without a published maximum slope. The average slope is a lower bound. */
function estimateSustainedSlopePct(
  { maxSlopePct }: PublishedStatistics,
  avgSlopePct: number | null,
): number | undefined {
  if (maxSlopePct === undefined || avgSlopePct === null) return undefined;
  return Math.max(avgSlopePct, SUSTAINED_SLOPE_SHARE * maxSlopePct);
}

/** Computes every statistic of a trail, rounded as it is shown. See docs/developer/design.md. */
export function computeTrailStatistics(
  track: Track,
  attributes: TrailAttributes & { ways?: TrailWays } = {},
): TrailStatistics {
  const { isDeclaredLoop = false, ways, published = {} } = attributes;
  // A source's own stretches are exact, whereas `ways` are matched by geometry.
  const stretches = attributes.stretches ?? ways?.stretches ?? [];
  const segments = measureTrack(levelTunnelsAndBridges(track, stretches));
  const lengthM = getLengthM(segments);
  const isApproximate = isApproximateTrack(segments, attributes);
  const shape = classifyTrackShape(segments);
  const steps = isApproximate ? APPROXIMATE_STEPS : PRECISE_STEPS;
  const distanceKm = Math.max(steps.distanceKm, roundToStep(lengthM / 1000, steps.distanceKm));
  const profile = computeElevationProfile(segments, attributes);
  const hasProfile = profile.length > 0;
  const elevationStatistics = hasProfile
    ? computeTrackStatistics(profile, lengthM, steps)
    : convertPublishedStatistics(attributes, distanceKm * 1000, steps);
  return {
    distanceKm,
    ...elevationStatistics,
    surface: classifySurface(stretches, lengthM),
    difficulty: gradeDifficulty({
      distanceKm,
      gainM: elevationStatistics.gainM ?? undefined,
      sustainedSlopePct: hasProfile
        ? roundToStep(computeSustainedSlopePct(profile), PRECISE_STEPS.slopePct)
        : estimateSustainedSlopePct(published, elevationStatistics.avgSlopePct),
      sacScale: [...stretches, ...(ways?.stretches ?? [])].reduce(
        (highest, { sacScale = 0 }) => Math.max(highest, sacScale),
        0,
      ),
      publishedDifficulty: published.difficulty,
    }),
    publishedGainM: roundStatistic(published.gainM),
    shape,
    isLoop: shape !== 'one_way',
    isDistanceMinimum: isApproximate || (isDeclaredLoop && shape === 'one_way'),
    isApproximate,
    profile,
  };
}
