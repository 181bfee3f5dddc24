import { MAP_ENDPOINTS } from '@vadrouille/domain/api/maps';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { ArchiveEstimate } from '@vadrouille/domain/offline/archive';
import { MAX_REGION_BYTES } from '@vadrouille/domain/offline/limits';
import type { TileScale } from '@vadrouille/domain/tiles/limits';
import { PixelRatio, Platform } from 'react-native';

import type { ApiClient } from '../api/apiClient';
import { waitForDelay } from '../waitForDelay';
import { setDownloadProgress } from './downloadProgress';
import { RegionError } from './RegionError';
import type { RegionDownload, RemoteArchive } from './regionsStore';

/** The server renders sample tiles before it responds. */
const ESTIMATE_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 1000;

export interface TransferContext {
  api: ApiClient;
  signal: AbortSignal;
}

function getTileScale(): TileScale {
  return Platform.OS === 'web' && PixelRatio.get() <= 1 ? 1 : 2;
}

export function fetchArchiveEstimate(
  bbox: BoundingBox,
  { api, signal }: TransferContext,
): Promise<ArchiveEstimate> {
  return api.sendRequest(MAP_ENDPOINTS.estimateArchive, {
    query: { bbox: bbox.join(), scale: getTileScale() },
    signal,
    timeoutMs: ESTIMATE_TIMEOUT_MS,
  });
}

/** Requests an archive build, and polls until it is ready. */
export async function requestArchive(
  { bbox, directory }: RegionDownload,
  { api, signal }: TransferContext,
): Promise<RemoteArchive> {
  let archive = await api.sendRequest(MAP_ENDPOINTS.requestArchive, {
    body: { bbox, scale: getTileScale() },
    signal,
    timeoutMs: ESTIMATE_TIMEOUT_MS,
  });
  while (archive.status !== 'ready') {
    if (archive.status === 'failed') {
      throw new RegionError(archive.errorCode, `The build of archive ${archive.id} failed`);
    }
    setDownloadProgress(directory, 'preparing', archive.progress);
    await waitForDelay(POLL_INTERVAL_MS, signal);
    archive = await api.sendRequest(MAP_ENDPOINTS.getArchive, {
      params: { id: archive.id },
      signal,
    });
  }
  const { url, sizeBytes, tiles } = archive;
  if (sizeBytes <= MAX_REGION_BYTES) return { url, sizeBytes, tiles };
  throw new RegionError('region_too_large', `sizeBytes (${sizeBytes}) exceeds ${MAX_REGION_BYTES}`);
}
