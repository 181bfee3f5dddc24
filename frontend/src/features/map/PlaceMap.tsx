import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import { MapView } from '@/components/map/MapView';
import { CategoryPin } from '@/components/map/Pin';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { useUserLocation } from '@/features/location/useUserLocation';

const PLACE_ZOOM = 12;

interface PlaceMapProps {
  place: Pick<PlaceSummary, 'name' | 'category' | 'lat' | 'lon'>;
  isInteractive: boolean;
  bottomInset?: number;
}

/** Fills its parent with a map centered on `place`. */
export function PlaceMap({ place, ...mapProps }: PlaceMapProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const userPosition = useUserLocation().coordinates;
  return (
    <MapView
      {...mapProps}
      key={`${place.lon},${place.lat}`}
      label={t('place.label', { name: place.name })}
      initialTarget={{ center: place, zoom: PLACE_ZOOM }}
      style={StyleSheet.absoluteFill}
    >
      <MapMarker coordinates={place} label={t(`common:category.${place.category}`)}>
        <CategoryPin category={place.category} />
      </MapMarker>
      {userPosition && <UserPositionMarker coordinates={userPosition} />}
    </MapView>
  );
}
