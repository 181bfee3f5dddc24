import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { Danger } from '@vadrouille/domain/dangers/danger';
import { DANGER_TRAIL_RADIUS_M } from '@vadrouille/domain/dangers/limits';
import { containsBoundingBox } from '@vadrouille/domain/geo/contains-bounding-box';
import { type BoundingBox, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import { type Page, PAGE_LIMIT_MAX, type PageQuery } from '@vadrouille/domain/http/pagination';
import { snapToTiles } from '@vadrouille/domain/tiles/tile';
import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { measureTrack } from '@vadrouille/domain/trails/track';
import { getTrackSegments } from '@vadrouille/domain/trails/trail';

import { computeTrackBounds } from '@/features/trails/trackBounds';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { isServerFailure } from '@/services/offline/offlineMode';
import type { Savable } from '@/services/offline/savedReplies';
import { getRegions } from '@/services/regions/regionsStore';
import { findWalk } from '@/services/walks/walksStore';

import {
  addSeenDangers,
  findPlaceList,
  isReportedOnPlace,
  recordDangers,
  recordPlaceDangers,
} from './seenDangers';

const MAX_DANGER_COUNT = 500;
/** The dangers of a private walk are requested for whole tiles, of about 7 km. */
const WALK_AREA_ZOOM = 12;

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

interface DangerSource {
  fetchList: () => Promise<DangerList>;
  isRelevant: (danger: Danger) => boolean;
}

function createPlaceSource(api: ApiClient, placeId: string, signal?: AbortSignal): DangerSource {
  return {
    fetchList: () =>
      fetchDangerPages((query) =>
        api.sendRequest(CONTRIBUTION_ENDPOINTS.listPlaceDangers, {
          params: { id: placeId },
          query,
          signal,
        }),
      ),
    isRelevant: (danger) => isReportedOnPlace(danger, placeId),
  };
}

/** The device selects the dangers along a private walk from those of its area. */
async function createWalkSource(
  api: ApiClient,
  walkId: string,
  signal?: AbortSignal,
): Promise<DangerSource> {
  const { track } = await api.sendRequest(PLACE_ENDPOINTS.getTrail, { params: { id: walkId } });
  const segments = measureTrack(getTrackSegments(track));
  const bbox = computeTrackBounds(track);
  const searchBbox = expandBoundingBox(bbox, DANGER_TRAIL_RADIUS_M);
  const isRelevant = (danger: Danger): boolean =>
    isInBoundingBox(danger, searchBbox) &&
    locateOnTrack(segments, danger).offsetM <= DANGER_TRAIL_RADIUS_M;

  async function fetchList(): Promise<DangerList> {
    const list = await fetchAreaDangers(api, snapToTiles(searchBbox, WALK_AREA_ZOOM), signal);
    const dangers = list.dangers.filter(isRelevant);
    if (list.savedAt === undefined && !list.isPartial) return { dangers };
    // The offline regions also reply for an area that they do not cover.
    const region = getRegions().find((saved) => containsBoundingBox(saved.bbox, bbox));
    if (region) return { dangers, savedAt: region.manifest.createdAt };
    throw new ApiError('No offline region contains the walk', { status: null, code: 'network' });
  }

  return { fetchList, isRelevant };
}

/** Without the server, updates the newer of its last reply and a region's list with those seen. */
export async function fetchPlaceDangers(
  api: ApiClient,
  placeId: string,
  signal?: AbortSignal,
): Promise<DangerList> {
  const storedList = findPlaceList(placeId);
  const { fetchList, isRelevant } = findWalk(placeId)?.trail
    ? await createWalkSource(api, placeId, signal)
    : createPlaceSource(api, placeId, signal);
  const list = await fetchList().catch((error: unknown): DangerList => {
    if (storedList && isServerFailure(error)) return storedList;
    throw error;
  });
  if (list.savedAt === undefined) {
    recordPlaceDangers(placeId, list.dangers);
    return list;
  }
  const { dangers, savedAt } = storedList && storedList.savedAt > list.savedAt ? storedList : list;
  return {
    dangers: addSeenDangers(dangers, isRelevant),
    savedAt,
  };
}
