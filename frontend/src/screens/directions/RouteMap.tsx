import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Destination } from '@vadrouille/domain/navigation/navigation-plan';
import type { Route } from '@vadrouille/domain/routing/route';
import type { TrackPoint } from '@vadrouille/domain/trails/track';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import type { CameraTarget, MapHandle } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { RouteLayer } from '@/features/directions/RouteLayer';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { MAP_COLORS } from '@/theme/mapColors';

const ROUTE_FIT = { insets: { top: 32, right: 40, bottom: 48, left: 40 }, maxZoom: 16 };

interface RouteMapProps {
  origin: Coordinates | null;
  destination: Destination;
  route?: Route;
}

function computeTarget({ origin, destination, route }: RouteMapProps): CameraTarget {
  const ends = [origin ?? destination, destination].map(({ lon, lat }): TrackPoint => [lon, lat]);
  const coordinates = [ends, route?.geometry.coordinates ?? []];
  return { bbox: computeTrackBounds({ type: 'MultiLineString', coordinates }), ...ROUTE_FIT };
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const { origin, destination, route } = props;
  const { t } = useTranslation('directions');
  const mapRef = useRef<MapHandle>(null);

  const fitRoute = useEffectEvent(() => mapRef.current?.moveCamera(computeTarget(props)));
  useEffect(() => fitRoute(), [route, origin?.lon, origin?.lat]);

  return (
    <MapView
      ref={mapRef}
      label={t('mapLabel', { name: destination.name })}
      initialTarget={computeTarget(props)}
      style={styles.map}
    >
      <RouteLayer destination={destination} route={route} />
      {origin && (
        <MapMarker coordinates={origin} label={t('origin.marker')}>
          {/* A plain dot would read as the user's position. */}
          <Pin color={MAP_COLORS.route} diameter={24}>
            <Icon name="flag" size={14} tint={MAP_COLORS.outline} />
          </Pin>
        </MapMarker>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: '42%' } });
