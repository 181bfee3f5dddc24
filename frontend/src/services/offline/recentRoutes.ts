import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import {
  findRouteJunction,
  isSamePoint,
  MAX_RECENT_ROUTE_COUNT,
  type RouteJunction,
} from '@vadrouille/domain/offline/route-reuse';
import {
  type Route,
  routeSchema,
  type TravelMode,
  travelModeSchema,
} from '@vadrouille/domain/routing/route';
import { z } from 'zod';

import { createSerialQueue } from '../createSerialQueue';
import { createUuid } from '../createUuid';
import { deleteTextFile, readTextFile, writeTextFile } from '../files/textFiles';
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
  from: coordinatesSchema,
  to: coordinatesSchema,
  mode: travelModeSchema,
});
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

/** Replaces the route with the same ends and mode, or else evicts the oldest beyond the limit. */
export function saveRecentRoute({ from, to }: RouteEnds, route: Route): Promise<void> {
  return enqueueWrite(async () => {
    const { entries } = recentRoutesStore.getState();
    const replacedEntry = entries.find(
      (entry) =>
        entry.mode === route.mode && isSamePoint(entry.from, from) && isSamePoint(entry.to, to),
    );
    const id = replacedEntry?.id ?? createUuid();
    await writeTextFile(getRoutePath(id), JSON.stringify({ version: 1, route }));
    const nextEntries = [
      entrySchema.parse({ id, from, to, mode: route.mode }),
      ...entries.filter((entry) => entry !== replacedEntry),
    ];
    const evictedEntries = nextEntries.splice(MAX_RECENT_ROUTE_COUNT);
    recentRoutesStore.update(() => ({ entries: nextEntries }));
    for (const entry of evictedEntries) await deleteTextFile(getRoutePath(entry.id));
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

/** Returns the saved route to `to` that passes nearest to `from`, or null if none is near. */
export async function findRecentRoute(
  { from, to }: RouteEnds,
  mode: TravelMode,
): Promise<ReusedRoute | null> {
  let nearest: ReusedRoute | null = null;
  for (const entry of recentRoutesStore.getState().entries) {
    if (entry.mode !== mode || !isSamePoint(entry.to, to)) continue;
    const route = await readRoute(entry.id);
    const junction = route && findRouteJunction(route, from);
    if (route && junction && junction.offsetM < (nearest?.junction.offsetM ?? Infinity)) {
      // `originGapM` refers to the earlier origin. `junction.offsetM` replaces it.
      nearest = { route: { ...route, originGapM: 0 }, junction };
    }
  }
  return nearest;
}
