import { type Camera, MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '@vadrouille/domain/map/camera';
import { useIsFocused } from 'expo-router';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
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
}: MapSurfaceProps): ReactElement | null {
  const { scheme } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const isFocused = useIsFocused();
  const [isReady, setIsReady] = useState(false);
  // MapKit ignores a camera's heading unless rotation, and with it the gesture, is enabled.
  const [isRotateEnabled, setIsRotateEnabled] = useState(false);
  const lastMoveRef = useRef<{ camera: Required<Camera>; durationMs: number }>(undefined);
  const [bearing, setBearing] = useState(0);
  const [idleCamera, setIdleCamera] = useState(initialCamera);
  const isMapKit = Platform.OS === 'ios';

  function setCamera(camera: Required<Camera>, durationMs: number): void {
    const map = mapRef.current;
    lastMoveRef.current = { camera, durationMs };
    if (isMapKit && camera.bearing !== 0 && !isRotateEnabled) {
      setIsRotateEnabled(true);
    } else if (isMapKit && camera.bearing === 0 && bearing === 0) {
      // On MapKit, a region gives an exact zoom where an altitude gives an estimate.
      map?.animateToRegion(convertToRegion(camera, size), durationMs);
    } else if (durationMs > 0) {
      map?.animateCamera(convertToNativeCamera(camera, size), { duration: durationMs });
    } else {
      map?.setCamera(convertToNativeCamera(camera, size));
    }
    setBearing(camera.bearing);
  }
  useImperativeHandle(ref, () => ({ setCamera }));

  const repeatLastMove = useEffectEvent(() => {
    if (lastMoveRef.current) setCamera(lastMoveRef.current.camera, lastMoveRef.current.durationMs);
  });
  useEffect(() => {
    if (!isRotateEnabled) return undefined;
    const frameId = requestAnimationFrame(() => repeatLastMove());
    return (): void => cancelAnimationFrame(frameId);
  }, [isRotateEnabled]);

  function handleReady(): void {
    setIsReady(true);
    onReady();
  }

  async function handleRegionChangeComplete(region: Region): Promise<void> {
    let idleBearing = bearing;
    if (isRotateEnabled) {
      const move = lastMoveRef.current;
      const nativeCamera = await mapRef.current?.getCamera().catch(() => undefined);
      if (move !== lastMoveRef.current) return;
      idleBearing = nativeCamera?.heading ?? bearing;
      setBearing(idleBearing);
    }
    const camera = convertFromRegion(region, size, idleBearing);
    setIdleCamera(camera);
    onCameraIdle(camera);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  // An Android map that leaves the screen before it is ready never draws its tiles or markers.
  if (!isMapKit && !isReady && !isFocused) return null;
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
        rotateEnabled={isRotateEnabled}
        pitchEnabled={false}
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleReady}
        onPress={handlePress}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onUserGesture?.()}
        // MapKit does not report `isGesture`.
        onPanDrag={isMapKit && onUserGesture ? () => onUserGesture() : undefined}
        onDoublePress={isMapKit && onUserGesture ? () => onUserGesture() : undefined}
        onRegionChangeComplete={(region) => void handleRegionChangeComplete(region)}
      >
        <NativeTileLayer camera={idleCamera} onTileLoadingChange={onTileLoadingChange}>
          {children}
        </NativeTileLayer>
      </NativeMapView>
    </BearingContext>
  );
}
