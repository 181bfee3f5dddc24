import { useQuery } from '@tanstack/react-query';
import { TILE_ENDPOINTS } from '@vadrouille/domain/api/tiles';
import type { Camera } from '@vadrouille/domain/map/camera';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@vadrouille/domain/tiles/limits';
import { findTile } from '@vadrouille/domain/tiles/tile';
import { useRef } from 'react';

import { ApiError } from '@/services/api/ApiError';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';

import { computeRetryDelayMs, shouldRetryTile } from '../tileRetry';

const PROBE_ENDPOINT = { ...TILE_ENDPOINTS.getRetinaTile, method: 'HEAD' } as const;

/**
 * react-native-maps reports no tile request, so a HEAD request for the tile at the centre of
 * `camera` samples them. Returns whether it is pending, and calls `onRecovery` once a retry succeeds.
 */
export function useTileProbe(camera: Camera, onRecovery: () => void): boolean {
  const api = useApi();
  const hasRetriedRef = useRef(false);
  const zoom = clampValue(Math.round(camera.zoom), MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  const params = findTile(camera.center, zoom);

  return useQuery({
    queryKey: getQueryKey(PROBE_ENDPOINT, { params }),
    queryFn: async ({ signal }) => {
      await api.sendRequest(PROBE_ENDPOINT, { params, signal });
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
