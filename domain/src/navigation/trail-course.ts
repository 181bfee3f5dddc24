import { computeDurationMin } from '../trails/duration';
import { interpolateSeries, type Series } from '../trails/series';
import { simplifyTrack } from '../trails/simplify-track';
import { getLengthM, measureTrack, type Track, type TrackPoint } from '../trails/track';
import { getTrackSegments, type Trail } from '../trails/trail';
import type { Course, Effort } from './course';
import { createIndexedLine } from './indexed-line';
import type { TrailPlan } from './navigation-plan';

/** Simplification tolerance (m). It removes the recording's jitter, which no walker retraces. */
const TRACK_TOLERANCE_M = 5;

/** Returns the line to follow, whose third coordinate is the distance on the trail's profile. */
function createFollowedTrack({ trail, isReversed }: TrailPlan): Track {
  const segments = measureTrack(getTrackSegments(trail.track));
  const scale = (trail.distanceKm * 1000) / (getLengthM(segments) || 1);
  const measuredTrack = segments.map(({ points, distancesM }) =>
    points.map(([lon, lat], index): TrackPoint => [lon, lat, (distancesM[index] ?? 0) * scale]),
  );
  const track = simplifyTrack(measuredTrack, TRACK_TOLERANCE_M);
  return isReversed ? reverseSegments(track) : track;
}

function reverseSegments<Point>(segments: Point[][]): Point[][] {
  return segments.map((points) => [...points].reverse()).reverse();
}

/** Sums the rises (`sign` 1) or falls (−1), scaled to `totalM`, which omits the smallest ones. */
function accumulateChanges(profile: Trail['profile'], sign: number, totalM: number): number[] {
  let sumM = 0;
  const sumsM = profile.flatMap((points) =>
    points.map(({ elevationM }, index) => {
      const previousM = points[index - 1]?.elevationM ?? elevationM;
      return (sumM += Math.max(0, sign * (elevationM - previousM)));
    }),
  );
  return sumsM.map((partialSumM) => (partialSumM * totalM) / (sumM || 1));
}

function createEffortSeries(
  { trail, isReversed }: TrailPlan,
  profileDistancesM: Series,
): Pick<Course, 'effort' | 'reverseEffort'> {
  const lengthM = profileDistancesM.distancesM.at(-1) ?? 0;
  const { durationMin, gainM, lossM } = trail;
  if (trail.profile.length === 0 || gainM === null || lossM === null) {
    const durationsS =
      durationMin === null ? null : { distancesM: [0, lengthM], values: [0, durationMin * 60] };
    const effort = { durationsS, gainsM: null };
    return { effort, reverseEffort: effort };
  }

  // A series' distances must ascend, so a reversed trail negates those of the profile.
  const direction = isReversed ? -1 : 1;
  const lineDistancesM = {
    distancesM: profileDistancesM.values.map((distanceM) => direction * distanceM),
    values: profileDistancesM.distancesM,
  };
  const profile = isReversed ? reverseSegments(trail.profile) : trail.profile;
  const distancesM = profile
    .flat()
    .map(({ distanceM }) => interpolateSeries(lineDistancesM, direction * distanceM));
  const gainsM = accumulateChanges(profile, 1, isReversed ? lossM : gainM);
  const lossesM = accumulateChanges(profile, -1, isReversed ? gainM : lossM);

  function createEffort(risesM: number[], fallsM: number[]): Effort {
    const durationsS = distancesM.map((distanceM, index) => {
      const distanceKm = (trail.distanceKm * distanceM) / (lengthM || 1);
      return computeDurationMin(distanceKm, risesM[index] ?? 0, fallsM[index] ?? 0) * 60;
    });
    return {
      durationsS: { distancesM, values: durationsS },
      gainsM: { distancesM, values: risesM },
    };
  }
  return { effort: createEffort(gainsM, lossesM), reverseEffort: createEffort(lossesM, gainsM) };
}

export function createTrailCourse(plan: TrailPlan): Course {
  const track = createFollowedTrack(plan);
  const profileDistancesM = {
    distancesM: measureTrack(track).flatMap(({ distancesM }) => distancesM),
    values: track.flatMap((points) => points.map((point) => point[2] ?? 0)),
  };
  return {
    kind: 'trail',
    mode: 'walk',
    line: createIndexedLine(track),
    totalDistanceM: plan.trail.distanceKm * 1000,
    isLoop: plan.trail.isLoop,
    destination: null,
    maneuvers: [],
    maneuverDistancesM: [],
    profileDistancesM,
    ...createEffortSeries(plan, profileDistancesM),
  };
}
