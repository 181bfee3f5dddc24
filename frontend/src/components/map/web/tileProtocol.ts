import { convertToDarkTile } from '@vadrouille/domain/map/dark-tile';
import type { Tile } from '@vadrouille/domain/tiles/tile';
import type { AddProtocolAction } from 'maplibre-gl';

import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { requestWithFallback } from '@/services/offline/requestWithFallback';
import { hasReadableAncestor, readSavedTile } from '@/services/offline/savedTiles';
import { getRegions } from '@/services/regions/regionsStore';
import { waitForDelay } from '@/services/waitForDelay';
import type { ColorScheme } from '@/theme/colors';

import { computeRetryDelayMs, shouldRetryTile } from '../tileRetry';

/** MapLibre loads `<protocol>://<url>` through `createTileLoader`. */
export const TILE_PROTOCOLS: Record<ColorScheme, string> = {
  light: 'light-tile',
  dark: 'dark-tile',
};

function createTileError(url: string, status: number | null): ApiError {
  const message = `The tile at url (${url}) gave ${status ? `status ${status}` : 'no response'}`;
  return new ApiError(message, { status, code: 'tile_unavailable' });
}

function parseTileUrl(url: string): Tile {
  const [, z, x, y] = /(\d+)\/(\d+)\/(\d+)\.png$/.exec(url) ?? [];
  return { z: Number(z), x: Number(x), y: Number(y) };
}

async function fetchTile(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  for (let retryCount = 0; ; retryCount++) {
    const response = await fetch(url, { signal }).catch((error: unknown) => {
      throw signal?.aborted ? error : createTileError(url, null);
    });
    if (response.ok) return response.arrayBuffer();
    if (!shouldRetryTile(response.status, retryCount)) throw createTileError(url, response.status);
    await waitForDelay(computeRetryDelayMs(retryCount), signal);
  }
}

async function loadTile(api: ApiClient, url: string, signal: AbortSignal): Promise<ArrayBuffer> {
  if (getRegions().length === 0) return fetchTile(url, signal);
  const tile = parseTileUrl(url);
  const { data } = await requestWithFallback<{ data: ArrayBuffer | null }>(api, {
    sendRequest: async (requestSignal) => ({ data: await fetchTile(url, requestSignal) }),
    // Never null: a tile pending on a stalled server would block the saved ones in the queue.
    readFallback: async () => ({ data: await readSavedTile(tile) }),
    signal,
  });
  if (data) return data;
  // MapLibre enlarges a tile of a lower zoom on status 404, and draws nothing for empty data.
  if (hasReadableAncestor(tile)) throw createTileError(url, 404);
  return new ArrayBuffer(0);
}

/** Converts dark tiles in the browser, so that saved tiles are converted too. */
export function createTileLoader(api: ApiClient, scheme: ColorScheme): AddProtocolAction {
  return async ({ url }, { signal }) => {
    const data = await loadTile(api, url.replace(`${TILE_PROTOCOLS[scheme]}://`, ''), signal);
    const isConverted = scheme === 'dark' && data.byteLength > 0;
    return { data: isConverted ? convertToDarkTile(new Uint8Array(data)).buffer : data };
  };
}
