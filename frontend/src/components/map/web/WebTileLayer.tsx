import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import { getTilePathTemplate } from '@vadrouille/domain/tiles/tile';
import { addProtocol } from 'maplibre-gl';
import { useEffect, useLayoutEffect } from 'react';

import { useApi } from '@/services/api/useApi';
import { subscribeToSettledMode } from '@/services/offline/offlineMode';
import { MAP_COLORS } from '@/theme/mapColors';
import { useTheme } from '@/theme/useTheme';

import type { MapSurfaceProps } from '../mapTypes';
import { useMapLibre } from './MapLibreContext';
import { createTileLoader, TILE_PROTOCOL } from './tileProtocol';

const LAND_ID = 'land';
const TILES_ID = 'tiles';
const DARK_OVERLAY_ID = 'dark-overlay';
const LOADING_EVENTS = [
  'sourcedataloading',
  'sourcedata',
  'sourcedataabort',
  'error',
  'idle',
] as const;

export function WebTileLayer({
  onTileLoadingChange,
}: Pick<MapSurfaceProps, 'onTileLoadingChange'>): null {
  const map = useMapLibre();
  const { scheme } = useTheme();
  const scale = window.devicePixelRatio > 1 ? 2 : 1;
  const api = useApi();
  const urlTemplate = api.resolveApiUrl(getTilePathTemplate(scale));

  useLayoutEffect(() => addProtocol(TILE_PROTOCOL, createTileLoader(api)), [api]);

  useLayoutEffect(() => {
    const [lowestLineId] = map.getLayersOrder();
    const addBackground = (id: string, color: string): unknown =>
      map.addLayer({ id, type: 'background', paint: { 'background-color': color } }, lowestLineId);
    map.addSource(TILES_ID, {
      type: 'raster',
      tiles: [`${TILE_PROTOCOL}://${urlTemplate}`],
      tileSize: TILE_SIZE_PX,
      minzoom: MIN_TILE_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
    });
    addBackground(LAND_ID, MAP_COLORS.land);
    map.addLayer({ id: TILES_ID, type: 'raster', source: TILES_ID }, lowestLineId);
    addBackground(DARK_OVERLAY_ID, scheme === 'dark' ? MAP_COLORS.darkOverlay : 'transparent');
    return () => {
      for (const layerId of [LAND_ID, TILES_ID, DARK_OVERLAY_ID]) map.removeLayer(layerId);
      map.removeSource(TILES_ID);
    };
  }, [map, urlTemplate, scheme]);

  useLayoutEffect(() => {
    const reportLoading = (): void => onTileLoadingChange(!map.areTilesLoaded());
    const subscriptions = LOADING_EVENTS.map((type) => map.on(type, reportLoading));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, onTileLoadingChange]);

  // Requests the tiles that failed while offline.
  useEffect(
    () => subscribeToSettledMode((isOffline) => !isOffline && map.refreshTiles(TILES_ID)),
    [map],
  );
  return null;
}
