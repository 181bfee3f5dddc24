import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';

import { MapMarker } from './MapMarker';
import type { MapMarkerProps } from './mapTypes';

export interface MovingMarkerHandle {
  /** Null hides the marker. */
  setCoordinates: (coordinates: Coordinates | null) => void;
}

interface MovingMarkerProps extends Omit<MapMarkerProps, 'coordinates'> {
  ref: Ref<MovingMarkerHandle>;
}

/** A marker positioned through its ref: a move renders neither the screen nor the map again. */
export function MovingMarker({ ref, ...markerProps }: MovingMarkerProps): ReactElement | null {
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);
  useImperativeHandle(ref, () => ({ setCoordinates }), []);
  return coordinates && <MapMarker {...markerProps} coordinates={coordinates} />;
}
