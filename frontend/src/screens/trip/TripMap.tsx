import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { computeWorldSize, projectCoordinates } from '@vadrouille/domain/map/mercator';
import type { Route } from '@vadrouille/domain/routing/route';
import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import { getCoordinates, type TrackPoint } from '@vadrouille/domain/trails/track';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapLine } from '@/components/map/MapLine';
import type { CameraTarget, MapHandle } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { MAP_COLORS } from '@/theme/mapColors';

import { DatedStopMarker, StopMarker } from './StopMarker';
import { listRoutes, type TripLeg } from './useTripLegs';

const TRIP_FIT = { insets: { top: 28, right: 64, bottom: 44, left: 64 }, maxZoom: 15 };

/** Distances in points between two markers' centers, below which one's weather covers the other. */
const WEATHER_CLEARANCE = { x: 100, y: 28 };

interface TripMapProps {
  /** Must have a stop. */
  trip: Trip;
  legs: TripLeg[];
}

function computeTarget({ trip, legs }: TripMapProps): CameraTarget {
  const coordinates = [
    trip.stops.map(({ place }): TrackPoint => [place.lon, place.lat]),
    ...listRoutes(legs).map(({ geometry }) => geometry.coordinates),
  ];
  return { bbox: computeTrackBounds({ type: 'MultiLineString', coordinates }), ...TRIP_FIT };
}

function hasRoomForWeather({ stops }: Trip, place: SavedPlace, zoom: number): boolean {
  const worldSize = computeWorldSize(zoom);
  const center = projectCoordinates(place);
  return stops
    .filter((stop) => stop.place !== place)
    .map((stop) => projectCoordinates(stop.place))
    .every(
      ({ x, y }) =>
        Math.abs(x - center.x) * worldSize >= WEATHER_CLEARANCE.x ||
        Math.abs(y - center.y) * worldSize >= WEATHER_CLEARANCE.y,
    );
}

function LegLine({ route }: { route: Route }): ReactElement {
  const segments = useMemo(
    () => simplifyTrack([route.geometry.coordinates]).map((points) => points.map(getCoordinates)),
    [route],
  );
  return <MapLine segments={segments} color={MAP_COLORS.route} width={5} />;
}

export function TripMap(props: TripMapProps): ReactElement {
  const { trip, legs } = props;
  const { t } = useTranslation('tripScreen');
  const mapRef = useRef<MapHandle>(null);
  const [initialTarget] = useState(() => computeTarget(props));
  const [zoom, setZoom] = useState(0);

  const isLoading = legs.some(({ status }) => status === 'loading');
  const stopsKey = trip.stops.map(({ place }) => place.id).join();
  const fitTrip = useEffectEvent(() => mapRef.current?.moveCamera(computeTarget(props)));
  useEffect(() => fitTrip(), [stopsKey, isLoading]);

  return (
    <MapView
      ref={mapRef}
      label={t('map.label', { name: trip.name })}
      initialTarget={initialTarget}
      style={styles.map}
      onViewportChange={({ camera }) => setZoom(camera.zoom)}
    >
      {legs.map(({ to, route }) => route && <LegLine key={to.id} route={route} />)}
      {trip.stops.map(({ place, date }, index) =>
        date && hasRoomForWeather(trip, place, zoom) ? (
          <DatedStopMarker
            key={place.id}
            tripId={trip.id}
            date={date}
            place={place}
            number={index + 1}
          />
        ) : (
          <StopMarker key={place.id} place={place} number={index + 1} />
        ),
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: '30%' } });
