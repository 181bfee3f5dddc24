import { getTilePathTemplate } from '@vadrouille/domain/api/tiles';
import { DARK_LAND_RGB } from '@vadrouille/domain/map/dark-tile';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import { addProtocol } from 'maplibre-gl';
import { useLayoutEffect } from 'react';

import { useApi } from '@/services/api/useApi';
import { subscribeToSettledMode } from '@/services/offline/offlineMode';
import { MAP_COLORS } from '@/theme/mapColors';
import { useTheme } from '@/theme/useTheme';

import type { MapSurfaceProps } from '../mapTypes';
import { useMapLibre } from './MapLibreContext';
import { createTileLoader, TILE_PROTOCOLS } from './tileProtocol';

const LAND_ID = 'land';
const TILES_ID = 'tiles';
const LAND_COLORS = { light: MAP_COLORS.land, dark: `rgb(${DARK_LAND_RGB.join()})` };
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

  useLayoutEffect(
    () => addProtocol(TILE_PROTOCOLS[scheme], createTileLoader(api, scheme)),
    [api, scheme],
  );

  useLayoutEffect(() => {
    const paint = { 'background-color': LAND_COLORS[scheme] };
    map.addLayer({ id: LAND_ID, type: 'background', paint }, map.getLayersOrder()[0]);
    return () => void map.removeLayer(LAND_ID);
  }, [map, scheme]);

  useLayoutEffect(() => {
    /** From the lowest to the highest. */
    const layerIds: string[] = [];
    let layerCount = 0;

    function addTileLayer(): void {
      const id = `${TILES_ID}-${layerCount++}`;
      map.addSource(id, {
        type: 'raster',
        tiles: [`${TILE_PROTOCOLS[scheme]}://${urlTemplate}`],
        tileSize: TILE_SIZE_PX,
        minzoom: MIN_TILE_ZOOM,
        maxzoom: MAX_TILE_ZOOM,
      });
      const lowestLineId = map.getLayersOrder()[1 + layerIds.length];
      map.addLayer({ id, type: 'raster', source: id }, lowestLineId);
      layerIds.push(id);
    }

    function removeLowestLayers(count: number): void {
      for (const id of layerIds.splice(0, count)) map.removeLayer(id).removeSource(id);
    }

    addTileLayer();
    // A new layer requests the tiles that failed offline, while the previous one stays under it.
    // `refreshTiles` would make MapLibre draw a failed tile, which has no texture, and throw.
    const unsubscribe = subscribeToSettledMode((isOffline) => {
      if (isOffline) return;
      addTileLayer();
      void map.once('idle', () => removeLowestLayers(layerIds.length - 1));
    });
    return () => {
      unsubscribe();
      removeLowestLayers(layerIds.length);
    };
  }, [map, urlTemplate, scheme]);

  useLayoutEffect(() => {
    const reportLoading = (): void => onTileLoadingChange(!map.areTilesLoaded());
    const subscriptions = LOADING_EVENTS.map((type) => map.on(type, reportLoading));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, onTileLoadingChange]);

  return null;
}
