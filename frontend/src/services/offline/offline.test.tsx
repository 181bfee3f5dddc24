import { onlineManager } from '@tanstack/react-query';
import { AMENITY_ENDPOINTS } from '@vadrouille/domain/api/amenities';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { findTile } from '@vadrouille/domain/tiles/tile';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearFilters } from '@/features/filters/filtersStore';

import { createArchiveFiles, createPlaceEntry } from '../../../../test/factories/archive-factory';
import { createFix, createRoute } from '../../../../test/factories/navigation-factory';
import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap } from '../../../test/layOutMap';
import { renderApp, TEST_API_URL } from '../../../test/renderApp';
import { storeRegion } from '../../../test/storeRegion';
import { failWithNetworkError, replyWithError, stubHttp } from '../../../test/stubHttp';
import { createApiClient } from '../api/apiClient';
import { updatePreferences } from '../preferences';
import { getRegionTileDirectory } from '../regions/regionTileDirectory';
import { hydratePersistedStores } from '../storage/createPersistedStore';
import { addOfflineFallback } from './addOfflineFallback';
import { HEALTH_CHECK_TIMEOUT_MS, MODE_DEBOUNCE_MS, useIsServerDown } from './offlineMode';
import { findRecentRoute, saveRecentRoute } from './recentRoutes';
import { HEALTH_CHECK_INTERVAL_MS } from './ReconnectionSync';
import { readSavedReply } from './savedReplies';
import { hasReadableAncestor, readSavedTile } from './savedTiles';

const WEST_BBOX = [-2.78, 47.627, -2.775, 47.63];
const EAST_BBOX = [-2.775, 47.627, -2.76, 47.63];
const CASTLE = {
  ...TEST_PLACE,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Château de l’Hermine',
  category: 'castle',
  lon: -2.761,
  popularity: 20,
  thumbnailUrl: '/photos/1/thumbnail',
};

function storePlaces(places, bbox = WEST_BBOX) {
  const entries = places.map((place) => createPlaceEntry(place));
  return storeRegion({ bbox, files: createArchiveFiles({ bbox, entries }) });
}

/** Returns `routes` that give `reply` for every path that has not been assigned. */
function createFailingRoutes(reply = failWithNetworkError) {
  return new Proxy({}, { get: (routes, key) => routes[key.replace(/^\w+ /, '')] ?? reply });
}

function listTileProps() {
  return screen.getAllByTestId('native-url-tile').map(({ props }) => props);
}

beforeEach(async () => {
  await hydratePersistedStores();
  clearFilters();
});

test('overlapping regions give each place once, with paging, thumbnails and tiles', async () => {
  await storePlaces([TEST_PLACE]);
  await storePlaces([{ ...TEST_PLACE, name: 'Renamed' }, CASTLE], EAST_BBOX);
  const requests = stubHttp({});
  const api = addOfflineFallback(createApiClient(TEST_API_URL));
  const getPage = (cursor) =>
    api.sendRequest(PLACE_ENDPOINTS.searchPlaces, { query: { limit: 1, cursor } });

  onlineManager.setOnline(false);
  const firstPage = await getPage();
  expect(firstPage).toMatchObject({ items: [{ id: CASTLE.id }], isSaved: true });
  expect(api.resolveApiUrl(CASTLE.thumbnailUrl)).toMatch(/^file:.*thumbnails/);

  onlineManager.setOnline(true);
  const lastPage = await getPage(firstPage.nextCursor);
  expect(lastPage).toMatchObject({ items: [{ name: 'Renamed' }], nextCursor: null });
  expect(api.resolveApiUrl(CASTLE.thumbnailUrl)).toBe(TEST_API_URL + CASTLE.thumbnailUrl);
  expect(requests).toEqual([]);

  for (const { z, x, y } of [findTile(TEST_PLACE, 16), findTile(CASTLE, 16)]) {
    expect(Buffer.from(await readSavedTile({ z, x, y })).toString()).toBe(`tiles/${z}/${x}/${y}`);
  }
  expect(await readSavedTile(findTile({ lon: 6, lat: 45 }, 16))).toBeNull();
  expect(hasReadableAncestor(findTile({ lon: 6, lat: 45 }, 16))).toBe(false);
  expect(hasReadableAncestor(findTile({ lon: 6, lat: 45 }, 8))).toBe(true);
});

test('a region gives the amenities of a place, and an older entry gives none', async () => {
  const amenities = [{ id: 'a:1', kind: 'toilets', lon: -2.777, lat: 47.63, distanceM: 110 }];
  const entries = [createPlaceEntry(TEST_PLACE, { amenities }), createPlaceEntry(CASTLE)];
  await storeRegion({ bbox: WEST_BBOX, files: createArchiveFiles({ bbox: WEST_BBOX, entries }) });
  const readAmenities = ({ id }) =>
    readSavedReply(AMENITY_ENDPOINTS.listPlaceAmenities, { params: { id } });

  expect(await readAmenities(TEST_PLACE)).toEqual({ items: amenities, nextCursor: null });
  expect(await readAmenities(CASTLE)).toEqual({ items: [], nextCursor: null });
});

test('a saved reply needs valid params, and has only the properties of its schema', async () => {
  await storePlaces([TEST_PLACE]);
  const readPlace = (id) => readSavedReply(PLACE_ENDPOINTS.getPlace, { params: { id } });

  expect(await readPlace(TEST_PLACE.id)).toMatchObject({ name: TEST_PLACE.name });
  expect(await readPlace(`../places/${TEST_PLACE.id}`)).toBeNull();

  const page = await readSavedReply(PLACE_ENDPOINTS.searchPlaces, {});
  expect(page.items).toHaveLength(1);
  expect(page).toEqual({ ...PLACE_ENDPOINTS.searchPlaces.reply.parse(page), isSaved: true });
});

test('a read of unsaved data has a short timeout only while the server is down', async () => {
  await storePlaces([TEST_PLACE]);
  const api = addOfflineFallback({ sendRequest: async (_endpoint, { timeoutMs }) => timeoutMs });
  const getTimeout = (options) =>
    api.sendRequest(CONTRIBUTION_ENDPOINTS.listPlaceReviews, {
      params: { id: TEST_PLACE.id },
      ...options,
    });

  useIsServerDown.setState(true);
  expect(await getTimeout()).toBe(HEALTH_CHECK_TIMEOUT_MS);
  expect(await getTimeout({ timeoutMs: 30_000 })).toBe(30_000);
  useIsServerDown.setState(false);
  expect(await getTimeout()).toBeUndefined();
});

test('Explore searches saved places behind a failing proxy, and refreshes on recovery', async () => {
  await storePlaces([TEST_PLACE, CASTLE]);
  const routes = createFailingRoutes(replyWithError(502, 'bad_gateway'));
  await renderApp('/', { routes });
  expect(await screen.findByText(TEST_PLACE.name)).toBeVisible();
  expect(screen.getByText(/from your offline maps only/)).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Search places'), 'CASTLES in vann');
  await advanceTime(500);
  await advanceTime(100);
  expect(screen.getByText(CASTLE.name)).toBeVisible();
  expect(screen.queryByText(TEST_PLACE.name)).toBeNull();

  routes['/health'] = {};
  routes['/places'] = { items: [{ ...CASTLE, name: 'Château Gaillard' }], nextCursor: null };
  await advanceTime(HEALTH_CHECK_INTERVAL_MS + MODE_DEBOUNCE_MS);
  expect(await screen.findByText('Château Gaillard')).toBeVisible();
  expect(screen.queryByText(/from your offline maps only/)).toBeNull();
});

test('Place detail dates saved weather by its archive', async () => {
  await storePlaces([TEST_PLACE]);
  const savedAt = new Date(createPlaceEntry(TEST_PLACE).weatherFetchedAt);
  jest.useFakeTimers({ now: savedAt.getTime() + 2 * 86_400_000 });
  await renderApp(`/place/${TEST_PLACE.id}`, { routes: createFailingRoutes() });
  expect(await screen.findByText(TEST_PLACE.descriptionEn)).toBeVisible();
  const dayPattern = new RegExp(`last updated \\D*${savedAt.getUTCDate()}\\b`);
  expect(await screen.findByText(dayPattern)).toBeVisible();
});

test('the network toggles 10 times, then the map switches once to two adjacent regions', async () => {
  const regions = [await storePlaces([TEST_PLACE]), await storePlaces([CASTLE], EAST_BBOX)];
  const routes = createFailingRoutes();
  routes['/health'] = {};
  await renderApp('/map?center=-2.77,47.629&zoom=8', { routes });
  await layOutMap();
  expect(await screen.findByRole('button', { name: '2 places' })).toBeVisible();

  const onlineLayer = screen.getByTestId('native-url-tile');
  for (let toggleCount = 0; toggleCount <= 10; toggleCount++) {
    act(() => onlineManager.setOnline(toggleCount % 2 === 1));
    await advanceTime(MODE_DEBOUNCE_MS / 2);
    expect(screen.getByTestId('native-url-tile') === onlineLayer).toBe(true);
  }
  await advanceTime(MODE_DEBOUNCE_MS);
  const directories = regions.map(getRegionTileDirectory);
  const sharedProps = { tileSize: 512, maximumNativeZ: 16 };
  expect(listTileProps()).toMatchObject([
    ...directories.map((path) => ({ ...sharedProps, tileCachePath: path, offlineMode: true })),
    ...directories.map((path) => ({
      ...sharedProps,
      urlTemplate: `file://${encodeURI(path)}/{z}/{x}/{y}`,
    })),
  ]);

  act(() => onlineManager.setOnline(true));
  await advanceTime(MODE_DEBOUNCE_MS);
  expect(listTileProps()).toEqual([expect.not.objectContaining({ offlineMode: true })]);
});

test('the dark map has dark tiles online, and dims the saved ones offline', async () => {
  await storePlaces([TEST_PLACE]);
  updatePreferences({ appearance: 'dark' });
  const routes = createFailingRoutes();
  routes['/health'] = {};
  await renderApp('/map', { routes });
  await layOutMap();
  expect(listTileProps()[0].urlTemplate).toMatch(/\.png\?scheme=dark$/);
  expect(screen.queryByTestId('native-polygon')).toBeNull();

  act(() => onlineManager.setOnline(false));
  await advanceTime(MODE_DEBOUNCE_MS);
  expect(screen.getByTestId('native-polygon')).toBeOnTheScreen();
});

test('Directions gives a straight line without a route, and offers one saved in the other mode', async () => {
  const { lon, lat } = createFix([0, 2000]);
  await storePlaces([{ ...TEST_PLACE, lon, lat }]);
  const drive = createRoute(
    [
      [0, 0],
      [0, 2000],
    ],
    'car',
  );
  await saveRecentRoute({ from: createFix([0, 0]), to: { lon, lat } }, drive);
  const locationProvider = createFakeLocationProvider({ coordinates: createFix([200, 500]) });
  await renderApp(`/place/${TEST_PLACE.id}/directions`, {
    routes: createFailingRoutes(),
    services: { locationProvider },
  });
  expect(await screen.findByText(/^1.5\skm north \(352°\)$/)).toBeVisible();
  expect(screen.getByText(/straight line, not a route/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

  fireEvent.press(await screen.findByRole('button', { name: 'Use the saved driving route' }));
  expect(await screen.findByText(/passes 200\sm away, with 1.5\skm to go/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('the last 20 distinct routes are kept, and reused only near their line', async () => {
  const getEnds = (index, offset = [0, 0]) => ({
    from: createFix(offset),
    to: createFix([index * 100, 1000]),
  });
  const saveRoute = (index) =>
    saveRecentRoute(
      getEnds(index),
      createRoute([
        [0, 0],
        [index * 100, 1000],
      ]),
    );
  for (let index = 0; index <= 20; index++) await saveRoute(index);
  await saveRoute(20);

  expect(await findRecentRoute(getEnds(0), 'walk')).toBeNull();
  expect(await findRecentRoute(getEnds(1, [-400, 500]), 'walk')).not.toBeNull();
  expect(await findRecentRoute(getEnds(1, [-500, 500]), 'walk')).toBeNull();
  expect(await findRecentRoute(getEnds(1), 'car')).toBeNull();
});
