import {
  type Announcement,
  INITIAL_ANNOUNCEMENT_STATE,
  selectAnnouncements,
} from '@vadrouille/domain/navigation/announcements';
import type { Checkpoint } from '@vadrouille/domain/navigation/checkpoint';
import { createCourse } from '@vadrouille/domain/navigation/create-course';
import { computeProgress } from '@vadrouille/domain/navigation/navigation-progress';
import { isAccurateFix, type PositionFix } from '@vadrouille/domain/navigation/position-fix';
import {
  GPS_ANNOUNCEMENT_INTERVAL_MS,
  GPS_TIMEOUT_MS,
  OFF_ROUTE_FIX_COUNT,
} from '@vadrouille/domain/navigation/thresholds';
import {
  createNavigationState,
  updateNavigationState,
} from '@vadrouille/domain/navigation/update-navigation-state';

import { watchDangers } from '@/features/dangers/watchDangers';
import type { ApiClient } from '@/services/api/apiClient';
import { createUuid } from '@/services/createUuid';
import { retainTimers } from '@/services/guidance/retainTimers';

import type { NavigationSnapshot } from './guidance';
import { type PlanRecord, saveCheckpoint, savePlan } from './navigationStorage';
import { playAnnouncement } from './playAnnouncement';
import { createRerouter } from './rerouter';

/** Time (ms) between two saves of the progress. */
const CHECKPOINT_INTERVAL_MS = 30_000;

/** A change of progress (m) that is saved without waiting for the interval. */
const CHECKPOINT_DISTANCE_M = 200;

interface ControllerOptions {
  record: PlanRecord;
  checkpoint?: Checkpoint;
  api: ApiClient;
  onSnapshot: (snapshot: NavigationSnapshot) => void;
  onError: (error: Error) => void;
}

/** Runs the side effects of one navigation: announcements, reroutes, checkpoints, GPS timeout. */
export interface NavigationController {
  publishSnapshot(): void;
  handleFix(fix: PositionFix): void;
  handleGpsLoss(): void;
  dispose(): void;
}

export function createNavigationController(options: ControllerOptions): NavigationController {
  const { api, onSnapshot, onError } = options;
  let { record } = options;
  let course = createCourse(record.plan);
  let state = createNavigationState(course, options.checkpoint);
  // A checkpoint does not prove that the user is still on the line, so the first fix decides.
  if (options.checkpoint) state = { ...state, offRouteFixCount: OFF_ROUTE_FIX_COUNT - 1 };
  let announcementState = INITIAL_ANNOUNCEMENT_STATE;
  let position: PositionFix | null = null;
  let lastCheckpoint = { savedAtMs: -Infinity, progressM: 0 };
  let isTideAnnounced = false;
  let isGpsLost = false;
  let gpsLossAnnouncedAtMs = -Infinity;
  // It repeats, so that the ETA keeps moving while there is no fix.
  let gpsTimer = setInterval(handleGpsLoss, GPS_TIMEOUT_MS);
  const releaseTimers = retainTimers(onError);

  const rerouter = createRerouter({
    api,
    onFailure: publishSnapshot,
    onSuccess(plan, maneuverLocale): void {
      const { fix } = state;
      record = { id: createUuid(), plan, maneuverLocale };
      savePlan(record);
      lastCheckpoint.savedAtMs = -Infinity;
      course = createCourse(plan);
      state = createNavigationState(course);
      if (fix) state = updateNavigationState(course, state, fix);
      announcementState = { ...announcementState, status: null };
      publishSnapshot();
    },
  });

  const dangerWatch = watchDangers({
    api,
    onListChange: publishSnapshot,
    onWarning: ({ danger, distanceM }) =>
      queueAnnouncement({ type: 'danger', dangerType: danger.type, distanceM }),
  });

  function queueAnnouncement(announcement: Announcement): void {
    playAnnouncement(announcement, record).catch(onError);
  }

  function saveCheckpointIfDue(nowMs: number): void {
    const isDue =
      nowMs - lastCheckpoint.savedAtMs >= CHECKPOINT_INTERVAL_MS ||
      Math.abs(state.progressM - lastCheckpoint.progressM) >= CHECKPOINT_DISTANCE_M;
    if (!isDue) return;
    lastCheckpoint = { savedAtMs: nowMs, progressM: state.progressM };
    saveCheckpoint(record.id, state);
  }

  function publishSnapshot(): void {
    const { plan } = record;
    const nowMs = Date.now();
    const progress = computeProgress(course, state, nowMs);
    const selection = selectAnnouncements(course, announcementState, progress);
    announcementState = selection.state;
    selection.announcements.forEach(queueAnnouncement);
    if (!isTideAnnounced && plan.kind === 'route' && plan.route.warnings.includes('tidal')) {
      isTideAnnounced = true;
      queueAnnouncement({ type: 'tidal_way' });
    }
    saveCheckpointIfDue(nowMs);
    if (plan.kind === 'route' && !isGpsLost) rerouter.handleState(plan, state);
    const nextManeuver = isGpsLost ? null : progress.nextManeuver;
    const nextTurn = isGpsLost ? null : progress.nextTurn;
    const dangers = dangerWatch.handleUpdate({ plan, course, progress, position: state.fix });
    const status = { ...progress, ...dangers, ...rerouter.getStatus() };
    onSnapshot({ ...status, nextManeuver, nextTurn, plan, position, isGpsLost });
  }

  function handleGpsLoss(): void {
    const isNewLoss = !isGpsLost && state.fix !== null;
    if (isNewLoss && Date.now() - gpsLossAnnouncedAtMs >= GPS_ANNOUNCEMENT_INTERVAL_MS) {
      gpsLossAnnouncedAtMs = Date.now();
      queueAnnouncement({ type: 'gps_lost' });
    }
    isGpsLost = true;
    publishSnapshot();
  }

  function handleFix(fix: PositionFix): void {
    position = fix;
    if (isAccurateFix(fix)) {
      isGpsLost = false;
      clearInterval(gpsTimer);
      gpsTimer = setInterval(handleGpsLoss, GPS_TIMEOUT_MS);
    }
    state = updateNavigationState(course, state, fix);
    publishSnapshot();
  }

  function dispose(): void {
    clearInterval(gpsTimer);
    releaseTimers();
    rerouter.cancelRequest();
    dangerWatch.dispose();
  }

  return { publishSnapshot, handleFix, handleGpsLoss, dispose };
}
