import { Marker } from 'maplibre-gl';
import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { radii } from '@/theme/metrics';

import type { MapMarkerProps } from '../mapTypes';
import { useMapLibre } from './MapLibreContext';

export function WebMarker({
  coordinates: { lon, lat },
  label,
  heading,
  zIndex = 1,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const map = useMapLibre();
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  const isPressable = onPress !== undefined;

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]);
    marker.setRotation(heading).setRotationAlignment(heading === undefined ? 'viewport' : 'map');
  }, [marker, lon, lat, heading]);

  useLayoutEffect(() => {
    const { style } = marker.getElement();
    style.setProperty('z-index', String(zIndex));
    style.setProperty('pointer-events', isPressable ? 'inherit' : 'none');
  }, [marker, zIndex, isPressable]);

  useLayoutEffect(() => {
    const element = marker.addTo(map).getElement();
    // MapLibre labels its element as a button, which would nest the one inside it.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, marker]);

  const isDraggable = onDragEnd !== undefined;
  const handleDragEnd = useEffectEvent(() => {
    const target = marker.getLngLat();
    // `coordinates` decides where the marker is, also when the parent rejects the move.
    marker.setLngLat([lon, lat]);
    onDragEnd?.({ lon: target.lng, lat: target.lat });
  });
  useLayoutEffect(() => {
    if (!isDraggable) return undefined;
    const subscription = marker.setDraggable(true).on('dragend', () => handleDragEnd());
    return (): void => {
      subscription.unsubscribe();
      marker.setDraggable(false);
    };
  }, [marker, isDraggable]);

  return createPortal(
    onPress ? (
      <PressableScale
        aria-label={label}
        onPress={() => onPress()}
        style={{ borderRadius: radii.pill }}
      >
        {children}
      </PressableScale>
    ) : (
      <View role="img" aria-label={label} aria-hidden={label === undefined}>
        {children}
      </View>
    ),
    marker.getElement(),
  );
}
