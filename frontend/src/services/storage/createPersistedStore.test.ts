import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { showToast } from '../toasts';
import { createPersistedStore } from './createPersistedStore';

jest.mock('../toasts');

const STORAGE_KEY = 'vadrouille.notes';

function createStore() {
  return createPersistedStore({
    name: 'notes',
    version: 3,
    schema: z.object({ notes: z.array(z.string()) }),
    migrations: { 1: (note) => [note], 2: (notes) => ({ notes }) },
    initialState: { notes: [] },
  });
}

function addNote(store, note) {
  store.update(({ notes }) => ({ notes: [...notes, note] }));
  return store.hydrate();
}

function writeEntry(version, state) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version, state }));
}

async function readEntry() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

function expectFailureToast(failure) {
  const [{ tone, message }] = showToast.mock.lastCall;
  expect([tone, message((key) => key)]).toEqual(['error', `storage.${failure}`]);
}

test.each([
  [1, 'stored'],
  [2, ['stored']],
  [3, { notes: ['stored'] }],
])('migrates version %i and applies an update made before hydration', async (version, state) => {
  await writeEntry(version, state);
  const store = createStore();

  await addNote(store, 'added');

  const expectedState = { notes: ['stored', 'added'] };
  expect(store.getState()).toEqual(expectedState);
  expect(await readEntry()).toEqual({ version: 3, state: expectedState });
  expect(showToast).not.toHaveBeenCalled();
});

test('keeps what another instance saved in the meantime', async () => {
  const [firstStore, secondStore] = [createStore(), createStore()];

  await addNote(firstStore, 'first');
  await Promise.all([addNote(secondStore, 'second'), addNote(secondStore, 'third')]);

  expect((await readEntry()).state.notes).toEqual(['first', 'second', 'third']);
});

test.each([
  ['truncated JSON', '{"version":3,"state":{"notes":["sto'],
  ['a schema mismatch', '{"version":3,"state":{"notes":[7]}}'],
  ['no version', '{"notes":["stored"]}'],
])('backs up an entry with %s before replacing it', async (_description, storedText) => {
  await AsyncStorage.setItem(STORAGE_KEY, storedText);

  await addNote(createStore(), 'added');

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('.backup.'));
  expect(await AsyncStorage.getItem(backupKey)).toBe(storedText);
  expect((await readEntry()).state.notes).toEqual(['added']);
  expectFailureToast('invalidData');
});

test('keeps a damaged entry when its backup cannot be written', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, 'damaged');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));

  await addNote(createStore(), 'added');

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe('damaged');
  expectFailureToast('readFailed');
});

test('never overwrites an entry of a newer version', async () => {
  await writeEntry(4, { pages: ['stored'] });

  await addNote(createStore(), 'added');

  expect(await readEntry()).toEqual({ version: 4, state: { pages: ['stored'] } });
  expectFailureToast('newerVersion');
});

test.each([
  ['getItem', 'readFailed'],
  ['setItem', 'saveFailed'],
])('reports a failed %s, and saves the update once on retry', async (method, expectedFailure) => {
  await writeEntry(3, { notes: ['stored'] });
  AsyncStorage[method].mockRejectedValueOnce(new Error('I/O error'));

  await addNote(createStore(), 'added');
  expectFailureToast(expectedFailure);
  expect((await readEntry()).state.notes).toEqual(['stored']);

  await showToast.mock.lastCall[0].action.onPress();
  expect((await readEntry()).state.notes).toEqual(['stored', 'added']);
});
