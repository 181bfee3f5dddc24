import { computeBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { Trail } from '@vadrouille/domain/trails/trail';
import type { WalkWaypoint } from '@vadrouille/domain/walks/walk-geometry';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import type { MapHandle } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { CategoryPin, Pin } from '@/components/map/Pin';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LocateButton } from '@/features/location/LocateButton';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { TrackLayer } from '@/features/trails/TrackLayer';
import { showToast } from '@/services/toasts';
import { MAP_COLORS } from '@/theme/mapColors';
import { spacing } from '@/theme/metrics';

const PLACE_ZOOM = 12;
/** Keeps the pins of a track inside the map, and clear of its buttons and credit. */
const TRACK_FIT = { insets: { top: 24, right: 72, bottom: 44, left: 40 }, maxZoom: 16 };

interface PlaceMapProps {
  place: Pick<PlaceSummary, 'name' | 'category' | 'lat' | 'lon'>;
  trail?: Trail;
  /** Those of a private walk. */
  waypoints?: readonly WalkWaypoint[];
  isInteractive: boolean;
  bottomInset?: number;
  /** Additional markers. */
  children?: ReactNode;
}

/** Fills its parent with a map centered on `place`, or fitted to its `trail`. */
export function PlaceMap({
  place,
  trail,
  waypoints,
  children,
  ...mapProps
}: PlaceMapProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const bbox = useMemo(() => {
    if (trail) return computeTrackBounds(trail.track);
    return waypoints && computeBoundingBox(waypoints.map(({ lon, lat }) => [lon, lat]));
  }, [trail, waypoints]);
  const mapRef = useRef<MapHandle>(null);
  const target = bbox ? { bbox, ...TRACK_FIT } : { center: place, zoom: PLACE_ZOOM };
  // Larger pins would hide the track of a preview.
  const hasSmallPins = trail !== undefined && !mapProps.isInteractive;
  return (
    <View style={styles.container}>
      {mapProps.isInteractive && (
        <View style={styles.buttons}>
          <IconButton
            variant="surface"
            icon={trail ? 'route' : 'place'}
            label={t(trail ? 'place.showTrail' : 'place.showPlace')}
            onPress={() => mapRef.current?.moveCamera(target)}
          />
          <LocateButton onLocate={(center) => mapRef.current?.moveCamera({ center })} />
          <ZoomButtons mapRef={mapRef} />
        </View>
      )}
      <MapView
        {...mapProps}
        ref={mapRef}
        key={(bbox ?? [place.lon, place.lat]).join()}
        label={t('place.label', { name: place.name })}
        initialTarget={target}
        style={StyleSheet.absoluteFill}
      >
        {trail && <TrackLayer trail={trail} />}
        {waypoints?.map(({ name, ...coordinates }, index) => (
          <MapMarker
            key={index}
            coordinates={coordinates}
            label={name}
            onPress={name ? (): void => showToast({ message: name }) : undefined}
          >
            <Pin color={MAP_COLORS.route} diameter={hasSmallPins ? 12 : 24}>
              {!hasSmallPins && <Icon name="flag" size={14} tint={MAP_COLORS.outline} />}
            </Pin>
          </MapMarker>
        ))}
        {!bbox && (
          <MapMarker coordinates={place} label={t(`common:category.${place.category}`)}>
            <CategoryPin category={place.category} />
          </MapMarker>
        )}
        {children}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.sm, zIndex: 1, gap: spacing.sm },
});
