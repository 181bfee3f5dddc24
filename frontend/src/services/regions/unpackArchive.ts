import {
  ARCHIVE_FORMAT_VERSION,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
  PLACE_INDEX_PATH,
  placeIndexSchema,
} from '@vadrouille/domain/offline/archive-format';
import { MAX_REGION_BYTES } from '@vadrouille/domain/offline/limits';
import { z } from 'zod';

import { ApiError } from '../api/ApiError';
import { setDownloadProgress } from './downloadProgress';
import { isStorageFullError } from './freeSpace';
import { RegionError } from './RegionError';
import { readRegionJson } from './regionFiles';
import { regionStorage } from './regionStorage';
import type { StoredArchive } from './storageContract';

/** A relative path in which no segment is empty or starts with a dot. */
const SAFE_PATH_PATTERN = /^\w[\w.-]*(?:\/\w[\w.-]*)*$/;

const versionSchema = z.looseObject({ formatVersion: z.int() });

function assertSafeEntries(entries: StoredArchive['entries']): void {
  let unpackedBytes = 0;
  for (const { path, size } of entries) {
    if (!SAFE_PATH_PATTERN.test(path)) throw new Error(`Entry path "${path}" is unsafe`);
    unpackedBytes += size;
  }
  if (unpackedBytes > MAX_REGION_BYTES) {
    throw new Error(`unpackedBytes (${unpackedBytes}) exceeds ${MAX_REGION_BYTES}`);
  }
}

async function readManifest(directory: string): Promise<Manifest> {
  const manifest = await readRegionJson({ directory }, MANIFEST_PATH, versionSchema);
  if (manifest && manifest.formatVersion !== ARCHIVE_FORMAT_VERSION) {
    throw new RegionError(
      'unsupported_version',
      `formatVersion is ${manifest.formatVersion}, expected ${ARCHIVE_FORMAT_VERSION}`,
    );
  }
  return manifestSchema.parse(manifest);
}

/** Extracts and validates the complete archive of `directory`. It can be repeated after an abort. */
export async function unpackArchive(directory: string, signal: AbortSignal): Promise<Manifest> {
  const reportProgress = (fraction: number): void =>
    setDownloadProgress(directory, 'unpacking', fraction);
  reportProgress(0);
  try {
    const archive = await regionStorage.openArchive(directory);
    assertSafeEntries(archive.entries);
    await archive.extractEntries({ signal, onProgress: reportProgress });
    const manifest = await readManifest(directory);
    const placeIndex = await readRegionJson({ directory }, PLACE_INDEX_PATH, placeIndexSchema);
    if (!placeIndex) throw new Error(`Entry ${PLACE_INDEX_PATH} is missing`);
    return manifest;
  } catch (error) {
    const isClassified = error instanceof RegionError || error instanceof ApiError;
    if (isClassified || (await isStorageFullError(error))) throw error;
    throw new RegionError('damaged_archive', String(error));
  }
}
