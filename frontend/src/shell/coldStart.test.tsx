import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getContentDirectory } from '@/services/regions/nativePaths';

import { advanceTime } from '../../test/advanceTime';
import { encodeReleasedStates, RELEASED_STATES } from '../../test/releasedStorage';
import { renderApp } from '../../test/renderApp';
import { secureItems } from '../../test/secureStoreMock';
import { failWithNetworkError } from '../../test/stubHttp';

const { account, favorites, regions, submissionDrafts, trips, uploads } = RELEASED_STATES;

const DAMAGED_STATES = {
  favorites: { places: [{ id: 'no-name' }, ...favorites.places] },
  trips: { trips: trips.trips.map((trip) => ({ ...trip, stops: [...trip.stops, null] })) },
  uploads: [{ ...uploads[0], id: 'unknown', kind: 'unknown' }, ...uploads],
};

function startOffline(url, storage) {
  const routes = new Proxy({}, { get: () => failWithNetworkError });
  return renderApp(url, { user: account.user, routes, storage });
}

async function expectScreenText(url, expectedText) {
  await act(async () => router.navigate(url));
  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
}

async function readState(name) {
  return JSON.parse(await AsyncStorage.getItem(`vadrouille.${name}`)).state;
}

// It comes first, since only a file's first test starts with no store created.
it('opens every store of version 0.2, starting on the screen that edits the draft', async () => {
  getContentDirectory(regions.regions[0].directory).create({ intermediates: true });
  const lostTrips = { trips: [{ ...trips.trips[0], id: 'lost', name: 'Recovered' }, null] };
  await startOffline('/submit-place', {
    ...encodeReleasedStates(RELEASED_STATES),
    ...encodeReleasedStates({ trips: lostTrips }, '.backup.1798797600000'),
  });

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Crique de Moréac');
  await advanceTime(100);
  expect(await readState('submissionDrafts')).toEqual(submissionDrafts);
  expect(screen.queryByText(/saved data/)).toBeNull();
  expect(await readState('uploads')).toMatchObject(uploads.map(({ payload }) => ({ payload })));
  expect(require('@/services/preferences').getPreferences()).toMatchObject(
    RELEASED_STATES.preferences,
  );
  expect(require('@/features/weather/weatherCache').weatherCache.getState()).toMatchObject(
    RELEASED_STATES.weather,
  );
  expect(require('@/features/navigation/session/navigationStorage').getIsMuted()).toBe(true);
  const cacheKeyPattern = /weather|placeDangers|recentRoutes|navigation/;
  expect((await AsyncStorage.getAllKeys()).filter((key) => cacheKeyPattern.test(key))).toEqual([]);

  await expectScreenText('/uploads', 'Pointe des Émigrés');
  await expectScreenText('/offline-maps', 'Annecy');
  await expectScreenText('/plan?segment=checklists', 'Pique-nique');
  await expectScreenText('/plan?segment=trips', 'Golfe');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  await expectScreenText('/plan?segment=favorites', 'Plage de Conleau');
  await expectScreenText('/profile', 'Camille');
});

it('keeps the valid items of damaged entries', async () => {
  await startOffline('/plan?segment=trips', encodeReleasedStates(DAMAGED_STATES));

  expect(await screen.findByText('Golfe')).toBeOnTheScreen();
  expect(await readState('favorites')).toMatchObject(favorites);
  expect(await readState('trips')).toMatchObject(trips);
  expect(await readState('uploads')).toMatchObject(uploads.map(({ id }) => ({ id })));
});

it('keeps the token when the account store cannot be read', async () => {
  const readItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key === 'vadrouille.account' ? Promise.reject(new Error('I/O error')) : readItem(key),
  );
  await require('@/services/session/session').setSession(null);
  (await startOffline('/profile', {})).unmount();
  AsyncStorage.getItem.mockImplementation(readItem);

  expect(secureItems.has('vadrouille.credential')).toBe(true);
});

it('creates every store before the first screen', () => {
  const sourceDirectory = path.resolve(__dirname, '..');
  const readSource = (name) => readFileSync(path.join(sourceDirectory, name), 'utf8');
  const storeModules = readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .filter((name) => /= createPersistedStore\b/.test(readSource(name)))
    .map((name) => `@/${name.replace(/\.tsx?$/, '')}`);

  expect(
    readSource('shell/persistedStores.ts')
      .match(/@\/[^']+/g)
      .sort(),
  ).toEqual(storeModules.sort());
});
