import { type Danger, isDangerActive } from '@vadrouille/domain/dangers/danger';
import { type DangerWarning, listDangerWarnings } from '@vadrouille/domain/dangers/danger-warnings';
import {
  DANGER_REACHED_M,
  DANGER_TRAIL_RADIUS_M,
  DANGER_WARNING_THRESHOLDS,
} from '@vadrouille/domain/dangers/limits';
import {
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import type { Course } from '@vadrouille/domain/navigation/course';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { NavigationProgress } from '@vadrouille/domain/navigation/navigation-progress';

import { computeTrackBounds } from '@/features/trails/trackBounds';
import type { ApiClient } from '@/services/api/apiClient';
import { subscribeToDangerChanges } from '@/services/live/liveMessages';
import { addOfflineFallback } from '@/services/offline/addOfflineFallback';
import { findWalk } from '@/services/walks/walksStore';

import { type DangerList, fetchAreaDangers, fetchPlaceDangers } from './fetchDangers';
import { addSeenDangers } from './seenDangers';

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

/** Keeps the dangers of a navigation up to date, independently of any screen. */
export function watchDangers({ api, onListChange, onWarning }: DangerWatchOptions): DangerWatch {
  const announcedIds = new Set<string>();
  let loadedDangers: Danger[] = [];
  let request: { plan: NavigationPlan; sentAtMs: number; controller: AbortController } | undefined;

  function refreshDangers(plan: NavigationPlan): void {
    const isNewPlan = request?.plan !== plan;
    request?.controller.abort();
    request = { plan, sentAtMs: Date.now(), controller: new AbortController() };
    const { signal } = request.controller;
    const geometry = plan.kind === 'trail' ? plan.trail.track : plan.route.geometry;
    const bbox = expandBoundingBox(computeTrackBounds(geometry), DANGER_TRAIL_RADIUS_M);
    const isInArea = (danger: Danger): boolean => isInBoundingBox(danger, bbox);
    // On a weak network, the request can take longer to fail than the user to reach a danger.
    if (isNewPlan) loadedDangers = addSeenDangers(loadedDangers, isInArea);

    function applyList(list: DangerList | null): void {
      if (signal.aborted) return;
      const isCurrent = list !== null && list.savedAt === undefined && !list.isPartial;
      loadedDangers = isCurrent
        ? list.dangers
        : addSeenDangers([...loadedDangers, ...(list?.dangers ?? [])], isInArea);
      onListChange();
    }

    // The online state is not refreshed in the background, where only a request can detect it.
    const client = isNewPlan ? addOfflineFallback(api) : api;
    // `api` does not answer for a private walk, whose id must stay on the device.
    const pendingList =
      plan.kind === 'trail' && !findWalk(plan.destination.placeId)
        ? fetchPlaceDangers(client, plan.destination.placeId, signal)
        : fetchAreaDangers(client, bbox, signal);
    void pendingList.catch(() => null).then(applyList);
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
