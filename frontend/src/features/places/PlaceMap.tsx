import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import type { MapHandle } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { CategoryPin } from '@/components/map/Pin';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { IconButton } from '@/components/ui/IconButton';
import { LocateButton } from '@/features/location/LocateButton';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { TrackLayer } from '@/features/trails/TrackLayer';
import { spacing } from '@/theme/metrics';

const PLACE_ZOOM = 12;
/** Keeps the pins of a track inside the map, and clear of its buttons and credit. */
const TRACK_FIT = { insets: { top: 24, right: 72, bottom: 44, left: 40 }, maxZoom: 16 };

interface PlaceMapProps {
  place: Pick<PlaceSummary, 'name' | 'category' | 'lat' | 'lon'>;
  trail?: Trail;
  isInteractive: boolean;
  bottomInset?: number;
  /** Additional markers. */
  children?: ReactNode;
}

/** Fills its parent with a map centered on `place`, or fitted to its `trail`. */
export function PlaceMap({ place, trail, children, ...mapProps }: PlaceMapProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const bbox = useMemo(() => trail && computeTrackBounds(trail.track), [trail]);
  const mapRef = useRef<MapHandle>(null);
  const target = bbox ? { bbox, ...TRACK_FIT } : { center: place, zoom: PLACE_ZOOM };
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
        {trail ? (
          <TrackLayer trail={trail} />
        ) : (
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
