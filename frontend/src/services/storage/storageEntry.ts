import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeStoredState, encodeStoredState, type StoredFormat } from './storedState';

type ReadResult<State> =
  | { status: 'valid'; state: State }
  | { status: 'missing' | 'invalidData' | 'newerVersion' | 'readFailed' };

export interface StorageEntry<State> {
  readState: () => Promise<ReadResult<State>>;
  writeState: (state: State) => Promise<void>;
}

/** One versioned AsyncStorage value. Invalid data is moved to `<key>.backup.<timestamp>`. */
export function createStorageEntry<State>(
  key: string,
  format: StoredFormat<State>,
): StorageEntry<State> {
  // Skips decoding, and keeps object identities, while the stored text is unchanged.
  let cached: { storedText: string; state: State } | undefined;

  async function readState(): Promise<ReadResult<State>> {
    try {
      const storedText = await AsyncStorage.getItem(key);
      if (storedText === null) return { status: 'missing' };
      if (storedText === cached?.storedText) return { status: 'valid', state: cached.state };

      const result = decodeStoredState(storedText, format);
      if (result.status === 'valid') cached = { storedText, state: result.state };
      if (result.status !== 'invalid') return result;

      await AsyncStorage.setItem(`${key}.backup.${Date.now()}`, storedText);
      await AsyncStorage.removeItem(key);
      return { status: 'invalidData' };
    } catch {
      return { status: 'readFailed' };
    }
  }

  async function writeState(state: State): Promise<void> {
    const storedText = encodeStoredState(state, format);
    await AsyncStorage.setItem(key, storedText);
    cached = { storedText, state };
  }

  return { readState, writeState };
}
