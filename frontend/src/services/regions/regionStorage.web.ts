import { createStore, get, promisifyRequest, set, setMany } from 'idb-keyval';

import { ApiError } from '../api/ApiError';
import { createSerialQueue } from '../createSerialQueue';
import type { RegionStorage } from './storageContract';

const DATABASE_NAME = 'vadrouille.regions';

/** Keys are `[directory, 'archive', chunk's end offset]` and `[directory, 'content', path]`. */
const store = createStore(DATABASE_NAME, 'files');
const objectUrlsByDirectory = new Map<string, Map<string, string>>();
const runInTabQueue = createSerialQueue();

/** An array sorts after every string and number. */
function createPrefixRange(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

function deleteRange(range: IDBKeyRange): Promise<void> {
  return store('readwrite', (objectStore) => {
    objectStore.delete(range);
    return promisifyRequest(objectStore.transaction);
  });
}

function listKeys<Key extends IDBValidKey>(range: IDBKeyRange, count?: number): Promise<Key[]> {
  return store('readonly', (objectStore) =>
    promisifyRequest(objectStore.getAllKeys(range, count)),
  ) as Promise<Key[]>;
}

async function listChunkEndOffsets(directory: string): Promise<number[]> {
  const keys = await listKeys<[string, string, number]>(createPrefixRange(directory, 'archive'));
  return keys.map(([, , endOffset]) => endOffset);
}

/** `navigator.storage` and `navigator.locks` exist only in a secure context. */
export const regionStorage: RegionStorage = {
  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },

  getArchiveSize: async (directory) => (await listChunkEndOffsets(directory)).at(-1) ?? 0,

  async appendToArchive(directory, bytes) {
    const offset = await regionStorage.getArchiveSize(directory);
    // Requests persistent storage. Firefox prompts the user, so it is not awaited.
    if (offset === 0) void navigator.storage?.persist();
    await set([directory, 'archive', offset + bytes.length], bytes, store);
  },

  truncateArchive: (directory, maxBytes) =>
    deleteRange(
      IDBKeyRange.bound([directory, 'archive', maxBytes], [directory, 'archive', []], true),
    ),

  async openArchive(directory) {
    const { openChunkedArchive } = await import('./openChunkedArchive').catch(() => {
      throw new ApiError('The archive reader failed to load', { status: null, code: 'network' });
    });
    return openChunkedArchive({
      endOffsets: await listChunkEndOffsets(directory),
      readChunk: (endOffset) => get([directory, 'archive', endOffset], store),
      writeFiles: (files) =>
        setMany(
          files.map(({ path, bytes }) => [[directory, 'content', path], bytes]),
          store,
        ),
    });
  },

  deleteArchive: (directory) => deleteRange(createPrefixRange(directory, 'archive')),

  readFile: async (directory, path) => (await get([directory, 'content', path], store)) ?? null,

  async readText(directory, path) {
    const bytes = await regionStorage.readFile(directory, path);
    return bytes && new TextDecoder().decode(bytes);
  },

  async getFileUri(directory, path) {
    const urls = objectUrlsByDirectory.get(directory) ?? new Map<string, string>();
    objectUrlsByDirectory.set(directory, urls);
    const bytes = urls.has(path) ? null : await regionStorage.readFile(directory, path);
    if (bytes && !urls.has(path)) urls.set(path, URL.createObjectURL(new Blob([bytes])));
    return urls.get(path) ?? null;
  },

  async listDirectories() {
    const directories: string[] = [];
    for (;;) {
      const remainingRange = IDBKeyRange.lowerBound([directories.at(-1) ?? '', []]);
      const [key] = await listKeys<[string]>(remainingRange, 1);
      if (!key) return directories;
      directories.push(key[0]);
    }
  },

  async deleteDirectory(directory) {
    await deleteRange(createPrefixRange(directory));
    objectUrlsByDirectory.get(directory)?.forEach((url) => URL.revokeObjectURL(url));
    objectUrlsByDirectory.delete(directory);
  },

  async runWithWriteLock(operation) {
    await (navigator.locks?.request(DATABASE_NAME, operation) ?? runInTabQueue(operation));
  },
};
