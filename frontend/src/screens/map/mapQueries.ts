import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { computeVisibleBoundingBox, offsetCamera } from '@vadrouille/domain/map/camera';
import type { ClusterList } from '@vadrouille/domain/map/clusters';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { findTileRange, getTileRangeBoundingBox } from '@vadrouille/domain/tiles/tile';

import type { MapViewport } from '@/components/map/mapTypes';
import { buildPlaceQueryParams } from '@/features/filters/placeQueryParams';
import type { ResolvedSearch } from '@/features/filters/resolveSearch';
import { useApiQuery } from '@/services/api/useApiQuery';
import type { Savable } from '@/services/offline/savedReplies';

import { COVERED_INSETS } from './layout';

const BEST_PLACE_COUNT = 10;
/** Tiles this many zooms above the camera's form a grid of about 32 px. */
const GRID_ZOOM_OFFSET = 3;
/** Absorbs the error of a zoom that is derived from a phone's region. */
const ZOOM_TOLERANCE = 0.01;

/** Snaps a viewport to half zooms and to a grid, so that a small move keeps the same clusters. */
export function buildViewportParams({ camera, bbox }: MapViewport): { bbox: string; zoom: number } {
  const zoom = Math.floor((camera.zoom + ZOOM_TOLERANCE) * 2) / 2;
  const gridRange = findTileRange(bbox, Math.ceil(zoom) + GRID_ZOOM_OFFSET);
  return { bbox: getTileRangeBoundingBox(gridRange).join(), zoom };
}

/** Leaves out the part of the map that lies under the chips and the strip. */
function formatUncoveredBoundingBox({ camera, size }: MapViewport): string {
  const { top, bottom } = COVERED_INSETS;
  const height = Math.max(size.height - top - bottom, size.height / 2);
  const uncoveredCamera = offsetCamera(camera, { top: -top, bottom: -bottom });
  return computeVisibleBoundingBox(uncoveredCamera, { ...size, height })
    .map((degrees) => degrees.toFixed(5))
    .join();
}

/** The previous view's clusters stay until those of `viewport` arrive. */
export function useClusters(
  search: ResolvedSearch,
  viewport: MapViewport | undefined,
  { includeWeather, isEnabled }: { includeWeather: boolean; isEnabled: boolean },
): UseQueryResult<Savable<ClusterList>> {
  const { sort, ...filterParams } = buildPlaceQueryParams(search);
  return useApiQuery(PLACE_ENDPOINTS.listClusters, {
    query: viewport
      ? {
          ...filterParams,
          ...buildViewportParams(viewport),
          includeWeather: includeWeather || undefined,
        }
      : skipToken,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // A place may have been published since this view was last shown.
    staleTime: 0,
  });
}

/** Returns the first places of `viewport`, in the order chosen on Explore. */
export function useBestPlaces(
  search: ResolvedSearch,
  viewport: MapViewport | undefined,
  { isEnabled }: { isEnabled: boolean },
): UseQueryResult<PlaceSummary[]> {
  const query = {
    ...buildPlaceQueryParams(search),
    bbox: viewport && formatUncoveredBoundingBox(viewport),
    limit: BEST_PLACE_COUNT,
  };
  return useApiQuery(PLACE_ENDPOINTS.searchPlaces, {
    query,
    select: (page) => page.items,
    enabled: isEnabled && viewport !== undefined,
    placeholderData: keepPreviousData,
  });
}
