import { type Danger, dangerSchema } from '@vadrouille/domain/dangers/danger';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

const MAX_SEEN_COUNT = 1000;
const MAX_PLACE_LIST_COUNT = 30;

type DangerPredicate = (danger: Danger) => boolean;

const placeListSchema = z.object({
  placeId: z.string(),
  dangers: z.array(dangerSchema),
  savedAt: z.iso.datetime(),
});

/** The last replies about places, newest first. They can be newer than an offline region. */
const placeListsStore = createPersistedStore({
  name: 'placeDangers',
  isBackupExcluded: true,
  version: 1,
  schema: z.array(placeListSchema),
  initialState: [],
});

/** The dangers of every reply, newest first. One that a later reply omits stays, as resolved. */
const seenDangersStore = createPersistedStore({
  name: 'seenDangers',
  isBackupExcluded: true,
  version: 1,
  schema: z.array(dangerSchema),
  initialState: [],
});

/** The stores outlive the session. */
function removeOwnership(danger: Danger): Danger {
  return { ...danger, isOwn: false };
}

/** Keeps the first danger of each id. */
function removeDuplicates(dangers: Danger[]): Danger[] {
  const ids = new Set<string>();
  return dangers.filter(({ id }) => !ids.has(id) && ids.add(id));
}

function listSeenDangers(): Danger[] {
  const listedDangers = placeListsStore.getState().flatMap(({ dangers }) => dangers);
  return removeDuplicates([...seenDangersStore.getState(), ...listedDangers]);
}

/** Records a reply of the server, which contains every active danger that `isCovered` accepts. */
export function recordDangers(dangers: Danger[], isCovered: DangerPredicate): void {
  const activeIds = new Set(dangers.map(({ id }) => id));
  const endedDangers = listSeenDangers()
    .filter((danger) => isCovered(danger) && !activeIds.has(danger.id))
    .map((danger): Danger => ({ ...danger, status: 'resolved', note: '', photo: null }));
  const storedTexts = new Set(seenDangersStore.getState().map((danger) => JSON.stringify(danger)));
  const changedDangers = [...dangers.map(removeOwnership), ...endedDangers].filter(
    (danger) => !storedTexts.has(JSON.stringify(danger)),
  );
  if (changedDangers.length === 0) return;
  seenDangersStore.update((storedDangers) =>
    removeDuplicates([...changedDangers, ...storedDangers]).slice(0, MAX_SEEN_COUNT),
  );
}

export function findPlaceList(placeId: string): z.infer<typeof placeListSchema> | undefined {
  return placeListsStore.getState().find((entry) => entry.placeId === placeId);
}

export function isReportedOnPlace(danger: Danger, placeId: string): boolean {
  return danger.placeId === placeId && !danger.isOnRoute;
}

export function recordPlaceDangers(placeId: string, dangers: Danger[]): void {
  const previousIds = new Set(findPlaceList(placeId)?.dangers.map(({ id }) => id));
  recordDangers(
    dangers,
    (danger) => previousIds.has(danger.id) || isReportedOnPlace(danger, placeId),
  );
  const entry = {
    placeId,
    dangers: dangers.map(removeOwnership),
    savedAt: new Date().toISOString(),
  };
  placeListsStore.update((entries) =>
    [entry, ...entries.filter((other) => other.placeId !== placeId)].slice(0, MAX_PLACE_LIST_COUNT),
  );
}

/** Adds to an old list the seen dangers that `isRelevant` accepts, and removes those seen to end. */
export function addSeenDangers(dangers: Danger[], isRelevant: DangerPredicate): Danger[] {
  const ids = new Set(dangers.map(({ id }) => id));
  const seenDangers = listSeenDangers().filter(
    (danger) => ids.has(danger.id) || isRelevant(danger),
  );
  return removeDuplicates([...seenDangers, ...dangers]).filter(({ status }) => status === 'active');
}
