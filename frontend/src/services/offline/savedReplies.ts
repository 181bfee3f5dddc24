import type { Endpoint, Parsed } from '@vadrouille/domain/api/endpoint';
import type { EndpointName, Endpoints } from '@vadrouille/domain/api/endpoints';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { IndexedPlace, PlaceEntry } from '@vadrouille/domain/offline/archive-format';
import {
  clusterIndexedPlaces,
  listNearbyIndexedPlaces,
  searchIndexedPlaces,
} from '@vadrouille/domain/offline/place-search';
import { readSavedHours, readSavedTrailHours } from '@vadrouille/domain/offline/saved-hours';
import { resolveSavedQuery } from '@vadrouille/domain/offline/saved-query';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { PlaceFilter, PlaceQuery } from '@vadrouille/domain/places/place-query';
import type { ResolvedQuery } from '@vadrouille/domain/search/resolve-query';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import type { WeatherCoverage } from '@vadrouille/domain/weather/weather';
import type { HourlyQuery } from '@vadrouille/domain/weather/weather-hour';

import { getParisToday } from '@/services/getParisToday';

import type { Reply, UntypedRequest } from '../api/apiClient';
import {
  readSavedAreaGuide,
  readSavedPlaceAreas,
  readSavedSuggestions,
  readSavedTownGuide,
} from './savedAreas';
import { readSavedConditions, readSavedTides } from './savedConditions';
import { CURSOR_PREFIX, hasSavedCursor } from './savedCursor';
import { readSavedAreaDangers, readSavedPlaceDangers } from './savedDangers';
import { registerSavedImage } from './savedImages';
import {
  listSavedPlaces,
  listSavedPlacesWithMonths,
  readPlaceEntry,
  readSavedClimate,
} from './savedPlaces';
import { readSavedTrailLines } from './savedTrails';

/** A reply that may come from the offline regions. */
export type Savable<Body> = Body & {
  /** True for saved places and clusters. */
  isSaved?: boolean;
  /** Dates saved weather and dangers. */
  savedAt?: string;
};

type MaybePromise<Value> = Value | Promise<Value>;

/** Receives the arguments as the server's handler does. Returns null when it cannot answer. */
type SavedReader<Entry> = (request: {
  params: Parsed<Entry, 'params'>;
  query: Parsed<Entry, 'query'>;
  entry?: PlaceEntry;
}) => MaybePromise<Savable<Reply<Entry>> | null>;

async function createPage<Item extends PlaceSummary>(
  items: Item[],
  nextCursor: string | null,
): Promise<Savable<Page<Item>>> {
  await Promise.all(items.map(({ id, thumbnailUrl }) => registerSavedImage(id, thumbnailUrl)));
  return { items, nextCursor, isSaved: true };
}

async function selectPage(
  places: PlaceSummary[],
  { limit, cursor }: PageQuery,
): Promise<Savable<Page<PlaceSummary>> | null> {
  // A list that the server began cannot continue with saved places.
  if (cursor && !hasSavedCursor({ cursor })) return null;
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

async function readSavedQuery(
  query: PlaceFilter & Pick<PlaceQuery, 'mildestMonth'>,
): Promise<ResolvedQuery & { places: IndexedPlace[]; today: string }> {
  const usesMonths = query.bestMonth ?? query.mildestMonth;
  const places = await (usesMonths ? listSavedPlacesWithMonths() : listSavedPlaces());
  const today = getParisToday();
  return { places, today, ...(await resolveSavedQuery(places, query, today)) };
}

/** Creates the reader of an endpoint whose `params.id` is a place. */
function createPlaceReader<Query, Body>(
  readReply: (entry: PlaceEntry, query: Query) => MaybePromise<Body>,
): (request: { params: { id: string }; query: Query; entry?: PlaceEntry }) => Promise<Body | null> {
  return async ({ params: { id }, query, entry: givenEntry }) => {
    const entry = givenEntry ?? (await readPlaceEntry(id));
    if (!entry) return null;
    await registerSavedImage(id, entry.place.thumbnailUrl);
    return readReply(entry, query);
  };
}

/** Creates the reader of an hourly endpoint. An older archive has no hours. */
function createHoursReader<Body>(
  readReply: (...inputs: Parameters<typeof readSavedHours>) => Body | null,
): (request: { params: { id: string }; query: HourlyQuery }) => Promise<Savable<Body> | null> {
  return createPlaceReader(({ savedHours, weather, weatherFetchedAt }, query: HourlyQuery) => {
    const date = query.date ?? getParisToday();
    const reply = savedHours && readReply(savedHours, weather, { ...query, date });
    return reply ? { ...reply, savedAt: weatherFetchedAt } : null;
  });
}

const SAVED_READERS: { [Name in EndpointName]?: SavedReader<Endpoints[Name]> } = {
  searchPlaces: async ({ query }) => {
    const { places, today, criteria, ...notices } = await readSavedQuery(query);
    const page = await selectPage(searchIndexedPlaces(places, query, today, criteria), query);
    return page && { ...page, ...notices };
  },
  listClusters: async ({ query }) => {
    const { places, today, criteria } = await readSavedQuery(query);
    return { ...clusterIndexedPlaces(places, query, today, criteria), isSaved: true };
  },
  listDangers: ({ query }) => readSavedAreaDangers(query.bbox),
  suggestAreas: ({ query }) => readSavedSuggestions(query.q),
  getAreaGuide: ({ params }) => readSavedAreaGuide(params.id),
  getTownGuide: ({ params }) => readSavedTownGuide(params.id),
  listPlaceAreas: createPlaceReader(readSavedPlaceAreas),
  getWeatherCoverage: readWeatherCoverage,
  getPlace: createPlaceReader(({ place }) => place),
  listPlaceDangers: createPlaceReader(({ place }) => readSavedPlaceDangers(place.id)),
  listPlaceAmenities: createPlaceReader(({ amenities = [] }, { limit, cursor }) =>
    cursor ? null : { items: amenities.slice(0, limit), nextCursor: null },
  ),
  getPlaceConditions: createPlaceReader(readSavedConditions),
  getPlaceTides: createPlaceReader(readSavedTides),
  getPlaceClimate: createPlaceReader(readSavedClimate),
  getPlaceWeather: createPlaceReader(({ weather, weatherFetchedAt }) => ({
    ...weather,
    savedAt: weatherFetchedAt,
  })),
  getPlaceHours: createHoursReader(readSavedHours),
  getTrailHours: createHoursReader(readSavedTrailHours),
  getTrail: createPlaceReader(({ trail }) => trail),
  getHighestPointWeather: createPlaceReader(
    ({ highestPointWeather, weatherFetchedAt }) =>
      highestPointWeather && { ...highestPointWeather, savedAt: weatherFetchedAt },
  ),
  listTrailPlaces: createPlaceReader(({ trailPlaces }) => createPage(trailPlaces, null)),
  getTrailAmenities: createPlaceReader(({ trailAmenities }) => trailAmenities ?? null),
  listPlaceHikes: createPlaceReader(async ({ hikeIds = [] }) => {
    const places = await listSavedPlaces();
    const hikes = hikeIds.flatMap((hikeId) => places.find(({ id }) => id === hikeId) ?? []);
    return createPage(hikes, null);
  }),
  listTrailLines: async ({ query: { bbox, ...filter } }) => {
    const query = { ...filter, sort: 'popularity' } as const;
    const { places: savedPlaces, today, criteria } = await readSavedQuery(query);
    const places = searchIndexedPlaces(savedPlaces, query, today, criteria);
    return createPage(await readSavedTrailLines(places, bbox), null);
  },
  listNearbyPlaces: createPlaceReader(async ({ place }, query) =>
    selectPage(listNearbyIndexedPlaces(await listSavedPlaces(), place, getParisToday()), query),
  ),
  listPlacePhotos: createPlaceReader(async ({ place, coverPhoto }, { cursor }) => {
    if (cursor) return null;
    if (coverPhoto) await registerSavedImage(place.id, coverPhoto.url);
    return { items: coverPhoto ? [coverPhoto] : [], nextCursor: null };
  }),
};

/** Returns `query` as the server receives it. */
function serializeQuery(query: object = {}): object {
  const entries = Object.entries(query).filter(([, value]) => value != null);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

/** Serves a request from the offline regions, or from `entry`. Returns null when they cannot. */
export async function readSavedReply(
  endpoint: Endpoint,
  request: UntypedRequest,
  entry?: PlaceEntry,
): Promise<object | null> {
  const readReply = SAVED_READERS[endpoint.name as EndpointName];
  if (!readReply) return null;
  // An id can come from a link, and is part of a file path.
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) return null;
  const query = endpoint.query?.parse(serializeQuery(request.query));
  const reply = (await readReply({
    params: params?.data,
    query,
    entry,
  } as never)) as Savable<object> | null;
  if (!reply) return null;
  const { isSaved, savedAt } = reply;
  // Parsing drops the properties that only an archive has.
  return {
    ...(endpoint.reply?.parse(reply) as object),
    ...(isSaved && { isSaved }),
    ...(savedAt && { savedAt }),
  };
}
