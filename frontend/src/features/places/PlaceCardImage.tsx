import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TrailSketch } from '@/features/trails/TrailSketch';

import { PlaceImage } from './PlaceImage';

type PlaceCardImageProps = ComponentProps<typeof PlaceImage> & { place: PlaceSummary };

/** A hike shows its own outline and profile, over its photo if it has one. */
export function PlaceCardImage(props: PlaceCardImageProps): ReactElement {
  const { place, style } = props;
  if (!place.trail?.outline) return <PlaceImage {...props} />;
  return (
    <TrailSketch
      outline={place.trail.outline}
      profileOutline={place.trail.profileOutline}
      backdrop={
        place.thumbnailUrl ? <PlaceImage {...props} style={StyleSheet.absoluteFill} /> : undefined
      }
      style={style}
    />
  );
}
