import { getTilePathTemplate } from '@vadrouille/domain/api/tiles';
import type { Camera } from '@vadrouille/domain/map/camera';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { Polygon, UrlTile } from 'react-native-maps';

import { useApi } from '@/services/api/useApi';
import { isOfflineMode, subscribeToSettledMode } from '@/services/offline/offlineMode';
import { buildRegionsKey } from '@/services/offline/savedPlaces';
import { useRegions } from '@/services/regions/regionsStore';
import { MAP_COLORS } from '@/theme/mapColors';
import { useTheme } from '@/theme/useTheme';

import type { MapSurfaceProps } from '../mapTypes';
import { SavedTileLayers } from './SavedTileLayers';
import { useTileProbe } from './useTileProbe';

/** Every supported phone has a high-density screen. */
const TILE_SCALE = 2;
const PATH_TEMPLATE = getTilePathTemplate(TILE_SCALE);

/** Covers every reachable view. An edge of 180 degrees or more would be drawn the other way round. */
const DARK_OVERLAY_CORNERS = [
  { latitude: -30, longitude: -80 },
  { latitude: -30, longitude: 90 },
  { latitude: 84, longitude: 90 },
  { latitude: 84, longitude: -80 },
];

/**
 * Changes when the tile layer is mounted again. MapKit ignores `zIndex` and draws the overlay that
 * was added last on top, so each line uses it as a key.
 */
export const TileLayerKeyContext = createContext('');

interface NativeTileLayerProps extends Pick<MapSurfaceProps, 'onTileLoadingChange'> {
  camera: Camera;
  children: ReactNode;
}

export function NativeTileLayer({
  camera,
  onTileLoadingChange,
  children,
}: NativeTileLayerProps): ReactElement {
  const { resolveApiUrl } = useApi();
  const { scheme } = useTheme();
  const regions = useRegions();
  const [isOffline, setIsOffline] = useState(isOfflineMode);
  const [reloadCount, setReloadCount] = useState(0);
  useEffect(
    () =>
      subscribeToSettledMode((isNowOffline) => {
        setIsOffline(isNowOffline);
        if (!isNowOffline) setReloadCount((count) => count + 1);
      }),
    [],
  );
  const isProbing = useTileProbe(camera, () => setReloadCount((count) => count + 1));
  const usesSavedTiles = isOffline && regions.length > 0;
  const isLoading = isProbing && !usesSavedTiles;
  useEffect(() => onTileLoadingChange(isLoading), [isLoading, onTileLoadingChange]);

  const sourceKey = usesSavedTiles ? buildRegionsKey(regions) : reloadCount;
  // A new layer requests the tiles that failed while offline or with a 503.
  const layerKey = `${scheme}-${sourceKey}`;
  return (
    <TileLayerKeyContext value={layerKey}>
      <Fragment key={layerKey}>
        {usesSavedTiles ? (
          <SavedTileLayers regions={regions} />
        ) : (
          // No `tileCachePath`: iOS would store the body of an error response as a tile.
          <UrlTile
            urlTemplate={resolveApiUrl(PATH_TEMPLATE) + (scheme === 'dark' ? '?scheme=dark' : '')}
            tileSize={TILE_SIZE_PX * TILE_SCALE}
            minimumZ={MIN_TILE_ZOOM}
            maximumNativeZ={MAX_TILE_ZOOM}
            shouldReplaceMapContent
            zIndex={-2}
          />
        )}
        {/* The map library reads saved tiles itself, so their palette cannot be converted. */}
        {scheme === 'dark' && usesSavedTiles && (
          <Polygon
            coordinates={DARK_OVERLAY_CORNERS}
            fillColor={MAP_COLORS.darkOverlay}
            strokeColor="transparent"
            zIndex={-1}
          />
        )}
      </Fragment>
      {children}
    </TileLayerKeyContext>
  );
}
