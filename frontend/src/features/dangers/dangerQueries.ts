import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { type Danger, isDangerActive } from '@vadrouille/domain/dangers/danger';
import { snapToTiles } from '@vadrouille/domain/tiles/tile';

import type { MapViewport } from '@/components/map/mapTypes';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { useNowMs } from '@/services/useNowMs';

import { type DangerList, fetchAreaDangers, fetchPlaceDangers } from './fetchDangers';

/** The live connection invalidates the queries sooner. */
const STALE_TIME_MS = 30_000;

/** Applies expiry on the device, since a list can come from a cache or stay on screen. */
function useActiveDangers(list: DangerList | undefined, loadedAtMs: number): Danger[] {
  const dangers = list?.dangers ?? [];
  const nowMs = Math.max(useNowMs({ isEnabled: dangers.length > 0 }), loadedAtMs);
  return dangers.filter((danger) => isDangerActive(danger, nowMs));
}

export function usePlaceDangers(
  placeId: string,
): DangerList & { isError: boolean; isLoading: boolean } {
  const api = useApi();
  const { data, dataUpdatedAt, isError, isLoading } = useQuery({
    queryKey: getQueryKey(CONTRIBUTION_ENDPOINTS.listPlaceDangers, { params: { id: placeId } }),
    queryFn: ({ signal }) => fetchPlaceDangers(api, placeId, signal),
    staleTime: STALE_TIME_MS,
  });
  return {
    dangers: useActiveDangers(data, dataUpdatedAt),
    savedAt: data?.savedAt,
    isError,
    isLoading,
  };
}

/** Snaps `viewport` to whole tiles, so that a small move sends no request. */
export function useViewportDangers(
  viewport: MapViewport | undefined,
  { isEnabled }: { isEnabled: boolean },
): Danger[] {
  const api = useApi();
  const bbox = viewport && snapToTiles(viewport.bbox, Math.floor(viewport.camera.zoom));
  const { data, dataUpdatedAt } = useQuery({
    queryKey: getQueryKey(CONTRIBUTION_ENDPOINTS.listDangers, {
      query: bbox && { bbox: bbox.join() },
    }),
    queryFn: bbox ? ({ signal }) => fetchAreaDangers(api, bbox, signal) : skipToken,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
  return useActiveDangers(data, dataUpdatedAt);
}
