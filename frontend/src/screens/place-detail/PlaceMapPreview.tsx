import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { PlaceMap } from '@/features/places/PlaceMap';
import { useWalkWaypoints } from '@/features/walks/useWalkQuery';

import { MapPreviewFrame } from './MapPreviewFrame';

interface PlaceMapPreviewProps {
  place: PlaceSummary;
  trail?: Trail;
  style?: StyleProp<ViewStyle>;
  /** Additional markers. */
  children?: ReactNode;
}

export function PlaceMapPreview({ place, style, ...mapProps }: PlaceMapPreviewProps): ReactElement {
  const waypoints = useWalkWaypoints(place.id);
  return (
    <MapPreviewFrame
      style={style}
      onOpen={() => router.push({ pathname: '/place/[id]/map', params: { id: place.id } })}
    >
      <PlaceMap {...mapProps} place={place} waypoints={waypoints} isInteractive={false} />
    </MapPreviewFrame>
  );
}
