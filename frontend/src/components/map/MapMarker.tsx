import type { ReactElement } from 'react';

import { useParentRenderer } from './MapRendererContext';
import type { MapMarkerProps } from './mapTypes';

/** Draws its child view at a position of the parent `MapView`. */
export function MapMarker(props: MapMarkerProps): ReactElement {
  const { Marker } = useParentRenderer();
  return <Marker {...props} />;
}
