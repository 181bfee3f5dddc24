import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { MAX_CAMERA_ZOOM } from '@vadrouille/domain/map/camera';
import type { Cluster } from '@vadrouille/domain/map/clusters';
import { includesUnlistedPlaces } from '@vadrouille/domain/places/listing';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapHandle, MapViewport } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { FRANCE_TARGET } from '@/components/map/useMapCamera';
import { Screen } from '@/components/ui/Screen';
import { useViewportDangers } from '@/features/dangers/dangerQueries';
import { useDangerLayer } from '@/features/dangers/useDangerLayer';
import { useFilterRouteParams } from '@/features/filters/useFilterRouteParams';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { setVisibleArea } from '@/features/offline-maps/regionNavigation';
import { openPlace } from '@/features/places/placeNavigation';

import { canSeparateCluster, findEnclosingCluster } from './clusterGeometry';
import { ClusterMarker } from './ClusterMarker';
import { ClusterSheet } from './ClusterSheet';
import { DownloadAreaButton } from './DownloadAreaButton';
import { FRAME_INSETS, OVERVIEW_INSETS } from './layout';
import { MapControls } from './MapControls';
import { useBestPlaces, useClusters } from './mapQueries';
import { MapStatus } from './MapStatus';
import { PlaceStrip } from './PlaceStrip';
import { useMapRouteParams } from './useMapRouteParams';
import { useSearchFraming } from './useSearchFraming';
import { useTrailLayer } from './useTrailLayer';

/** Shows the surroundings of the user, or of a single result. */
const NEIGHBORHOOD_ZOOM = 13;

export function MapScreen(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const insets = useMemo(() => ({ ...FRAME_INSETS, top: FRAME_INSETS.top + top }), [top]);
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const [footerHeight, setFooterHeight] = useState(0);
  const [focusedPlace, setFocusedPlace] = useState<PlaceSummary>();
  const [listedCluster, setListedCluster] = useState<Cluster>();
  const zoom = viewport?.camera.zoom ?? 0;

  useFilterRouteParams();
  const route = useMapRouteParams(mapRef);
  const search = useResolvedSearch();
  const dangers = useViewportDangers(viewport, { isEnabled: isFocused });
  const dangerLayer = useDangerLayer(dangers, { hasPlaceLink: true });
  const isEnabled = isFocused && !search.isAwaitingPosition;
  const includeWeather = route.hasWeatherLayer;
  const clusters = useClusters(search, viewport, { isEnabled, includeWeather });
  const bestPlaces = useBestPlaces(search, viewport, { isEnabled });
  const trailLayer = useTrailLayer(search, viewport, {
    focusedPlaceId: focusedPlace?.id,
    isEnabled,
  });
  const items = clusters.data?.items;
  const highlightedCluster = items && focusedPlace && findEnclosingCluster(items, focusedPlace);

  function showExtent(bbox: BoundingBox): void {
    mapRef.current?.moveCamera({ bbox, insets, maxZoom: NEIGHBORHOOD_ZOOM });
  }
  useSearchFraming({
    search,
    extent: isEnabled && !clusters.isPlaceholderData ? clusters.data?.extent : undefined,
    hasInitialCamera: route.initialCamera !== undefined,
    showExtent,
  });

  const openCluster = useCallback(
    (cluster: Cluster): void => {
      if (cluster.place) {
        openPlace(cluster.id);
      } else if (canSeparateCluster(cluster) && Math.round(zoom) < MAX_CAMERA_ZOOM) {
        const zoomRange = { minZoom: zoom + 1, maxZoom: MAX_CAMERA_ZOOM };
        mapRef.current?.moveCamera({ bbox: cluster.bbox, insets, ...zoomRange });
      } else {
        setListedCluster(cluster);
      }
    },
    [insets, zoom],
  );

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    setVisibleArea(nextViewport.bbox);
    route.saveCamera(nextViewport.camera);
  }

  // The map is last, so that the focus reaches the controls and the strip before its many markers.
  return (
    <Screen title={t('common:tabs.map')} edges={[]} fullWidth>
      <MapControls
        mapRef={mapRef}
        hasWeatherLayer={route.hasWeatherLayer}
        onToggleWeatherLayer={route.toggleWeatherLayer}
        onLocate={(center) =>
          mapRef.current?.moveCamera({ center, zoom: Math.max(zoom, NEIGHBORHOOD_ZOOM) })
        }
      />
      <DownloadAreaButton bottomInset={footerHeight} />
      <View
        style={styles.footer}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {!trailLayer.pressedHikes && (clusters.isError || items?.length === 0)
          ? !clusters.isPlaceholderData && (
              <MapStatus clusters={clusters} onShowExtent={showExtent} />
            )
          : (trailLayer.pressedHikes || !bestPlaces.isError) && (
              <PlaceStrip
                places={trailLayer.pressedHikes ?? bestPlaces.data}
                origin={search.origin}
                onPlaceFocus={setFocusedPlace}
              />
            )}
      </View>
      <MapView
        ref={mapRef}
        label={t('label')}
        initialTarget={route.initialCamera ?? { ...FRANCE_TARGET, insets: OVERVIEW_INSETS }}
        bottomInset={footerHeight}
        onViewportChange={handleViewportChange}
        onPress={trailLayer.handlePress}
        style={StyleSheet.absoluteFill}
      >
        {trailLayer.lines}
        {items?.map((cluster) => (
          <ClusterMarker
            key={cluster.id}
            cluster={cluster}
            isHighlighted={cluster === highlightedCluster}
            onPress={openCluster}
          />
        ))}
        {dangerLayer.markers}
      </MapView>
      {dangerLayer.sheet}
      {listedCluster && (
        <ClusterSheet
          cluster={listedCluster}
          includeUnlisted={includesUnlistedPlaces({ zoom, includeWeather })}
          visible={isFocused}
          onClose={() => setListedCluster(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
