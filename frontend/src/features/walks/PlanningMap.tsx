import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { CameraTarget, MapHandle, MapViewport } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { IconButton } from '@/components/ui/IconButton';
import { LocateButton } from '@/features/location/LocateButton';
import { spacing } from '@/theme/metrics';

import { createPointTarget } from './plannedWalk';

/** A tap at a lower zoom is too imprecise to place a point, so it zooms in by `ZOOM_STEP`. */
const MIN_PICKING_ZOOM = 10;
const ZOOM_STEP = 4;

interface PlanningMapProps {
  mapRef: RefObject<MapHandle | null>;
  label: string;
  initialTarget?: CameraTarget;
  onPick: (point: Coordinates) => void;
  onLocate?: () => void;
  onUserGesture?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Rounds to about 10 cm, which keeps stored points and URLs short. */
export function roundPoint({ lon, lat }: Coordinates): Coordinates {
  return { lon: Number(lon.toFixed(6)), lat: Number(lat.toFixed(6)) };
}

/** A press picks a point. With a keyboard or a screen reader, a button picks the center. */
export function PlanningMap({
  mapRef,
  onPick,
  onLocate,
  style,
  ...mapProps
}: PlanningMapProps): ReactElement {
  const { t } = useTranslation('map');
  const cameraRef = useRef<MapViewport['camera']>(null);

  function pickPoint(point: Coordinates): void {
    const zoom = cameraRef.current?.zoom ?? MIN_PICKING_ZOOM;
    if (zoom >= MIN_PICKING_ZOOM) onPick(roundPoint(point));
    else mapRef.current?.moveCamera({ center: point, zoom: zoom + ZOOM_STEP });
  }

  function showPosition(position: Coordinates): void {
    mapRef.current?.moveCamera(createPointTarget(position));
    onLocate?.();
  }

  return (
    <View style={style}>
      <MapView
        {...mapProps}
        ref={mapRef}
        onViewportChange={({ camera }) => (cameraRef.current = camera)}
        onPress={pickPoint}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.buttons}>
        <LocateButton onLocate={showPosition} />
        <ZoomButtons mapRef={mapRef} />
        <IconButton
          variant="surface"
          icon="pin-drop"
          label={t('picker.pickCenter')}
          onPress={() => cameraRef.current && pickPoint(cameraRef.current.center)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.xs },
});
