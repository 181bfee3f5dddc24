import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TrailSketch } from '@/features/trails/TrailSketch';

import { PlaceImage } from './PlaceImage';

interface PlaceCardImageProps {
  place: PlaceSummary;
  style: StyleProp<ViewStyle>;
}

/** A hike shows its own outline and profile, over its photo if it has one. */
export function PlaceCardImage({ place, style }: PlaceCardImageProps): ReactElement {
  if (!place.trail?.outline) return <PlaceImage place={place} style={style} />;
  return (
    <TrailSketch
      outline={place.trail.outline}
      profileOutline={place.trail.profileOutline}
      backdrop={place.thumbnailUrl ? <PlaceImage place={place} style={StyleSheet.absoluteFill} /> : undefined}
      style={style}
    />
  );
}
