import { dangerAreaQuerySchema } from '@vadrouille/domain/dangers/danger';
import { pageQuerySchema } from '@vadrouille/domain/http/pagination';
import { clusterListSchema, clusterQuerySchema } from '@vadrouille/domain/map/clusters';
import type { IndexedPlace, PlaceEntry } from '@vadrouille/domain/offline/archive-format';
import {
  clusterIndexedPlaces,
  listNearbyIndexedPlaces,
  searchIndexedPlaces,
} from '@vadrouille/domain/offline/place-search';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { placePageSchema, placeQuerySchema } from '@vadrouille/domain/places/place-query';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { type WeatherCoverage, weatherReportSchema } from '@vadrouille/domain/weather/weather';
import { z } from 'zod';

import { getParisToday } from '@/services/getParisToday';

import { readSavedAreaDangers, readSavedPlaceDangers } from './savedDangers';
import { registerSavedImage } from './savedImages';
import {
  listSavedPlaces,
  listSavedPlacesWithMonths,
  readPlaceEntry,
  readSavedClimate,
} from './savedPlaces';

/** `isSaved` is true for a page that comes from the offline regions. */
export const savablePlacePageSchema = placePageSchema.extend({ isSaved: z.boolean().optional() });

export const savableClusterListSchema = clusterListSchema.extend({
  isSaved: z.boolean().optional(),
});
export type SavableClusterList = z.infer<typeof savableClusterListSchema>;

/** `savedAt` dates a report that comes from an offline region. */
export const savableWeatherSchema = weatherReportSchema.extend({
  savedAt: z.iso.datetime().optional(),
});

const CURSOR_PREFIX = 'saved:';
const PLACE_PATH_PATTERN = /^\/places\/([0-9a-f-]{36})(\/.*)?$/;

type Query = Partial<Record<string, string>>;
type Reply = object | null;

/** Returns `params` as the server receives them. */
export function serializeParams(params: object = {}): Query {
  const entries = Object.entries(params).filter(([, value]) => value != null);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

export function hasSavedCursor({ cursor }: Query): boolean {
  return cursor?.startsWith(CURSOR_PREFIX) ?? false;
}

async function createPage(items: PlaceSummary[], nextCursor: string | null): Promise<Reply> {
  await Promise.all(items.map(({ id, thumbnailUrl }) => registerSavedImage(id, thumbnailUrl)));
  return { items, nextCursor, isSaved: true };
}

async function selectPage(places: PlaceSummary[], query: Query): Promise<Reply> {
  const { limit, cursor } = pageQuerySchema.parse(query);
  // A list that the server began cannot continue with saved places.
  if (cursor && !hasSavedCursor(query)) return null;
  const offset = Number(cursor?.slice(CURSOR_PREFIX.length) ?? 0);
  const endOffset = offset + limit;
  const nextCursor = endOffset < places.length ? CURSOR_PREFIX + endOffset : null;
  return createPage(places.slice(offset, endOffset), nextCursor);
}

async function readWeatherCoverage(): Promise<WeatherCoverage | null> {
  const [place] = await listSavedPlaces();
  const weather = place && (await readPlaceEntry(place.id))?.weather;
  const lastScoredDate = addDays(getParisToday(), SCORED_DAY_COUNT - 1);
  const day = weather?.days.find(({ date }) => date === lastScoredDate);
  return day ? { source: day.source, isDemo: weather?.forecast?.isDemo ?? false } : null;
}

function listSearchedPlaces({ bestMonth, mildestMonth }: Query): Promise<IndexedPlace[]> {
  return bestMonth || mildestMonth ? listSavedPlacesWithMonths() : listSavedPlaces();
}

const CATALOGUE_READERS: Record<string, (query: Query) => Promise<Reply>> = {
  '/places': async (query) => {
    const filter = placeQuerySchema.parse(query);
    const places = await listSearchedPlaces(query);
    return selectPage(searchIndexedPlaces(places, filter, getParisToday()), query);
  },
  '/clusters': async (query) => {
    const filter = clusterQuerySchema.parse(query);
    const places = await listSearchedPlaces(query);
    return { ...clusterIndexedPlaces(places, filter, getParisToday()), isSaved: true };
  },
  '/dangers': (query) => readSavedAreaDangers(dangerAreaQuerySchema.parse(query).bbox),
  '/weather/coverage': readWeatherCoverage,
};

/** Keyed by the path after `/places/:id`. */
const PLACE_READERS: Record<string, (entry: PlaceEntry, query: Query) => Reply | Promise<Reply>> = {
  '': ({ place }) => place,
  '/dangers': ({ place }) => readSavedPlaceDangers(place.id),
  '/climate': readSavedClimate,
  '/weather': ({ weather, weatherFetchedAt }) => ({ ...weather, savedAt: weatherFetchedAt }),
  '/trail': ({ trail }) => trail,
  '/trail/weather': ({ highestPointWeather, weatherFetchedAt }) =>
    highestPointWeather && { ...highestPointWeather, savedAt: weatherFetchedAt },
  '/trail/places': ({ trailPlaces }) => createPage(trailPlaces, null),
  '/nearby': async ({ place }, query) =>
    selectPage(listNearbyIndexedPlaces(await listSavedPlaces(), place, getParisToday()), query),
  '/photos': async ({ place, coverPhoto }, { cursor }) => {
    if (cursor) return null;
    if (coverPhoto) await registerSavedImage(place.id, coverPhoto.url);
    return { items: coverPhoto ? [coverPhoto] : [], nextCursor: null };
  },
};

/** Answers `GET path` from the offline regions. Returns null when they cannot. */
export async function readSavedReply(path: string, query: Query): Promise<Reply> {
  const [, placeId, subpath = ''] = PLACE_PATH_PATTERN.exec(path) ?? [];
  if (!placeId) return CATALOGUE_READERS[path]?.(query) ?? null;
  const readReply = PLACE_READERS[subpath];
  const entry = readReply && (await readPlaceEntry(placeId));
  if (!readReply || !entry) return null;
  await registerSavedImage(placeId, entry.place.thumbnailUrl);
  return readReply(entry, query);
}
