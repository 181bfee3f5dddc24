import { type SavedPlace, savedPlaceSchema } from '@vadrouille/domain/checklists/saved-place';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { weatherReportSchema } from '@vadrouille/domain/weather/weather';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

export const WEATHER_CACHE_TTL_MS = HOUR_MS;

/** The usage of an entry, by priority: the place's page, a plan or trip, or a card in a list. */
const WEATHER_USAGES = ['page', 'plan', 'list'] as const;
export type WeatherUsage = (typeof WEATHER_USAGES)[number];

/** For each usage, so that a long list evicts only its own entries. An entry takes about 2 kB. */
export const WEATHER_CACHE_MAX_ENTRY_COUNT = 50;

const weatherEntrySchema = z.object({
  /** Lets Place detail open offline after a restart. */
  place: savedPlaceSchema,
  /** Milliseconds since the epoch. */
  fetchedAt: z.number(),
  report: weatherReportSchema,
  usage: z.enum(WEATHER_USAGES).optional(),
});
export type WeatherEntry = z.infer<typeof weatherEntrySchema>;

export const weatherCache = createPersistedStore({
  name: 'weather',
  isBackupExcluded: true,
  version: 1,
  schema: z.object({ entries: z.array(weatherEntrySchema) }),
  initialState: { entries: [] },
});

function getUsage(entry: WeatherEntry): WeatherUsage {
  return entry.usage ?? 'page';
}

function hasLowerPriority(usage: WeatherUsage, entry: WeatherEntry): boolean {
  return WEATHER_USAGES.indexOf(usage) > WEATHER_USAGES.indexOf(getUsage(entry));
}

/** Puts `entry` first, and evicts the oldest entry of its usage when that has too many. */
function prependEntry(entries: readonly WeatherEntry[], entry: WeatherEntry): WeatherEntry[] {
  const otherEntries = entries.filter(({ place }) => place.id !== entry.place.id);
  const evictedEntries = otherEntries
    .filter((other) => getUsage(other) === getUsage(entry))
    .slice(WEATHER_CACHE_MAX_ENTRY_COUNT - 1);
  return [entry, ...otherEntries.filter((other) => !evictedEntries.includes(other))];
}

/** Saves a fetched report. An entry of a higher priority keeps its usage and its position. */
export function saveWeatherEntry(entry: WeatherEntry, usage: WeatherUsage = 'plan'): void {
  weatherCache.update(({ entries }) => {
    const savedEntry = entries.find(({ place }) => place.id === entry.place.id);
    if (!savedEntry || !hasLowerPriority(usage, savedEntry)) {
      return { entries: prependEntry(entries, { ...entry, usage }) };
    }
    const updatedEntry = { ...entry, usage: savedEntry.usage };
    return { entries: entries.map((other) => (other === savedEntry ? updatedEntry : other)) };
  });
}

/** Records that the page of a place is open. `entry` is saved only if the cache has none. */
export function recordPlaceView(entry: WeatherEntry): void {
  weatherCache.update(({ entries }) => {
    const savedEntry = entries.find(({ place }) => place.id === entry.place.id);
    return { entries: prependEntry(entries, { ...(savedEntry ?? entry), usage: 'page' }) };
  });
}

export function deleteWeatherEntry(placeId: string): void {
  weatherCache.update(({ entries }) => ({
    entries: entries.filter(({ place }) => place.id !== placeId),
  }));
}

/** Lists the places whose page was opened, the latest first. */
export function useViewedPlaces(): SavedPlace[] {
  return weatherCache
    .useStore(({ entries }) => entries)
    .flatMap((entry) => (getUsage(entry) === 'page' ? entry.place : []));
}

export function useWeatherEntry(placeId: string): WeatherEntry | undefined {
  return weatherCache.useStore(({ entries }) => entries.find(({ place }) => place.id === placeId));
}
