import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../mapTypes';
import { BearingContext, convertFromLatLng, convertToLatLng } from './nativeCamera';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Delays (ms) of Android's snapshots of a changed view. The second allows for a late icon font. */
const REDRAW_DELAYS_MS = [0, 500];

export function NativeMarker({
  coordinates,
  label,
  appearanceKey = '',
  heading,
  zIndex = 1,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const bearing = useContext(BearingContext);
  const markerRef = useRef<MapMarker>(null);
  // `tracksViewChanges` takes a snapshot only after a change of size or of a prop of the marker.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const timers = REDRAW_DELAYS_MS.map((delayMs) =>
      setTimeout(() => markerRef.current?.redraw(), delayMs),
    );
    return (): void => timers.forEach(clearTimeout);
  }, [appearanceKey, label]);

  // MapKit ignores `flat` and `rotation`, but draws the view live, so the view itself is rotated.
  const viewRotation = Platform.OS === 'ios' && heading !== undefined ? heading - bearing : 0;
  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      anchor={CENTER_ANCHOR}
      flat={heading !== undefined}
      rotation={heading ?? 0}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessibilityLabel={label}
      stopPropagation={onPress !== undefined}
      onPress={onPress && (() => onPress())}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      <View
        accessible={label !== undefined}
        aria-hidden={label === undefined}
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={label}
        onAccessibilityTap={onPress}
        collapsable={false}
      >
        <View style={{ transform: [{ rotate: `${viewRotation}deg` }] }}>{children}</View>
      </View>
    </Marker>
  );
}
