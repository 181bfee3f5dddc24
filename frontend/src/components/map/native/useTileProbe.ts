import { useQuery } from '@tanstack/react-query';
import type { Camera } from '@vadrouille/domain/map/camera';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@vadrouille/domain/tiles/limits';
import { findTile, type Tile } from '@vadrouille/domain/tiles/tile';
import { useRef } from 'react';

import { ignoredBodySchema } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';

import { computeRetryDelayMs, shouldRetryTile } from '../tileRetry';

/**
 * react-native-maps reports no tile request, so a HEAD request for the tile at the centre of
 * `camera` samples them. Returns whether it is pending, and calls `onRecovery` once a retry succeeds.
 */
export function useTileProbe(
  pathTemplate: string,
  camera: Camera,
  onRecovery: () => void,
): boolean {
  const api = useApi();
  const hasRetriedRef = useRef(false);
  const zoom = clampValue(Math.round(camera.zoom), MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  const tile = findTile(camera.center, zoom);
  const path = pathTemplate.replace(/\{([xyz])\}/g, (_match, key: keyof Tile) => String(tile[key]));

  return useQuery({
    queryKey: ['tiles', path],
    queryFn: async ({ signal }) => {
      await api.head(path, ignoredBodySchema, { signal });
      if (hasRetriedRef.current) onRecovery();
      hasRetriedRef.current = false;
      return null;
    },
    retry: (retryCount, error) => {
      const shouldRetry = error instanceof ApiError && shouldRetryTile(error.status, retryCount);
      if (shouldRetry) hasRetriedRef.current = true;
      return shouldRetry;
    },
    retryDelay: computeRetryDelayMs,
    staleTime: Infinity,
  }).isFetching;
}
