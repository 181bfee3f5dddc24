import type { Tile } from '@vadrouille/domain/tiles/tile';
import type { AddProtocolAction } from 'maplibre-gl';

import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { requestWithFallback } from '@/services/offline/requestWithFallback';
import { readSavedTile } from '@/services/offline/savedTiles';
import { getRegions } from '@/services/regions/regionsStore';

import { computeRetryDelayMs, shouldRetryTile } from '../tileRetry';

/** MapLibre loads `tile://<url>` through `createTileLoader`, which retries and reads saved tiles. */
export const TILE_PROTOCOL = 'tile';

function createTileError(url: string, status: number | null): ApiError {
  const message = `The tile at url (${url}) gave ${status ? `status ${status}` : 'no response'}`;
  return new ApiError(message, { status, code: 'tile_unavailable' });
}

function parseTileUrl(url: string): Tile {
  const [, z, x, y] = /(\d+)\/(\d+)\/(\d+)\.png$/.exec(url) ?? [];
  return { z: Number(z), x: Number(x), y: Number(y) };
}

async function fetchTile(url: string, signal?: AbortSignal): Promise<{ data: ArrayBuffer }> {
  for (let retryCount = 0; ; retryCount++) {
    const response = await fetch(url, { signal }).catch((error: unknown) => {
      throw signal?.aborted ? error : createTileError(url, null);
    });
    if (response.ok) return { data: await response.arrayBuffer() };
    if (!shouldRetryTile(response.status, retryCount)) throw createTileError(url, response.status);
    await new Promise((resolve) => {
      setTimeout(resolve, computeRetryDelayMs(retryCount));
      signal?.addEventListener('abort', resolve);
    });
  }
}

export function createTileLoader(api: ApiClient): AddProtocolAction {
  return async (request, { signal }) => {
    const url = request.url.replace(`${TILE_PROTOCOL}://`, '');
    if (getRegions().length === 0) return fetchTile(url, signal);
    const { data } = await requestWithFallback<{ data: ArrayBuffer | null }>(api, {
      sendRequest: (requestSignal) => fetchTile(url, requestSignal),
      // Never null: a tile that waits for a silent server would block the saved ones in the queue.
      readFallback: async () => ({ data: await readSavedTile(parseTileUrl(url)) }),
      signal,
    });
    // On status 404, MapLibre enlarges a tile of a lower zoom.
    if (!data) throw createTileError(url, 404);
    return { data };
  };
}
