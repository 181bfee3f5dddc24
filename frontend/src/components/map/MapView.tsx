import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { LivePositionLayer } from './LivePositionLayer';
import { MapCredit } from './MapCredit';
import { MapFailure } from './MapFailure';
import { MapRendererContext } from './MapRendererContext';
import type { CameraTarget, MapHandle, MapViewport } from './mapTypes';
import { TileLoadingIndicator } from './TileLoadingIndicator';
import { FRANCE_TARGET, useMapCamera } from './useMapCamera';
import { useMapRenderer } from './useMapRenderer';

interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** Read by screen readers. */
  label: string;
  /** Read once. Move the camera through `ref` afterwards. */
  initialTarget?: CameraTarget;
  /** False leaves every gesture to the parent, as a map inside a scrolling page must. */
  isInteractive?: boolean;
  /** False for a map that draws the position itself. The map never prompts for the permission. */
  showsUserPosition?: boolean;
  /** Height in points that other views cover at the bottom. The credit is drawn above it. */
  bottomInset?: number;
  /** Called after each layout, and whenever the camera stops moving. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when the user pans or zooms, possibly several times per gesture. */
  onUserGesture?: () => void;
  /** Not called for a press on a marker that has its own `onPress`. */
  onPress?: (coordinates: Coordinates) => void;
  /** Must give the map a size. */
  style?: StyleProp<ViewStyle>;
  /** Markers and lines. */
  children?: ReactNode;
}

/** The backend's tiles in react-native-maps on phones, and in MapLibre on the web. */
export function MapView({
  ref,
  initialTarget = FRANCE_TARGET,
  isInteractive = true,
  showsUserPosition = true,
  bottomInset = 0,
  onViewportChange,
  style,
  children,
  ...otherProps
}: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { renderer, failure, retryLoading } = useMapRenderer();
  const { handleLayout, surfaceProps } = useMapCamera({ ref, initialTarget, onViewportChange });
  const [isLoadingTiles, setIsLoadingTiles] = useState(false);

  return (
    <View
      testID="map-view"
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor: colors.primaryContainer }, style]}
    >
      {failure && <MapFailure cause={failure} onRetry={retryLoading} />}
      {!failure && !renderer && (
        <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      )}
      {renderer && surfaceProps && (
        <MapRendererContext value={renderer}>
          <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
            <renderer.Surface
              {...otherProps}
              {...surfaceProps}
              isInteractive={isInteractive}
              onTileLoadingChange={setIsLoadingTiles}
            >
              {children}
              {showsUserPosition && <LivePositionLayer />}
            </renderer.Surface>
          </View>
          {isLoadingTiles && <TileLoadingIndicator bottomInset={bottomInset} />}
          <MapCredit bottomInset={bottomInset} isLink={isInteractive} />
        </MapRendererContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
