import AsyncStorage from '@react-native-async-storage/async-storage';

import { backupExcludedStorage } from './backupExcludedStorage';
import { mergeStates, removeInvalidItems } from './stateRepair';
import { decodeStoredState, encodeStoredState, type StoredFormat } from './storedState';
import type { TextStorage } from './textStorage';

export interface StorageEntryOptions<State> extends StoredFormat<State> {
  initialState: NoInfer<State>;
  /** Keeps a cache, or an index of files that are not backed up, out of the phone's backup. */
  isBackupExcluded?: boolean;
  /** Overrides the storage that `isBackupExcluded` selects. */
  storage?: TextStorage;
}

/** With `invalidData`, `state` contains the entry's valid items. */
type ReadResult<State> =
  { status: 'valid' | 'invalidData'; state: State } | { status: 'newerVersion' | 'readFailed' };

export interface StorageEntry<State> {
  readState: () => Promise<ReadResult<State>>;
  writeState: (state: State) => Promise<void>;
}

/** One versioned value. Invalid data is copied to `<key>.damaged.<timestamp>`, then repaired. */
export function createStorageEntry<State>(
  key: string,
  {
    initialState,
    isBackupExcluded = false,
    storage = isBackupExcluded ? backupExcludedStorage : AsyncStorage,
    ...format
  }: StorageEntryOptions<State>,
): StorageEntry<State> {
  // Skips decoding, and keeps object identities, while the stored text is unchanged.
  let cached: { storedText: string; state: State } | undefined;
  let areLegacyCopiesMerged = false;

  function decodeValidItems(storedText: string): State {
    const result = decodeStoredState(storedText, format, (state) =>
      removeInvalidItems(state, format.schema, initialState),
    );
    return result.status === 'valid' ? result.state : initialState;
  }

  async function saveDamagedCopy(storedText: string, timestamp: string): Promise<void> {
    if (!isBackupExcluded) await storage.setItem(`${key}.damaged.${timestamp}`, storedText);
  }

  async function writeState(state: State): Promise<void> {
    const storedText = encodeStoredState(state, format);
    await storage.setItem(key, storedText);
    cached = { storedText, state };
  }

  async function readEntry(): Promise<ReadResult<State>> {
    const storedText = await storage.getItem(key);
    if (storedText === null) return { status: 'valid', state: initialState };
    if (storedText === cached?.storedText) return { status: 'valid', state: cached.state };

    const result = decodeStoredState(storedText, format);
    if (result.status === 'valid') cached = { storedText, state: result.state };
    if (result.status !== 'invalid') return result;

    const state = decodeValidItems(storedText);
    await saveDamagedCopy(storedText, String(Date.now()));
    await writeState(state);
    return { status: 'invalidData', state };
  }

  /** Version 0.2 moved a whole entry with one invalid item to `<key>.backup.<timestamp>`. */
  async function mergeLegacyCopies(): Promise<void> {
    const prefix = `${key}.backup.`;
    const copyKeys = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(prefix));
    for (const copyKey of copyKeys.sort().reverse()) {
      // An excluded entry's copy is an outdated cache, or lists files deleted as orphans.
      const copyText = isBackupExcluded ? null : await AsyncStorage.getItem(copyKey);
      if (copyText !== null) {
        const result = await readEntry();
        if (!('state' in result)) return;
        const recovered = decodeValidItems(copyText);
        const isEmpty = result.state === initialState;
        await writeState(isEmpty ? recovered : mergeStates(result.state, recovered));
        await saveDamagedCopy(copyText, copyKey.slice(prefix.length));
      }
      await AsyncStorage.removeItem(copyKey);
    }
  }

  async function readState(): Promise<ReadResult<State>> {
    if (!areLegacyCopiesMerged) {
      areLegacyCopiesMerged = true;
      // After a failure, the copy remains for the next start.
      await mergeLegacyCopies().catch(() => undefined);
    }
    return readEntry().catch(() => ({ status: 'readFailed' }));
  }

  return { readState, writeState };
}
