import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { Danger } from '@vadrouille/domain/dangers/danger';
import { type BoundingBox, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { type Page, PAGE_LIMIT_MAX, type PageQuery } from '@vadrouille/domain/http/pagination';

import type { ApiClient } from '@/services/api/apiClient';
import { isServerFailure } from '@/services/offline/offlineMode';
import type { Savable } from '@/services/offline/savedReplies';

import {
  addSeenDangers,
  findPlaceList,
  isReportedOnPlace,
  recordDangers,
  recordPlaceDangers,
} from './seenDangers';

const MAX_DANGER_COUNT = 500;

export interface DangerList {
  dangers: Danger[];
  /** When the server returned this list. Absent from a reply that has just arrived. */
  savedAt?: string;
  /** True for a list of only the dangers that the device has seen. */
  isPartial?: boolean;
}

async function fetchDangerPages(
  fetchPage: (query: PageQuery) => Promise<Savable<Page<Danger>>>,
): Promise<DangerList> {
  const dangers: Danger[] = [];
  let cursor: string | undefined;
  for (;;) {
    const { items, nextCursor, savedAt } = await fetchPage({ cursor, limit: PAGE_LIMIT_MAX });
    dangers.push(...items);
    if (nextCursor === null || dangers.length >= MAX_DANGER_COUNT) return { dangers, savedAt };
    cursor = nextCursor;
  }
}

/** Without the server, returns the dangers of the offline regions and those already seen. */
export async function fetchAreaDangers(
  api: ApiClient,
  bbox: BoundingBox,
  signal?: AbortSignal,
): Promise<DangerList> {
  const isInArea = (danger: Danger): boolean => isInBoundingBox(danger, bbox);
  try {
    const list = await fetchDangerPages((pageQuery) =>
      api.sendRequest(CONTRIBUTION_ENDPOINTS.listDangers, {
        query: { bbox: bbox.join(), ...pageQuery },
        signal,
      }),
    );
    if (list.savedAt !== undefined)
      return { ...list, dangers: addSeenDangers(list.dangers, isInArea) };
    const isComplete = list.dangers.length < MAX_DANGER_COUNT;
    recordDangers(list.dangers, (danger) => isComplete && isInArea(danger));
    return list;
  } catch (error) {
    const dangers = addSeenDangers([], isInArea);
    if (dangers.length > 0 && isServerFailure(error)) return { dangers, isPartial: true };
    throw error;
  }
}

/** Without the server, updates the newer of its last reply and a region's list with those seen. */
export async function fetchPlaceDangers(
  api: ApiClient,
  placeId: string,
  signal?: AbortSignal,
): Promise<DangerList> {
  const storedList = findPlaceList(placeId);
  const list = await fetchDangerPages((query) =>
    api.sendRequest(CONTRIBUTION_ENDPOINTS.listPlaceDangers, {
      params: { id: placeId },
      query,
      signal,
    }),
  ).catch((error: unknown): DangerList => {
    if (storedList && isServerFailure(error)) return storedList;
    throw error;
  });
  if (list.savedAt === undefined) {
    recordPlaceDangers(placeId, list.dangers);
    return list;
  }
  const { dangers, savedAt } = storedList && storedList.savedAt > list.savedAt ? storedList : list;
  return {
    dangers: addSeenDangers(dangers, (danger) => isReportedOnPlace(danger, placeId)),
    savedAt,
  };
}
