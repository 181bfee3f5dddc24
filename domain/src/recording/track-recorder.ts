import { computeDistanceM } from '../geo/coordinates';
import { interpolateLinearly } from '../math/interpolate-linearly';
import type { LogEntry, RecordedFix } from './recording-log';
import {
  GAP_DISTANCE_M,
  GAP_TIME_MS,
  JUMP_DISTANCE_M,
  JUMP_SPEED_MPS,
  MIN_MOVING_SPEED_MPS,
  MOVEMENT_ACCURACY_RATIO,
  MOVEMENT_RADIUS_M,
  NOMINAL_SPEED_MPS,
  POINT_SPACING_M,
  REST_ALTITUDE_DRIFT_M,
  REST_RADIUS_RATIO,
  REST_TIME_MS,
  SMOOTHING_ACCURACY_RATIO,
  SMOOTHING_TIME_MS,
} from './thresholds';

export interface RecordedTrack {
  /** Each has at least two points. */
  segments: readonly (readonly RecordedFix[])[];
  distanceM: number;
  movingTimeS: number;
}

/** Builds a track from a stream of fixes, without their noise, jumps, rests and gaps. */
export interface TrackRecorder {
  /** Takes constant time, whatever the length of the track. */
  addEntry(entry: LogEntry): void;
  /** Returns the same object until the track grows. */
  getTrack(): RecordedTrack;
}

function smoothFix(average: RecordedFix, fix: RecordedFix): RecordedFix {
  const weight = Math.min(
    1,
    Math.max(
      (fix.timestampMs - average.timestampMs) / SMOOTHING_TIME_MS,
      computeDistanceM(average, fix) / (SMOOTHING_ACCURACY_RATIO * Math.max(1, fix.accuracyM)),
    ),
  );
  const lon = interpolateLinearly(average.lon, fix.lon, weight);
  return { ...fix, lon, lat: interpolateLinearly(average.lat, fix.lat, weight) };
}

/** `previousStepM` exempts a steady fast movement, as on a cable car. */
function isJump(from: RecordedFix, to: RecordedFix, previousStepM: number): boolean {
  const reachM = (JUMP_SPEED_MPS * Math.max(0, to.timestampMs - from.timestampMs)) / 1000;
  return computeDistanceM(from, to) > JUMP_DISTANCE_M + Math.max(reachM, 2 * previousStepM);
}

function isGap(from: RecordedFix, to: RecordedFix): boolean {
  const durationMs = to.timestampMs - from.timestampMs;
  return durationMs > GAP_TIME_MS && computeDistanceM(from, to) > GAP_DISTANCE_M;
}

export function createTrackRecorder(): TrackRecorder {
  const segments: RecordedFix[][] = [];
  let distanceM = 0;
  let movingTimeS = 0;
  let track: RecordedTrack | undefined;
  /** The open segment. It enters `segments` with its second point. */
  let segment: RecordedFix[] = [];
  /** Points since the end of `segment`, which join it once the movement is confirmed. */
  let pendingPoints: RecordedFix[] = [];
  let cursor: { fix: RecordedFix; average: RecordedFix; stepM: number } | undefined;
  /** A jump, which the next fix confirms or refutes. */
  let suspectFix: RecordedFix | undefined;
  /** The last average position that was still at the end of `segment`. */
  let restPoint: RecordedFix | undefined;

  function appendPoint(point: RecordedFix): void {
    const previous = segment.at(-1) ?? point;
    const lengthM = computeDistanceM(previous, point);
    const durationS = Math.max(0, point.timestampMs - previous.timestampMs) / 1000;
    const hasRest = lengthM < MIN_MOVING_SPEED_MPS * durationS;
    distanceM += lengthM;
    movingTimeS += hasRest ? lengthM / NOMINAL_SPEED_MPS : durationS;
    if (segment.push(point) === 2) segments.push(segment);
    track = undefined;
  }

  function closeSegment(): void {
    const end = segment.at(-1);
    if (end && cursor && segment.length > 1) {
      const isMoving = cursor.fix.timestampMs - end.timestampMs < REST_TIME_MS;
      if (isMoving) pendingPoints.forEach(appendPoint);
    }
    segment = [];
    pendingPoints = [];
    cursor = suspectFix = restPoint = undefined;
  }

  /** A new segment keeps the drift of the altitude during the rest out of the climb. */
  function endRest(end: RecordedFix): void {
    if (!restPoint || restPoint.timestampMs - end.timestampMs < REST_TIME_MS) return;
    const { altitudeM } = restPoint;
    const timestampMs = Math.min(restPoint.timestampMs, pendingPoints[0]?.timestampMs ?? Infinity);
    const driftM = Math.abs((altitudeM ?? NaN) - (end.altitudeM ?? NaN));
    if (driftM >= REST_ALTITUDE_DRIFT_M) segment = [{ ...end, altitudeM, timestampMs }];
  }

  function addAverage(point: RecordedFix): void {
    const end = segment.at(-1);
    if (!end) return void segment.push(point);
    const isAtRest = point.timestampMs - end.timestampMs >= REST_TIME_MS;
    const radiusM = Math.max(MOVEMENT_RADIUS_M, MOVEMENT_ACCURACY_RATIO * point.accuracyM);
    const offsetM = computeDistanceM(end, point);
    if (offsetM < MOVEMENT_RADIUS_M) restPoint = point;
    if (offsetM < POINT_SPACING_M) pendingPoints = [];
    pendingPoints = pendingPoints.filter(
      ({ timestampMs }) => point.timestampMs - timestampMs < REST_TIME_MS,
    );
    if (computeDistanceM(pendingPoints.at(-1) ?? end, point) < POINT_SPACING_M) return;
    pendingPoints.push(point);
    if (offsetM < radiusM * (isAtRest ? REST_RADIUS_RATIO : 1)) return;
    if (isAtRest) endRest(end);
    pendingPoints.splice(0).forEach(appendPoint);
    restPoint = undefined;
  }

  function acceptFix(fix: RecordedFix): void {
    const average = cursor ? smoothFix(cursor.average, fix) : fix;
    cursor = { fix, average, stepM: computeDistanceM(cursor?.fix ?? fix, fix) };
    addAverage(average);
  }

  /** Drops a spike, accepts the start of a fast movement, and otherwise starts a new segment. */
  function resolveJump(origin: RecordedFix, jump: RecordedFix, fix: RecordedFix): void {
    const [returnM, onwardM] = [computeDistanceM(origin, fix), computeDistanceM(jump, fix)];
    if (returnM < onwardM) return;
    const jumpM = computeDistanceM(origin, jump);
    if (onwardM < jumpM / 2 || returnM < jumpM) closeSegment();
    acceptFix(jump);
  }

  function addEntry(entry: LogEntry): void {
    if (entry === 'break') return closeSegment();
    if (cursor && suspectFix) resolveJump(cursor.fix, suspectFix, entry);
    suspectFix = undefined;
    if (cursor && isGap(cursor.fix, entry)) closeSegment();
    if (cursor && isJump(cursor.fix, entry, cursor.stepM)) suspectFix = entry;
    else acceptFix(entry);
  }

  function getTrack(): RecordedTrack {
    track ??= { segments: segments.map((points) => [...points]), distanceM, movingTimeS };
    return track;
  }

  return { addEntry, getTrack };
}
