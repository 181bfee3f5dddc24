import { type ReactElement, useContext, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../mapTypes';
import { BearingContext, convertToLatLng } from './nativeCamera';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Time (ms) that a view is given to draw before Android stops taking a snapshot at every frame. */
const VIEW_TRACKING_DURATION_MS = 500;

export function NativeMarker({
  coordinates,
  label,
  appearanceKey = '',
  heading,
  zIndex = 1,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const bearing = useContext(BearingContext);
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(appearanceKey), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  // MapKit ignores `flat` and `rotation`, but draws the view live, so the view itself is rotated.
  const viewRotation = Platform.OS === 'ios' && heading !== undefined ? heading - bearing : 0;
  return (
    <Marker
      coordinate={convertToLatLng(coordinates)}
      anchor={CENTER_ANCHOR}
      flat={heading !== undefined}
      rotation={heading ?? 0}
      zIndex={zIndex}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      accessibilityLabel={label}
      stopPropagation={onPress !== undefined}
      onPress={onPress && (() => onPress())}
    >
      <View
        accessible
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
