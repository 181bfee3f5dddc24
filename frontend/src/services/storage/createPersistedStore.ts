import { Platform } from 'react-native';
import { create } from 'zustand';

import { showToast } from '../toasts';
import { createStorageEntry, type StorageEntryOptions } from './storageEntry';
import type { StoredFormat } from './storedState';

const STORAGE_KEY_PREFIX = 'vadrouille.';

type Updater<State> = (state: State) => State;
type StorageFailure = 'saveFailed' | 'readFailed' | 'invalidData' | 'newerVersion';

export interface PersistedStoreOptions<State> extends StorageEntryOptions<State> {
  /** The storage key is `vadrouille.<name>`. */
  name: string;
}

export interface PersistedStore<State> {
  format: StoredFormat<State>;
  useStore: <Selection>(selector: (state: State) => Selection) => Selection;
  useIsHydrated: () => boolean;
  getState: () => State;
  /** Applies `updater` now, and again to the stored state when saving, so it must be pure. */
  update: (updater: Updater<State>) => void;
  /** Like `update`. Resolves with false when the change is not stored yet, as on a full disk. */
  commit: (updater: Updater<State>) => Promise<boolean>;
  /** Resolves when the stored state has been read and pending updates have been processed. */
  hydrate: () => Promise<void>;
  /** False while the state may differ from the stored one, as after a failed read or write. */
  isSynced: () => boolean;
  /** False after a failed read, and for the state of a newer release. */
  isReadable: () => boolean;
}

interface Snapshot<State> {
  state: State;
  isHydrated: boolean;
  unsavedUpdaters: Updater<State>[];
}

const hydratorsByKey = new Map<string, () => Promise<void>>();

/** Reads the stored state of every store that has been created. Never rejects. */
export async function hydratePersistedStores(): Promise<void> {
  await Promise.all([...hydratorsByKey.values()].map((hydrateStore) => hydrateStore()));
}

function applyUpdaters<State>(state: State, updaters: Updater<State>[]): State {
  return updaters.reduce((current, updater) => updater(current), state);
}

/**
 * Creates a zustand store kept on the device. Every save is a read-modify-write of the unsaved
 * updates. zustand's `persist` writes the whole in-memory state instead, which overwrites data
 * that is not hydrated yet, is unreadable, or was saved by another browser tab.
 */
export function createPersistedStore<State>({
  name,
  ...options
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const key = STORAGE_KEY_PREFIX + name;
  const { initialState, schema } = options;
  const entry = createStorageEntry(key, options);
  const useSnapshot = create<Snapshot<State>>(() => ({
    state: initialState,
    isHydrated: false,
    unsavedUpdaters: [],
  }));
  const savedUpdaters = new WeakSet<Updater<State>>();
  let lastSync = Promise.resolve();
  let isSyncQueued = false;
  let isReadable = false;

  function reportFailure(failure: StorageFailure): void {
    const isRetryable = failure === 'saveFailed' || failure === 'readFailed';
    showToast({
      tone: 'error',
      message: (t) => t(`storage.${failure}`),
      action: isRetryable ? { label: (t) => t('actions.retry'), onPress: scheduleSync } : undefined,
    });
  }

  /** An update whose result violates `schema` would otherwise fail every later save. */
  function discardInvalidUpdaters(storedState: State): void {
    const { unsavedUpdaters } = useSnapshot.getState();
    let state = storedState;
    const validUpdaters = unsavedUpdaters.filter((updater) => {
      const result = schema.safeParse(updater(state));
      if (result.success) state = result.data;
      return result.success;
    });
    if (validUpdaters.length === unsavedUpdaters.length) return;
    useSnapshot.setState({ state, unsavedUpdaters: validUpdaters });
    void scheduleSync();
  }

  async function syncWithStorage(): Promise<void> {
    isSyncQueued = false;
    const result = await entry.readState();
    if (result.status !== 'valid') reportFailure(result.status);
    isReadable = 'state' in result;
    if (!('state' in result)) {
      useSnapshot.setState({ isHydrated: true });
      return;
    }

    const updaters = useSnapshot.getState().unsavedUpdaters;
    const state = applyUpdaters(result.state, updaters);
    useSnapshot.setState({ state, isHydrated: true });
    if (updaters.length === 0) return;
    await entry.writeState(state).catch((error: unknown) => {
      discardInvalidUpdaters(result.state);
      throw error;
    });
    for (const updater of updaters) savedUpdaters.add(updater);
    useSnapshot.setState(({ unsavedUpdaters }) => ({
      unsavedUpdaters: unsavedUpdaters.slice(updaters.length),
    }));
  }

  function scheduleSync(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      lastSync = lastSync.then(syncWithStorage).catch(() => reportFailure('saveFailed'));
    }
    return lastSync;
  }

  function update(updater: Updater<State>): void {
    useSnapshot.setState(({ state, unsavedUpdaters }) => ({
      state: updater(state),
      unsavedUpdaters: [...unsavedUpdaters, updater],
    }));
    void scheduleSync();
  }

  async function commit(updater: Updater<State>): Promise<boolean> {
    savedUpdaters.delete(updater);
    update(updater);
    await lastSync;
    return savedUpdaters.has(updater);
  }

  function useStore<Selection>(selector: (state: State) => Selection): Selection {
    return useSnapshot(({ state }) => selector(state));
  }

  function useIsHydrated(): boolean {
    return useSnapshot(({ isHydrated }) => isHydrated);
  }

  function getState(): State {
    return useSnapshot.getState().state;
  }

  function isSynced(): boolean {
    return isReadable && useSnapshot.getState().unsavedUpdaters.length === 0;
  }

  if (Platform.OS === 'web') {
    // The event fires for writes made by other tabs.
    window.addEventListener('storage', (event) => {
      if (event.key === key) void scheduleSync();
    });
  }

  hydratorsByKey.set(key, scheduleSync);
  void scheduleSync();

  return {
    format: options,
    isReadable: () => isReadable,
    useStore,
    useIsHydrated,
    getState,
    update,
    commit,
    hydrate: scheduleSync,
    isSynced,
  };
}
