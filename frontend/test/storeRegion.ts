import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';

import { getContentDirectory } from '@/services/regions/nativePaths';
import { regionsStore } from '@/services/regions/regionsStore';

/**
 * Puts a complete region on the mocked phone. `files` is a Map or an object from archive paths to
 * bytes or JSON values.
 */
export async function storeRegion({
  files = {},
  bbox = [6.1, 45.88, 6.16, 45.92],
  ...fields
} = {}) {
  const downloadedAt = '2026-05-14T10:00:00.000Z';
  const region = {
    id: randomUUID(),
    name: 'Annecy',
    bbox,
    directory: randomUUID(),
    sizeBytes: 12_000_000,
    downloadedAt,
    manifest: {
      formatVersion: 1,
      bbox,
      scale: 2,
      minZoom: 4,
      maxZoom: 16,
      tileCount: 240,
      placeCount: 3,
      createdAt: downloadedAt,
    },
    ...fields,
  };
  getContentDirectory(region.directory).create({ intermediates: true });
  for (const [path, content] of files instanceof Map ? files : Object.entries(files)) {
    const file = new File(getContentDirectory(region.directory), path);
    file.create({ intermediates: true });
    file.write(ArrayBuffer.isView(content) ? content : JSON.stringify(content));
  }
  regionsStore.update((state) => ({ ...state, regions: [region, ...state.regions] }));
  await regionsStore.hydrate();
  return region;
}
