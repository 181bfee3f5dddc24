import { focusManager } from '@tanstack/react-query';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import {
  findRouteJunction,
  isSamePoint,
  MAX_RECENT_ROUTE_COUNT,
  RECENT_ROUTE_TTL_MS,
  type RouteJunction,
} from '@vadrouille/domain/offline/route-reuse';
import {
  type Route,
  routeSchema,
  type TravelMode,
  travelModeSchema,
} from '@vadrouille/domain/routing/route';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { z } from 'zod';

import { createSerialQueue } from '../createSerialQueue';
import { createUuid } from '../createUuid';
import { deleteTextFile, readTextFile, writeTextFile } from '../files/textFiles';
import { subscribeToSessionEnd } from '../session/session';
import { createPersistedStore } from '../storage/createPersistedStore';

export interface RouteEnds {
  from: Coordinates;
  to: Coordinates;
}

export interface ReusedRoute {
  route: Route;
  junction: RouteJunction;
}

const coordinatesSchema = z.object({ lon: z.number(), lat: z.number() });
const entrySchema = z.object({
  id: z.uuid(),
  to: coordinatesSchema,
  mode: travelModeSchema,
  /** Milliseconds since the epoch. Version 0.2 stored none. */
  savedAt: z.number().optional(),
});
type Entry = z.infer<typeof entrySchema>;
const routeFileSchema = z.object({ version: z.literal(1), route: routeSchema });

/** Newest first. Each route is in a file, since a long one exceeds an AsyncStorage entry. */
const recentRoutesStore = createPersistedStore({
  name: 'recentRoutes',
  isBackupExcluded: true,
  version: 1,
  schema: z.object({ entries: z.array(entrySchema) }),
  initialState: { entries: [] },
});
const enqueueWrite = createSerialQueue();

function getRoutePath(id: string): string {
  return `routes/${id}.json`;
}

function isExpired({ savedAt }: Entry): boolean {
  return savedAt !== undefined && Math.abs(Date.now() - savedAt) > RECENT_ROUTE_TTL_MS;
}

/** Deletes the files first, so that an interruption leaves none that no entry names. */
async function deleteRoutes(shouldDelete: (entry: Entry, index: number) => boolean): Promise<void> {
  for (const { id } of recentRoutesStore.getState().entries.filter(shouldDelete)) {
    await deleteTextFile(getRoutePath(id));
    recentRoutesStore.update(({ entries }) => ({
      entries: entries.filter((entry) => entry.id !== id),
    }));
  }
}

/** An entry without `savedAt` expires as if it had been saved now. */
export function deleteExpiredRoutes(): Promise<void> {
  return enqueueWrite(async () => {
    await recentRoutesStore.hydrate();
    const savedAt = Date.now();
    if (recentRoutesStore.getState().entries.some((entry) => entry.savedAt === undefined)) {
      recentRoutesStore.update(({ entries }) => ({
        entries: entries.map((entry) => ({ savedAt, ...entry })),
      }));
    }
    await deleteRoutes(isExpired);
  });
}

/** Deletes expired routes now and at each change of focus, and every route with the account. */
export function startRouteCleanup(onError: (error: Error) => void): void {
  deleteExpiredRoutes().catch(onError);
  focusManager.subscribe(() => void deleteExpiredRoutes().catch(onError));
  subscribeToSessionEnd(({ cause }) => {
    if (cause === 'accountDeleted') enqueueWrite(() => deleteRoutes(() => true)).catch(onError);
  });
}

function getStart({ geometry }: Route): Coordinates {
  return getCoordinates(geometry.coordinates[0]!);
}

/** Replaces the route with the same ends and mode, or else evicts the oldest beyond the limit. */
export function saveRecentRoute({ to }: Pick<RouteEnds, 'to'>, route: Route): Promise<void> {
  return enqueueWrite(async () => {
    const savedRoutes = await listSavedRoutes(to, route.mode);
    const id =
      savedRoutes.find((saved) => isSamePoint(getStart(saved.route), getStart(route)))?.id ??
      createUuid();
    await writeTextFile(getRoutePath(id), JSON.stringify({ version: 1, route }));
    const entry = entrySchema.parse({ id, to, mode: route.mode, savedAt: Date.now() });
    recentRoutesStore.update(({ entries }) => ({
      entries: [entry, ...entries.filter((other) => other.id !== id)],
    }));
    await deleteRoutes((_entry, index) => index >= MAX_RECENT_ROUTE_COUNT);
  });
}

/** Returns null for a missing or damaged file, so that an older route can still be used. */
async function readRoute(id: string): Promise<Route | null> {
  try {
    return routeFileSchema.parse(JSON.parse((await readTextFile(getRoutePath(id))) ?? '')).route;
  } catch {
    return null;
  }
}

async function listSavedRoutes(
  to: Coordinates,
  mode: TravelMode,
): Promise<{ id: string; route: Route }[]> {
  const savedRoutes = [];
  for (const entry of recentRoutesStore.getState().entries) {
    if (entry.mode !== mode || !isSamePoint(entry.to, to) || isExpired(entry)) continue;
    const route = await readRoute(entry.id);
    if (route) savedRoutes.push({ id: entry.id, route });
  }
  return savedRoutes;
}

/** Returns the saved route to `to` that passes nearest to `from`, or null if none is near. */
export async function findRecentRoute(
  { from, to }: RouteEnds,
  mode: TravelMode,
): Promise<ReusedRoute | null> {
  let nearest: ReusedRoute | null = null;
  for (const { route } of await listSavedRoutes(to, mode)) {
    const junction = findRouteJunction(route, from);
    if (junction && junction.offsetM < (nearest?.junction.offsetM ?? Infinity)) {
      // `originGapM` refers to the earlier origin. `junction.offsetM` replaces it.
      nearest = { route: { ...route, originGapM: 0 }, junction };
    }
  }
  return nearest;
}
