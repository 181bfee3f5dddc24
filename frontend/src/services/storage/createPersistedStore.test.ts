import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';

import { readTextFile } from '../files/textFiles';
import * as toasts from '../toasts';
import { createPersistedStore } from './createPersistedStore';

const showToast = jest.spyOn(toasts, 'showToast');

const STORAGE_KEY = 'vadrouille.notes';

function createStore(overrides) {
  return createPersistedStore({
    name: 'notes',
    version: 3,
    schema: z.object({ notes: z.array(z.string()) }),
    migrations: { 1: (note) => [note], 2: (notes) => ({ notes }) },
    initialState: { notes: [] },
    ...overrides,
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

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('.damaged.'));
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

describe('an entry with invalid items', () => {
  const tripSchema = z.object({ id: z.string(), stops: z.array(z.object({ name: z.string() })) });
  const stop = { name: 'Carnac' };

  test.each([
    ['a list', z.array(z.string()), [], ['a', 7, null, 'b'], ['a', 'b']],
    [
      'nested lists',
      z.object({ trips: z.array(tripSchema) }),
      { trips: [] },
      { trips: [{ stops: [7] }, { id: 'a', stops: [{}, stop, { name: 7 }] }] },
      { trips: [{ id: 'a', stops: [stop] }] },
    ],
    [
      'a list of tuples',
      z.array(z.tuple([z.number(), z.number()])),
      [],
      [[1, 'x'], [1], [2, 3]],
      [[2, 3]],
    ],
    [
      'a record',
      z.record(z.string(), z.object({ name: z.string() })),
      {},
      { first: { name: 7 }, second: stop },
      { second: stop },
    ],
    [
      'settings',
      z.object({ language: z.enum(['fr', 'en']), units: z.enum(['metric', 'imperial']) }),
      { language: 'fr', units: 'metric' },
      { language: 'de', units: 'imperial' },
      { language: 'fr', units: 'imperial' },
    ],
  ])('keeps the valid ones of %s', async (_shape, schema, initialState, state, expectedState) => {
    await writeEntry(3, state);
    const store = createStore({ schema, initialState });

    await store.hydrate();

    expect(store.getState()).toEqual(expectedState);
    expect((await readEntry()).state).toEqual(expectedState);
    expect(showToast).toHaveBeenCalledTimes(1);
  });

  test('is recovered once from the copy to which version 0.2 moved it', async () => {
    const copyText = JSON.stringify({ version: 2, state: ['lost', 7, 'added again'] });
    await AsyncStorage.setItem(`${STORAGE_KEY}.backup.1700000000000`, copyText);
    await writeEntry(3, { notes: ['added again', 'new'] });

    const store = createStore();
    await store.hydrate();
    expect(store.getState().notes).toEqual(['added again', 'new', 'lost']);

    await store.commit(() => ({ notes: [] }));
    await createStore().hydrate();
    expect((await readEntry()).state.notes).toEqual([]);
    expect(await AsyncStorage.getItem(`${STORAGE_KEY}.damaged.1700000000000`)).toBe(copyText);
  });
});

test('an invalid update is rejected without blocking the other updates', async () => {
  const store = createStore();

  const isSaved = store.commit(({ notes }) => ({ notes: [...notes, 7] }));
  await addNote(store, 'valid');
  await store.hydrate();

  expect(await isSaved).toBe(false);
  expect((await readEntry()).state.notes).toEqual(['valid']);
});

test('commit reports whether the change is stored', async () => {
  const store = createStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));

  expect(await store.commit(() => ({ notes: ['first'] }))).toBe(false);
  expect(await store.commit(() => ({ notes: ['second'] }))).toBe(true);
});

describe('data excluded from backups', () => {
  test('moves out of AsyncStorage, with no copy left there', async () => {
    await writeEntry(3, { notes: ['stored', 7] });
    await AsyncStorage.setItem(`${STORAGE_KEY}.backup.1`, '{"version":2,"state":["outdated"]}');

    await addNote(createStore({ isBackupExcluded: true }), 'added');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    const file = new File(Paths.document, `no-backup/stores/${STORAGE_KEY}.json`);
    expect(JSON.parse(await file.text()).state.notes).toEqual(['stored', 'added']);
  });

  test('stays readable in AsyncStorage while the disk is too full for the move', async () => {
    await writeEntry(3, { notes: ['stored'] });
    const writeFile = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    const store = createStore({ isBackupExcluded: true });

    await store.hydrate();
    writeFile.mockRestore();

    expect(store.getState().notes).toEqual(['stored']);
    expect((await readEntry()).state.notes).toEqual(['stored']);
  });

  test('includes the text files of version 0.2', async () => {
    const paths = ['routes/a.json', 'trips/b.json', 'navigation/active-plan.json'];
    for (const path of paths) {
      const file = new File(Paths.document, path);
      file.create({ intermediates: true });
      file.write(path);
    }

    expect(await Promise.all(paths.map(readTextFile))).toEqual(paths);
    expect(new Directory(Paths.document).list().map(({ name }) => name)).toEqual(['no-backup']);
  });
});
