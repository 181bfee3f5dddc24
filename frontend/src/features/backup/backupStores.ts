import { BackupError, type BackupRecord } from '@vadrouille/domain/backup/backup-format';
import {
  mergeChecklists,
  type MergeCounts,
  mergeItems,
  type MergeResult,
} from '@vadrouille/domain/backup/merge-items';
import { TRIP_MAX_COUNT } from '@vadrouille/domain/trips/limits';

import { checklistsStore } from '@/features/checklists/checklistsStore';
import { FAVORITE_MAX_COUNT, favoritesStore } from '@/features/places/favoritesStore';
import { tripsStore } from '@/features/trips/tripsStore';
import type { PersistedStore } from '@/services/storage/createPersistedStore';
import { migrateStoredState, type StoredFormat } from '@/services/storage/storedState';
import { walksStore } from '@/services/walks/walksStore';

export type ListType = 'favorites' | 'checklists' | 'trips';

interface BackupList {
  getEnvelope: () => Pick<BackupRecord, 'version' | 'state'>;
  /** Validates `record` now, and returns the function that merges it into the store. */
  prepareRestore: (record: BackupRecord) => () => Promise<MergeCounts>;
}

/** Applies the migrations of `format`, as its store does to a state left by an older release. */
export function decodeRecord<State>(record: BackupRecord, format: StoredFormat<State>): State {
  const result = migrateStoredState(record, format);
  if (result.status === 'valid') return result.state;
  throw new BackupError(
    result.status === 'newerVersion' ? 'newer' : 'damaged',
    `The ${record.type} record of version ${record.version} cannot be read (${result.status})`,
  );
}

function defineBackupList<Key extends string, Item, State extends Record<Key, Item[]>>(
  store: PersistedStore<State & Record<Key, Item[]>>,
  key: Key,
  mergeLists: (current: State[Key], backup: State[Key]) => MergeResult<Item>,
): BackupList {
  return {
    getEnvelope: () => ({ version: store.format.version, state: store.getState() }),
    prepareRestore(record) {
      const backupItems = decodeRecord(record, store.format)[key];
      return async () => {
        const counts = mergeLists(store.getState()[key], backupItems);
        const isStored = await store.commit((state) => ({
          ...state,
          [key]: mergeLists(state[key], backupItems).items,
        }));
        if (!isStored) throw new Error(`The ${record.type} were not stored`);
        return counts;
      };
    },
  };
}

export const BACKUP_LISTS: Record<ListType, BackupList> = {
  favorites: defineBackupList(favoritesStore, 'places', (current, backup) =>
    mergeItems(current, backup, FAVORITE_MAX_COUNT),
  ),
  checklists: defineBackupList(checklistsStore, 'checklists', mergeChecklists),
  trips: defineBackupList(tripsStore, 'trips', (current, backup) =>
    mergeItems(current, backup, TRIP_MAX_COUNT),
  ),
};

/** Rejects when a store is unreadable, since its state then looks empty. */
export async function hydrateBackupStores(): Promise<void> {
  const stores = [favoritesStore, checklistsStore, tripsStore, walksStore];
  await Promise.all(stores.map((store) => store.hydrate()));
  if (!stores.every((store) => store.isReadable())) throw new Error('A store is unreadable');
}
