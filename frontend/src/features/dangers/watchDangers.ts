import { type Danger, isDangerActive } from '@vadrouille/domain/dangers/danger';
import { type DangerWarning, listDangerWarnings } from '@vadrouille/domain/dangers/danger-warnings';
import {
  DANGER_REACHED_M,
  DANGER_TRAIL_RADIUS_M,
  DANGER_WARNING_THRESHOLDS,
} from '@vadrouille/domain/dangers/limits';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import type { Course } from '@vadrouille/domain/navigation/course';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { NavigationProgress } from '@vadrouille/domain/navigation/navigation-progress';

import { computeTrackBounds } from '@/features/trails/trackBounds';
import type { ApiClient } from '@/services/api/apiClient';
import { subscribeToDangerChanges } from '@/services/live/liveMessages';
import { addOfflineFallback } from '@/services/offline/addOfflineFallback';

import { type DangerList, fetchAreaDangers, fetchPlaceDangers } from './fetchDangers';

/** The live connection can be closed while the phone is locked, so the list is also polled. */
const REFRESH_INTERVAL_MS = 120_000;

/** A danger is announced again after the user has been this many times its lead distance away. */
const RESET_DISTANCE_RATIO = 1.5;

export interface NavigationDangers {
  dangers: Danger[];
  dangerWarnings: DangerWarning[];
}

interface NavigationUpdate {
  plan: NavigationPlan;
  course: Course;
  progress: NavigationProgress;
  position: Coordinates | null;
}

interface DangerWatchOptions {
  api: ApiClient;
  onListChange: () => void;
  /** Called once per approach of a danger. */
  onWarning: (warning: DangerWarning) => void;
}

export interface DangerWatch {
  handleUpdate(update: NavigationUpdate): NavigationDangers;
  dispose(): void;
}

function fetchPlanDangers(
  api: ApiClient,
  plan: NavigationPlan,
  signal: AbortSignal,
): Promise<DangerList> {
  if (plan.kind === 'trail') return fetchPlaceDangers(api, plan.destination.placeId, signal);
  const bbox = expandBoundingBox(computeTrackBounds(plan.route.geometry), DANGER_TRAIL_RADIUS_M);
  return fetchAreaDangers(api, bbox, signal);
}

/** Keeps the dangers of a navigation up to date, independently of any screen. */
export function watchDangers({ api, onListChange, onWarning }: DangerWatchOptions): DangerWatch {
  const announcedIds = new Set<string>();
  let loadedDangers: Danger[] = [];
  let request: { plan: NavigationPlan; sentAtMs: number; controller: AbortController } | undefined;

  function refreshDangers(plan: NavigationPlan): void {
    request?.controller.abort();
    request = { plan, sentAtMs: Date.now(), controller: new AbortController() };
    const { signal } = request.controller;
    // An offline region must not remove the dangers of a newer list.
    const client = loadedDangers.length > 0 ? api : addOfflineFallback(api);
    void fetchPlanDangers(client, plan, signal)
      // After a failure, the last list stays until the next refresh.
      .catch(() => null)
      .then((list) => {
        if (!list || signal.aborted) return;
        loadedDangers = list.dangers;
        onListChange();
      });
  }

  const unsubscribe = subscribeToDangerChanges(() => request && refreshDangers(request.plan));

  function handleUpdate({ plan, course, progress, position }: NavigationUpdate): NavigationDangers {
    const nowMs = Date.now();
    if (request?.plan !== plan || nowMs - request.sentAtMs >= REFRESH_INTERVAL_MS) {
      refreshDangers(plan);
    }
    const dangers = loadedDangers.filter((danger) => isDangerActive(danger, nowMs));
    if (!position || progress.hasArrived) return { dangers, dangerWarnings: [] };

    const resetDistanceM = DANGER_WARNING_THRESHOLDS[course.mode].leadM * RESET_DISTANCE_RATIO;
    for (const danger of dangers) {
      if (computeDistanceM(position, danger) > resetDistanceM) announcedIds.delete(danger.id);
    }
    const dangerWarnings = listDangerWarnings(course, progress, position, dangers);
    for (const warning of dangerWarnings) {
      const { id, isOwn } = warning.danger;
      const isJustReported = isOwn && warning.distanceM <= DANGER_REACHED_M;
      if (!announcedIds.has(id) && !isJustReported) onWarning(warning);
      announcedIds.add(id);
    }
    return { dangers, dangerWarnings };
  }

  function dispose(): void {
    unsubscribe();
    request?.controller.abort();
  }

  return { handleUpdate, dispose };
}
