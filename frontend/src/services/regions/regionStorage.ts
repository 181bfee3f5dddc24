import { Directory, File, Paths } from 'expo-file-system';
import { listContents, subscribe, unzip } from 'react-native-zip-archive';

import { createSerialQueue } from '../createSerialQueue';
import { convertToPlainPath, getContentDirectory, getRegionsRoot } from './nativePaths';
import type { ExtractOptions, RegionStorage } from './storageContract';

function getArchiveFile(directory: string): File {
  return new File(getRegionsRoot(), directory, 'archive.zip');
}

function findContentFile(directory: string, path: string): File | undefined {
  const file = new File(getContentDirectory(directory), path);
  return file.exists ? file : undefined;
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

  async appendToArchive(directory, bytes) {
    const file = getArchiveFile(directory);
    if (!file.exists) file.create({ intermediates: true });
    file.write(bytes, { append: true });
  },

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

  async deleteDirectory(directory) {
    const target = new Directory(getRegionsRoot(), directory);
    if (target.exists) target.delete();
  },

  runWithWriteLock: createSerialQueue(),
};
