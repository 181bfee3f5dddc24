import type { DangerType } from '../dangers/danger';
import type { Maneuver } from '../routing/route';
import type { Course } from './course';
import type { NavigationProgress, NextManeuver, OffRoute } from './navigation-progress';
import { CUE_THRESHOLDS, TURN_WARNING_M } from './thresholds';
import type { NextTurn } from './trail-cues';

export type Announcement =
  | { type: 'maneuver_alert'; maneuver: Maneuver; distanceM: number }
  | { type: 'maneuver_instruction'; maneuver: Maneuver }
  | { type: 'turn'; turn: NextTurn }
  | { type: 'danger'; dangerType: DangerType; distanceM: number }
  | { type: 'off_route'; offRoute: OffRoute }
  | { type: 'on_route' | 'turned_back'; remainingDistanceM: number }
  | { type: 'trail_end'; end: NonNullable<NavigationProgress['reachedEnd']> }
  | { type: 'arrival'; isAtDestination: boolean }
  | { type: 'wrong_way' | 'after_sunset' | 'gps_lost' | 'tidal_way' };

/** The record of past announcements. */
export interface AnnouncementState {
  status: 'on_route' | 'off_route' | 'wrong_way' | 'turned_back' | 'trail_end' | 'arrival' | null;
  /** The last cue: twice its maneuver's index for an alert, and one more for an instruction. */
  cueIndex: number;
  /** The last turns warned of, since noise can bring back one that was just passed. */
  turnKeys: number[];
  isSunsetAnnounced: boolean;
}

export const INITIAL_ANNOUNCEMENT_STATE: AnnouncementState = {
  status: null,
  cueIndex: 0,
  turnKeys: [],
  isSunsetAnnounced: false,
};

const REMEMBERED_TURN_COUNT = 3;

function findDueCue(
  { maneuvers, mode }: Course,
  { maneuver, index, distanceM }: NextManeuver,
): { cueIndex: number; announcement: Announcement } | null {
  const approach = maneuvers[index - 1];
  const speedMps = approach?.durationS ? approach.distanceM / approach.durationS : 0;
  const [alertM = 0, instructionM = 0] = [CUE_THRESHOLDS.alert, CUE_THRESHOLDS.instruction].map(
    ({ leadTimeS, minDistanceM }) => Math.max(minDistanceM[mode], speedMps * leadTimeS),
  );
  if (distanceM <= instructionM && maneuver.type !== 'arrive') {
    return { cueIndex: 2 * index + 1, announcement: { type: 'maneuver_instruction', maneuver } };
  }
  // A later alert would still be playing when the instruction is due.
  if (distanceM > alertM || distanceM < 2 * instructionM) return null;
  return { cueIndex: 2 * index, announcement: { type: 'maneuver_alert', maneuver, distanceM } };
}

function describeStatus(
  progress: NavigationProgress,
): (Announcement & { type: AnnouncementState['status'] }) | null {
  const { offRoute, remainingDistanceM, reachedEnd, isAtDestination } = progress;
  if (progress.hasArrived) return { type: 'arrival', isAtDestination };
  if (offRoute) return { type: 'off_route', offRoute };
  if (progress.isWrongWay) return { type: 'wrong_way' };
  if (!progress.snappedPosition) return null;
  if (reachedEnd) return { type: 'trail_end', end: reachedEnd };
  return { type: progress.hasTurnedBack ? 'turned_back' : 'on_route', remainingDistanceM };
}

/** Returns the announcements due at `progress`, in speaking order, and the new state. */
export function selectAnnouncements(
  course: Course,
  previousState: AnnouncementState,
  progress: NavigationProgress,
): { state: AnnouncementState; announcements: Announcement[] } {
  const state = { ...previousState };
  const announcements: Announcement[] = [];

  const status = describeStatus(progress);
  if (status && status.type !== state.status) {
    state.status = status.type;
    state.cueIndex = 0;
    state.turnKeys = [];
    const [maneuver] = course.maneuvers;
    const isAtStart = progress.progressM <= CUE_THRESHOLDS.instruction.minDistanceM[course.mode];
    const isDeparture = maneuver && isAtStart && status.type === 'on_route';
    announcements.push(isDeparture ? { type: 'maneuver_instruction', maneuver } : status);
  }

  const { nextManeuver, snappedPosition } = progress;
  const cue = nextManeuver && snappedPosition && findDueCue(course, nextManeuver);
  if (cue && cue.cueIndex > state.cueIndex && !progress.hasArrived) {
    state.cueIndex = cue.cueIndex;
    announcements.push(cue.announcement);
  }

  const { nextTurn: turn } = progress;
  const isTurnDue = turn && snappedPosition && turn.distanceM <= TURN_WARNING_M;
  if (isTurnDue && !state.turnKeys.includes(turn.key)) {
    state.turnKeys = [turn.key, ...state.turnKeys].slice(0, REMEMBERED_TURN_COUNT);
    announcements.push({ type: 'turn', turn });
  }

  if (progress.isAfterSunset && !state.isSunsetAnnounced && !progress.hasArrived) {
    state.isSunsetAnnounced = true;
    announcements.push({ type: 'after_sunset' });
  }
  return { state, announcements };
}
