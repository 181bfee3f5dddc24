import { type Camera, MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '@vadrouille/domain/map/camera';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { type MapPressEvent, type Region } from 'react-native-maps';

import { useTheme } from '@/theme/useTheme';

import type { MapSurfaceProps } from '../mapTypes';
import {
  BearingContext,
  computeCameraZoomRange,
  convertFromLatLng,
  convertFromRegion,
  convertToNativeCamera,
  convertToRegion,
} from './nativeCamera';
import { NativeTileLayer } from './NativeTileLayer';

export function NativeSurface({
  ref,
  label,
  size,
  initialCamera,
  isInteractive,
  onReady,
  onCameraIdle,
  onTileLoadingChange,
  onUserGesture,
  onPress,
  children,
}: MapSurfaceProps): ReactElement {
  const { scheme } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  // Rotation gestures are off, so the bearing is always the last one that was set.
  const [bearing, setBearing] = useState(0);
  const [idleCamera, setIdleCamera] = useState(initialCamera);
  const isMapKit = Platform.OS === 'ios';

  function setCamera(camera: Required<Camera>, durationMs: number): void {
    const map = mapRef.current;
    // On MapKit, a region gives an exact zoom where an altitude gives an estimate.
    if (isMapKit && camera.bearing === 0 && bearing === 0) {
      map?.animateToRegion(convertToRegion(camera, size), durationMs);
    } else if (durationMs > 0) {
      map?.animateCamera(convertToNativeCamera(camera, size), { duration: durationMs });
    } else {
      map?.setCamera(convertToNativeCamera(camera, size));
    }
    setBearing(camera.bearing);
  }
  useImperativeHandle(ref, () => ({ setCamera }));

  function handleRegionChangeComplete(region: Region): void {
    const camera = convertFromRegion(region, size, bearing);
    setIdleCamera(camera);
    onCameraIdle(camera);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  return (
    <BearingContext value={bearing}>
      <NativeMapView
        ref={mapRef}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(initialCamera, size)}
        // MapKit has no "none": there, the tile layer replaces the base map.
        mapType={isMapKit ? 'standard' : 'none'}
        userInterfaceStyle={scheme}
        {...(isMapKit
          ? { cameraZoomRange: computeCameraZoomRange(size) }
          : { minZoomLevel: MIN_CAMERA_ZOOM, maxZoomLevel: MAX_CAMERA_ZOOM })}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={onReady}
        onPress={handlePress}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onUserGesture?.()}
        // MapKit does not report `isGesture`.
        onPanDrag={isMapKit && onUserGesture ? () => onUserGesture() : undefined}
        onDoublePress={isMapKit && onUserGesture ? () => onUserGesture() : undefined}
        onRegionChangeComplete={handleRegionChangeComplete}
      >
        <NativeTileLayer camera={idleCamera} onTileLoadingChange={onTileLoadingChange}>
          {children}
        </NativeTileLayer>
      </NativeMapView>
    </BearingContext>
  );
}
