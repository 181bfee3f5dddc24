import { onlineManager } from '@tanstack/react-query';
import { DANGER_INDEX_PATH } from '@vadrouille/domain/offline/archive-format';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createArchiveFiles, createPlaceEntry } from '../../../../test/factories/archive-factory';
import {
  createFix,
  createRoutePlan,
  createTrailPlan,
} from '../../../../test/factories/navigation-factory';
import { createLine } from '../../../../test/factories/trail-factory';
import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { createDanger } from '../../../test/createDanger';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { phone } from '../../../test/phoneMock';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { storeRegion } from '../../../test/storeRegion';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, stubHttp } from '../../../test/stubHttp';
import { createApiClient } from '../../services/api/apiClient';
import { emitLiveMessage } from '../../services/live/liveMessages';
import { addOfflineFallback } from '../../services/offline/addOfflineFallback';
import { hydratePersistedStores } from '../../services/storage/createPersistedStore';
import { getNavigationSession } from '../navigation/session/navigationSession';
import { DangerPicker } from './DangerPicker';
import { fetchAreaDangers, fetchPlaceDangers } from './fetchDangers';

const API_URL = 'https://api.test';
const DANGERS_PATH = `/places/${TEST_PLACE.id}/dangers`;

const getTime = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

function storeRegionWithDangers(dangers) {
  const placeIds = [TEST_PLACE.id];
  const files = createArchiveFiles({ entries: [createPlaceEntry(TEST_PLACE)] });
  const index = { placeIds, dangers: dangers.map((danger) => ({ ...danger, placeIds })) };
  files.set(DANGER_INDEX_PATH, Buffer.from(JSON.stringify(index)));
  return storeRegion({ files });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await hydratePersistedStores();
});

test('a saved danger shows offline, and expires on the device', async () => {
  await storeRegionWithDangers([createDanger({ expiresAt: getTime(50_000) })]);
  onlineManager.setOnline(false);
  const routes = { ...createPlaceRoutes(), [DANGERS_PATH]: failWithNetworkError };
  await renderApp(`/place/${TEST_PLACE.id}`, { routes });
  await screen.findByText('Rockfall');
  expect(screen.getByText(/^Dangers last checked/)).toBeOnTheScreen();

  await advanceTime(65_000);
  expect(screen.queryByText('Rockfall')).toBeNull();
});

test('a danger seen since the download of a region is kept offline', async () => {
  await storeRegionWithDangers([]);
  jest.setSystemTime(new Date('2100-01-01'));
  stubHttp({ [DANGERS_PATH]: { items: [createDanger()], nextCursor: null } });
  const api = addOfflineFallback(createApiClient(API_URL));
  await fetchPlaceDangers(api, TEST_PLACE.id);

  onlineManager.setOnline(false);
  stubHttp({ [DANGERS_PATH]: failWithNetworkError });
  expect(await fetchPlaceDangers(api, TEST_PLACE.id)).toMatchObject({
    dangers: [{ type: 'rockfall' }],
    savedAt: getTime(0),
  });
});

test('far from the place, the user picks the spot, and a retry keeps the time of observation', async () => {
  const { requests } = await renderApp(`/place/${TEST_PLACE.id}`, {
    routes: { ...createPlaceRoutes(), 'POST /dangers': failWithNetworkError },
    user: createProfile(),
    services: {
      locationProvider: createFakeLocationProvider({ coordinates: { lon: 2, lat: 48 } }),
    },
  });
  await screen.findByText('Reviews');
  await pressButton('Report');
  fireEvent.press(await screen.findByRole('radio', { name: 'Flooding' }));
  await screen.findByText(/^Tap the spot on the map, within 2/);
  expect(screen.getByRole('button', { name: 'Warn others' })).toBeDisabled();

  const position = { lon: TEST_PLACE.lon, lat: TEST_PLACE.lat + 0.01 };
  fireEvent(screen.UNSAFE_getByType(DangerPicker), 'change', position);
  await pressButton('Warn others');
  await screen.findByText(/as soon as the connection allows/);
  await advanceTime(3000);
  const [first, second] = requests.filter(
    ({ method, path }) => method === 'POST' && path === '/dangers',
  );
  expect(first.body).toMatchObject({
    ...position,
    type: 'flooding',
    observedAt: expect.any(String),
  });
  expect(second.body).toEqual(first.body);
});

test('navigation warns once on the way out and once on the way back, without a screen', async () => {
  const plan = createTrailPlan([
    createLine([
      [0, 0],
      [0, 1500],
      [0, 0],
    ]),
  ]);
  const page = { items: [], nextCursor: null };
  stubHttp({ [`/places/${plan.destination.placeId}/dangers`]: page });
  const locationProvider = createFakeLocationProvider();
  const reportError = jest.fn();
  const session = getNavigationSession({
    apiUrl: API_URL,
    locationProvider,
    crashReporter: { reportError },
  });
  const getWarnings = () => session.store.getState().snapshot.dangerWarnings;
  async function emitWalkFixes(startM, endM) {
    const stepM = 20 * Math.sign(endM - startM);
    for (let northM = startM; northM !== endM + stepM; northM += stepM) {
      await jest.advanceTimersByTimeAsync(3000);
      locationProvider.emitFix(createFix([0, northM], { timestampMs: Date.now() }));
    }
  }
  await session.startNavigation(plan);
  await emitWalkFixes(0, 400);
  const { lon, lat } = createFix([60, 810]);
  page.items.push(createDanger({ lon, lat }));
  emitLiveMessage({ type: 'dangers_changed' });

  await emitWalkFixes(400, 500);
  expect(getWarnings()).toEqual([]);
  await emitWalkFixes(500, 600);
  expect(getWarnings()).toMatchObject([{ distanceM: expect.closeTo(210, -1) }]);
  await emitWalkFixes(600, 1500);
  expect(getWarnings()).toEqual([]);
  await emitWalkFixes(1500, 1000);

  const spokenWarnings = phone.utterances
    .map(({ text }) => text)
    .filter((text) => text.startsWith('Caution'));
  expect(spokenWarnings).toEqual(Array(2).fill('Caution. Rockfall in 300 metres.'));
  expect(phone.vibrationCount).toBe(2);
  session.stopNavigation();
  expect(reportError).not.toHaveBeenCalled();
});

describe('offline guidance', () => {
  // prettier-ignore
  const vertices = [[0, 0], [0, 1500]];
  const PLANS = {
    route: createRoutePlan(vertices),
    trail: createTrailPlan([createLine(vertices)]),
  };
  const SCREENS = {
    map: (api) => fetchAreaDangers(api, [5, 44, 7, 46]),
    place: (api) => fetchPlaceDangers(api, TEST_PLACE.id),
  };
  const { lon, lat } = createFix([20, 800]);

  async function viewDangers(screenName, items) {
    const page = { items, nextCursor: null };
    stubHttp({ '/dangers': page, [DANGERS_PATH]: page });
    await SCREENS[screenName](createApiClient(API_URL));
  }

  async function listOfflineWarnings(kind) {
    const placeId = '00000000-0000-4000-8000-0000000000f1';
    const plan = { ...PLANS[kind], destination: { ...PLANS[kind].destination, placeId } };
    onlineManager.setOnline(false);
    stubHttp({
      '/dangers': failWithNetworkError,
      [`/places/${placeId}/dangers`]: failWithNetworkError,
    });
    const locationProvider = createFakeLocationProvider();
    const session = getNavigationSession({ apiUrl: API_URL, locationProvider });
    await session.startNavigation(plan);
    await jest.advanceTimersByTimeAsync(1000);
    locationProvider.emitFix(createFix([0, 600]));
    const { dangerWarnings } = session.store.getState().snapshot;
    session.stopNavigation();
    return dangerWarnings;
  }

  test.each([
    ['route', 'map'],
    ['route', 'place'],
    ['trail', 'map'],
    ['trail', 'place'],
  ])(
    'on a %s warns of a danger seen on a %s since a region was saved',
    async (kind, screenName) => {
      await storeRegionWithDangers([]);
      await viewDangers(screenName, [createDanger({ lon, lat })]);

      expect(await listOfflineWarnings(kind)).toMatchObject([
        { distanceM: expect.closeTo(200, -1) },
      ]);
    },
  );

  test("drops a region's danger once it has been seen to end", async () => {
    const danger = createDanger({ lon, lat });
    await storeRegionWithDangers([danger]);
    expect(await listOfflineWarnings('route')).toHaveLength(1);

    await viewDangers('place', [danger]);
    await viewDangers('map', []);

    expect(await listOfflineWarnings('route')).toEqual([]);
  });
});
