import { TILE_DIRECTORY } from '@vadrouille/domain/offline/archive-format';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { listContents, subscribe, unzip } from 'react-native-zip-archive';

import { createSerialQueue } from '../createSerialQueue';
import { waitForDelay } from '../waitForDelay';
import { convertToPlainPath, getContentDirectory, getRegionsRoot } from './nativePaths';
import type { ExtractOptions, RegionStorage } from './storageContract';

const COPY_CHUNK_BYTES = 1_000_000;

/** The depth of `<z>/<x>` in the tile directory. A column contains a few hundred files. */
const TILE_COLUMN_DEPTH = 2;

const enqueueDeletion = createSerialQueue();

function getArchiveFile(directory: string): File {
  return new File(getRegionsRoot(), directory, 'archive.zip');
}

function findContentFile(directory: string, path: string): File | undefined {
  const file = new File(getContentDirectory(directory), path);
  return file.exists ? file : undefined;
}

/** On a full disk, iOS's `File.write` with `append` ends the process, whereas a handle throws. */
function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** Copies the bytes to keep, since expo-file-system cannot shorten a file. */
async function truncateArchive(directory: string, maxBytes: number): Promise<void> {
  const file = getArchiveFile(directory);
  if (!file.exists || file.size <= maxBytes) return;
  const copy = new File(`${file.uri}.tmp`);
  copy.create({ overwrite: true });
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < maxBytes; offset += COPY_CHUNK_BYTES) {
      appendBytes(copy, handle.readBytes(Math.min(COPY_CHUNK_BYTES, maxBytes - offset)));
      await waitForDelay(1);
    }
  } finally {
    handle.close();
  }
  await copy.move(file, { overwrite: true });
}

/**
 * `Directory.delete` blocks the JavaScript thread, and one `deleteAsync` of a whole region would
 * block the native queue that Expo's modules share.
 */
async function deleteInBatches(directory: Directory, batchDepth: number): Promise<void> {
  if (!directory.exists) return;
  for (const child of batchDepth > 0 ? directory.list() : []) {
    if (child instanceof Directory) await deleteInBatches(child, batchDepth - 1);
  }
  await deleteAsync(directory.uri, { idempotent: true });
}

async function extractArchive(
  directory: string,
  { signal, onProgress }: ExtractOptions,
): Promise<void> {
  const target = getContentDirectory(directory);
  target.create({ idempotent: true });
  // Progress events are global. The write lock allows one extraction at a time.
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await unzip(convertToPlainPath(getArchiveFile(directory)), convertToPlainPath(target), {
      signal,
    });
  } finally {
    subscription.remove();
  }
}

export const regionStorage: RegionStorage = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  async getArchiveSize(directory) {
    const file = getArchiveFile(directory);
    return file.exists ? file.size : 0;
  },

  appendToArchive: async (directory, bytes) => appendBytes(getArchiveFile(directory), bytes),

  truncateArchive,

  openArchive: async (directory) => ({
    entries: await listContents(convertToPlainPath(getArchiveFile(directory))),
    extractEntries: (options) => extractArchive(directory, options),
  }),

  async deleteArchive(directory) {
    const file = getArchiveFile(directory);
    if (file.exists) file.delete();
  },

  readFile: async (directory, path) => findContentFile(directory, path)?.bytes() ?? null,

  readText: async (directory, path) => findContentFile(directory, path)?.text() ?? null,

  getFileUri: async (directory, path) => findContentFile(directory, path)?.uri ?? null,

  async listDirectories() {
    const root = getRegionsRoot();
    return root.exists ? root.list().map(({ name }) => name) : [];
  },

  deleteDirectory: (directory) =>
    enqueueDeletion(async () => {
      await deleteInBatches(
        new Directory(getContentDirectory(directory), TILE_DIRECTORY),
        TILE_COLUMN_DEPTH,
      );
      await deleteInBatches(new Directory(getRegionsRoot(), directory), 0);
    }),

  runWithWriteLock: createSerialQueue(),
};
