import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MAP_COLORS } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';

import { MapMarker } from './MapMarker';
import { Pin } from './Pin';

interface UserPositionMarkerProps {
  coordinates: Coordinates;
  /** Degrees clockwise from north. */
  heading?: number;
}

/** A dot under the other markers, so that they stay pressable, or an arrow over them. */
export function UserPositionMarker({
  coordinates,
  heading,
}: UserPositionMarkerProps): ReactElement {
  const { t } = useTranslation('map');
  const hasHeading = heading !== undefined;
  return (
    <MapMarker
      coordinates={coordinates}
      heading={heading}
      label={t('userPosition')}
      appearanceKey={hasHeading ? 'arrow' : 'dot'}
      zIndex={hasHeading ? 10 : 0}
    >
      <View style={styles.halo}>
        <Pin color={MAP_COLORS.userPosition} diameter={hasHeading ? 34 : 18}>
          {hasHeading && <Icon name="navigation" size={20} tint={MAP_COLORS.outline} />}
        </Pin>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radii.pill, backgroundColor: MAP_COLORS.userPositionHalo },
});
