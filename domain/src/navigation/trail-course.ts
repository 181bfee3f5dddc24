import { computeDurationMin } from '../trails/duration';
import { interpolateSeries, type Series } from '../trails/series';
import { simplifyTrack } from '../trails/simplify-track';
import {
  getLengthM,
  measureTrack,
  reverseSegments,
  type Track,
  type TrackPoint,
} from '../trails/track';
import { getTrackSegments, type Trail } from '../trails/trail';
import { findMainStretch } from '../trails/trail-steps';
import type { Course, CourseTurn, Effort } from './course';
import { createIndexedLine, findNearestPass, type IndexedLine } from './indexed-line';
import type { TrailPlan } from './navigation-plan';

/** Simplification tolerance (m). It removes the recording's jitter, which no walker retraces. */
const TRACK_TOLERANCE_M = 5;

/** A turn lies on the track, which the followed line leaves by its two simplifications at most. */
const TURN_MAX_OFFSET_M = 20;

/** A turn is named after the way that is mostly followed over this length (m). */
const EXIT_LENGTH_M = 40;

/** Converts a distance on the trail's profile to one on the followed line. */
type LocateOnLine = (profileDistanceM: number) => number;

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
  { lengthM }: IndexedLine,
  locateOnLine: LocateOnLine,
): Pick<Course, 'effort' | 'reverseEffort'> {
  const { durationMin, gainM, lossM } = trail;
  if (trail.profile.length === 0 || gainM === null || lossM === null) {
    const durationsS =
      durationMin === null ? null : { distancesM: [0, lengthM], values: [0, durationMin * 60] };
    const effort = { durationsS, gainsM: null };
    return { effort, reverseEffort: effort };
  }

  const profile = isReversed ? reverseSegments(trail.profile) : trail.profile;
  const distancesM = profile.flat().map(({ distanceM }) => locateOnLine(distanceM));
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

function createLocator({ isReversed }: TrailPlan, profileDistancesM: Series): LocateOnLine {
  // A series' distances must ascend, so a reversed trail negates those of the profile.
  const direction = isReversed ? -1 : 1;
  const lineDistancesM = {
    distancesM: profileDistancesM.values.map((distanceM) => direction * distanceM),
    values: profileDistancesM.distancesM,
  };
  return (distanceM) => interpolateSeries(lineDistancesM, direction * distanceM);
}

function listCourseTurns(
  { trail: { ways }, isReversed }: TrailPlan,
  line: IndexedLine,
  locateOnLine: LocateOnLine,
): CourseTurn[] {
  return (ways?.turns ?? []).map((turn) => {
    const [usual = null, opposite = null] = [turn.type, turn.reverseType].map((type, index) => {
      const exitM = turn.distanceM + (index === 0 ? EXIT_LENGTH_M : -EXIT_LENGTH_M);
      const way = type !== 'u_turn' && ways ? findMainStretch(ways, turn.distanceM, exitM) : null;
      return type && { type, wayName: way?.name };
    });
    const estimateM = locateOnLine(turn.distanceM);
    return {
      lineM: findNearestPass(line, turn, TURN_MAX_OFFSET_M, estimateM)?.distanceM ?? estimateM,
      forward: isReversed ? opposite : usual,
      backward: isReversed ? usual : opposite,
    };
  });
}

export function createTrailCourse(plan: TrailPlan): Course {
  const track = createFollowedTrack(plan);
  const profileDistancesM = {
    distancesM: measureTrack(track).flatMap(({ distancesM }) => distancesM),
    values: track.flatMap((points) => points.map((point) => point[2] ?? 0)),
  };
  const line = createIndexedLine(track);
  const locateOnLine = createLocator(plan, profileDistancesM);
  return {
    kind: 'trail',
    mode: 'walk',
    line,
    totalDistanceM: plan.trail.distanceKm * 1000,
    isLoop: plan.trail.isLoop,
    destination: null,
    maneuvers: [],
    maneuverDistancesM: [],
    turns: listCourseTurns(plan, line, locateOnLine),
    amenities: (plan.amenities ?? [])
      .filter(({ kind }) => kind === 'water' || kind === 'hut')
      .map((amenity) => ({ amenity, lineM: locateOnLine(amenity.trackDistanceKm * 1000) })),
    profileDistancesM,
    ...createEffortSeries(plan, line, locateOnLine),
  };
}
