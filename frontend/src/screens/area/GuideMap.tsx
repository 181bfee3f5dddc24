import { computeBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import type { MapHandle } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { CategoryPin } from '@/components/map/Pin';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { LocateButton } from '@/features/location/LocateButton';
import { openPlace } from '@/features/places/placeNavigation';
import { spacing } from '@/theme/metrics';

/** Keeps the pins inside the map, and clear of its buttons and credit. */
const PLACES_FIT = { insets: { top: 28, right: 68, bottom: 48, left: 28 }, maxZoom: 13 };

interface GuideMapProps {
  areaName: string;
  /** Best first. It must not be empty. The camera moves when its identity changes. */
  places: readonly PlaceSummary[];
  isInteractive: boolean;
}

/** Fills its parent with a map fitted to `places`. */
export function GuideMap({ areaName, places, isInteractive }: GuideMapProps): ReactElement {
  const { t } = useTranslation('area');
  const mapRef = useRef<MapHandle>(null);
  const target = useMemo(
    () => ({ bbox: computeBoundingBox(places.map(({ lon, lat }) => [lon, lat])), ...PLACES_FIT }),
    [places],
  );
  useEffect(() => mapRef.current?.moveCamera(target), [target]);
  return (
    <View style={styles.container}>
      {isInteractive && (
        <View style={styles.buttons}>
          <LocateButton onLocate={(center) => mapRef.current?.moveCamera({ center })} />
          <ZoomButtons mapRef={mapRef} />
        </View>
      )}
      <MapView
        ref={mapRef}
        label={t('mapLabel', { name: areaName })}
        initialTarget={target}
        isInteractive={isInteractive}
        style={StyleSheet.absoluteFill}
      >
        {places.map((place, index) => (
          <MapMarker
            key={place.id}
            coordinates={place}
            zIndex={places.length - index}
            {...(isInteractive && { label: place.name, onPress: (): void => openPlace(place.id) })}
          >
            <CategoryPin category={place.category} />
          </MapMarker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.sm, zIndex: 1, gap: spacing.sm },
});
