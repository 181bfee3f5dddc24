import type { AddProtocolAction } from 'maplibre-gl';

import { computeRetryDelayMs, shouldRetryTile } from '../tileRetry';

/** MapLibre loads `retry://<url>` through `loadTile`, since it never retries a tile by itself. */
export const TILE_PROTOCOL = 'retry';

export const loadTile: AddProtocolAction = async (request, { signal }) => {
  const url = request.url.replace(`${TILE_PROTOCOL}://`, '');
  for (let retryCount = 0; ; retryCount++) {
    const response = await fetch(url, { signal });
    if (response.ok) return { data: await response.arrayBuffer() };
    if (!shouldRetryTile(response.status, retryCount)) {
      throw new Error(`The tile at url (${url}) gave status ${response.status}`);
    }
    await new Promise((resolve) => {
      setTimeout(resolve, computeRetryDelayMs(retryCount));
      signal.addEventListener('abort', resolve);
    });
  }
};
