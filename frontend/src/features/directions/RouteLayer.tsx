import type { RoutePlan } from '@vadrouille/domain/navigation/navigation-plan';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { type ReactElement, useMemo } from 'react';

import { MapLine } from '@/components/map/MapLine';
import { MapMarker } from '@/components/map/MapMarker';
import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { MAP_COLORS } from '@/theme/mapColors';

interface RouteLayerProps {
  destination: RoutePlan['destination'];
  route?: RoutePlan['route'];
}

/** Draws `destination`, and the route to it if there is one, in the parent `MapView`. */
export function RouteLayer({ destination, route }: RouteLayerProps): ReactElement {
  const segments = useMemo(
    () => (route ? [route.geometry.coordinates.map(getCoordinates)] : []),
    [route],
  );
  return (
    <>
      <MapLine segments={segments} color={MAP_COLORS.route} width={6} />
      <MapMarker coordinates={destination} label={destination.name}>
        <Pin color={MAP_COLORS.track}>
          <Icon name="sports-score" size={20} tint={MAP_COLORS.outline} />
        </Pin>
      </MapMarker>
    </>
  );
}
