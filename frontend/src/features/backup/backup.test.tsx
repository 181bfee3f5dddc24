import AsyncStorage from '@react-native-async-storage/async-storage';
import { TRIP_MAX_COUNT } from '@vadrouille/domain/trips/limits';
import { Directory, File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { checklistsStore } from '@/features/checklists/checklistsStore';
import { addFavorite, favoritesStore } from '@/features/places/favoritesStore';
import { createTrip, tripsStore } from '@/features/trips/tripsStore';
import { pickFile } from '@/services/files/pickFile';
import { hydratePersistedStores } from '@/services/storage/createPersistedStore';
import { listWalks, updateWalk } from '@/services/walks/walksStore';
import { readWalk, saveWalk } from '@/services/walks/walkStorage';

import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const WALK = {
  name: 'Crête de l’Étang',
  origin: 'recorded',
  updatedAt: 1000,
  track: [
    [
      [6, 45, -1],
      [6, 45.01],
    ],
  ],
  timesMs: [[0, 600_000]],
  waypoints: [{ lon: 6, lat: 45, name: 'Source' }],
};

async function resetDevice() {
  await hydratePersistedStores();
  await AsyncStorage.clear();
  const directory = new Directory(Paths.document, 'walks');
  if (directory.exists) directory.delete();
  await hydratePersistedStores();
}

async function readDevice() {
  const walks = await Promise.all(listWalks().map(({ id }) => readWalk(id)));
  return [walks, ...[favoritesStore, checklistsStore, tripsStore].map((store) => store.getState())];
}

async function exportText() {
  await exportBackup(jest.fn());
  return new File(shareAsync.mock.lastCall[0]).text();
}

function mockPickedText(text) {
  const file = new File(Paths.cache, 'picked.jsonl');
  file.create({ overwrite: true });
  file.write(text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
}

async function restoreText(text) {
  mockPickedText(text);
  return restoreBackup(await pickFile(), jest.fn());
}

beforeEach(async () => {
  jest.useRealTimers();
  await resetDevice();
  await saveWalk(WALK);
  addFavorite(TEST_PLACE);
  createTrip('Jura');
  await checklistsStore.commit(() => ({
    checklists: [{ id: 'c', title: 'Bag', place: null, date: null, items: [] }],
  }));
});

it('moves everything to a new device, once', async () => {
  const expected = await readDevice();
  const text = await exportText();
  await resetDevice();

  expect((await restoreText(text)).walks.restoredCount).toBe(1);
  expect(await readDevice()).toEqual(expected);
  for (const counts of Object.values(await restoreText(text))) {
    expect(counts).toMatchObject({ restoredCount: 0, presentCount: 1 });
  }
  expect(await readDevice()).toEqual(expected);
});

it('keeps the newer version of a walk', async () => {
  const olderText = await exportText();
  updateWalk(listWalks()[0].id, { name: 'Renamed' });
  const newerText = await exportText();
  await restoreText(olderText);
  expect(listWalks()).toMatchObject([{ name: 'Renamed' }]);

  await resetDevice();
  await restoreText(olderText);
  await restoreText(newerText);
  expect(listWalks()).toMatchObject([{ name: 'Renamed' }]);
});

it('names a walk whose file is lost, and repairs it from an earlier backup', async () => {
  const text = await exportText();
  new File(Paths.document, `walks/${listWalks()[0].id}.json`).delete();
  expect(await exportBackup(jest.fn())).toMatchObject([{ name: WALK.name }]);
  await restoreText(text);
  expect(await readWalk(listWalks()[0].id)).toMatchObject(WALK);
});

it('applies the migrations of a store', async () => {
  const text = (await exportText())
    .replace(/"checklists","version":\d+/, '"checklists","version":1')
    .replace('"date":null,', '');
  await resetDevice();
  await restoreText(text);
  expect(checklistsStore.getState().checklists).toMatchObject([{ title: 'Bag', date: null }]);
});

it('counts the trips that exceed the limit', async () => {
  const text = await exportText();
  await resetDevice();
  for (let index = 0; index < TRIP_MAX_COUNT; index += 1) createTrip(`Trip ${index}`);
  expect((await restoreText(text)).trips).toMatchObject({ restoredCount: 0, overLimitCount: 1 });
  expect(tripsStore.getState().trips).toHaveLength(TRIP_MAX_COUNT);
});

it.each([
  ['truncated', (text) => text.slice(0, -10)],
  ['newer', (text) => text.replace('"walks","version":', '"walks","version":9')],
  ['damaged', (text) => text.replace('[6,45.01]', '[6,450.1]')],
])('changes nothing for a %s file', async (code, transformText) => {
  const text = transformText(await exportText());
  await resetDevice();
  const expected = await readDevice();
  await expect(restoreText(text)).rejects.toMatchObject({ code });
  expect(await readDevice()).toEqual(expected);
  expect(new Directory(Paths.document, 'walks').exists).toBe(false);
});

it('creates no backup while a store is unreadable', async () => {
  await hydratePersistedStores();
  await AsyncStorage.setItem('vadrouille.trips', '{"version":99,"state":{}}');
  await expect(exportBackup(jest.fn())).rejects.toThrow('unreadable');
});

it('reports a restore and a foreign file in Profile', async () => {
  const text = await exportText();
  await resetDevice();
  await renderApp('/profile');
  await pressButton('Backup');

  mockPickedText('<gpx/>');
  await pressButton('Restore a backup');
  expect(await screen.findByText(/isn’t a Vadrouille backup/)).toBeVisible();

  mockPickedText(text);
  await pressButton('Restore a backup');
  expect(
    await screen.findByText('Restored: 1 walk, 1 favourite, 1 checklist, 1 road trip.'),
  ).toBeVisible();
});
