import { type Danger, dangerSchema } from '@vadrouille/domain/dangers/danger';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { PAGE_LIMIT_MAX } from '@vadrouille/domain/http/pagination';
import { z } from 'zod';

import type { ApiClient } from '@/services/api/apiClient';
import { isServerFailure } from '@/services/offline/offlineMode';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

const MAX_DANGER_COUNT = 500;
const MAX_STORED_LIST_COUNT = 30;

export interface DangerList {
  dangers: Danger[];
  /** When the server gave this list. Absent from a reply that has just arrived. */
  savedAt?: string;
}

const dangerPageSchema = z.object({
  items: z.array(dangerSchema),
  nextCursor: z.string().nullable(),
  savedAt: z.iso.datetime().optional(),
});

/** The last replies about places, newest first. They can be newer than an offline region. */
const placeDangersStore = createPersistedStore({
  name: 'placeDangers',
  isBackupExcluded: true,
  version: 1,
  schema: z.array(
    z.object({ placeId: z.string(), dangers: z.array(dangerSchema), savedAt: z.iso.datetime() }),
  ),
  initialState: [],
});

async function fetchDangerPages(
  api: ApiClient,
  path: string,
  { bbox, signal }: { bbox?: string; signal?: AbortSignal },
): Promise<DangerList> {
  const dangers: Danger[] = [];
  let cursor: string | undefined;
  for (;;) {
    const params = { bbox, cursor, limit: PAGE_LIMIT_MAX };
    const { items, nextCursor, savedAt } = await api.get(path, dangerPageSchema, {
      params,
      signal,
    });
    dangers.push(...items);
    if (nextCursor === null || dangers.length >= MAX_DANGER_COUNT) return { dangers, savedAt };
    cursor = nextCursor;
  }
}

export function fetchAreaDangers(
  api: ApiClient,
  bbox: BoundingBox,
  signal?: AbortSignal,
): Promise<DangerList> {
  return fetchDangerPages(api, '/dangers', { bbox: bbox.join(), signal });
}

function storePlaceDangers(placeId: string, list: DangerList): void {
  // The store outlives the session.
  const dangers = list.dangers.map((danger) => ({ ...danger, isOwn: false }));
  const entry = { placeId, dangers, savedAt: new Date().toISOString() };
  placeDangersStore.update((entries) =>
    [entry, ...entries.filter((other) => other.placeId !== placeId)].slice(
      0,
      MAX_STORED_LIST_COUNT,
    ),
  );
}

/** Without the server, returns the newer of its last reply and an offline region's list. */
export async function fetchPlaceDangers(
  api: ApiClient,
  placeId: string,
  signal?: AbortSignal,
): Promise<DangerList> {
  const storedList = placeDangersStore.getState().find((entry) => entry.placeId === placeId);
  try {
    const list = await fetchDangerPages(api, `/places/${placeId}/dangers`, { signal });
    if (list.savedAt === undefined) storePlaceDangers(placeId, list);
    else if (storedList && storedList.savedAt > list.savedAt) return storedList;
    return list;
  } catch (error) {
    if (storedList && isServerFailure(error)) return storedList;
    throw error;
  }
}
