import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CREDIT_HEIGHT } from '@/components/map/MapCredit';
import type { MapHandle } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { Chip } from '@/components/ui/Chip';
import { useRecordingSession } from '@/features/recording/useRecording';
import { usePositionSource } from '@/services/location/positionSource';
import { spacing } from '@/theme/metrics';

import { RecordedTrackLayer } from './RecordedTrackLayer';

const FOLLOW_ZOOM = 16;

/** Follows the position, or else shows the end of the track. */
export function RecordingMap(): ReactElement {
  const { t } = useTranslation(['recording', 'navigation']);
  const mapRef = useRef<MapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const fix = useStore(usePositionSource().store, (state) => state.fix);
  const end = useStore(useRecordingSession().store, ({ track }) => track.segments.at(-1)?.at(-1));
  const center: Coordinates | undefined = fix ?? end;

  useEffect(() => {
    if (isFollowing && center) mapRef.current?.moveCamera({ center, zoom: FOLLOW_ZOOM });
  }, [isFollowing, center]);

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        label={t('mapLabel')}
        onUserGesture={() => setIsFollowing(false)}
        style={StyleSheet.absoluteFill}
      >
        <RecordedTrackLayer />
      </MapView>
      {!isFollowing && center && (
        <Chip
          selected
          role="button"
          icon="navigation"
          label={t('navigation:recenter')}
          onPress={() => setIsFollowing(true)}
          style={styles.recenterButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  recenterButton: { position: 'absolute', bottom: CREDIT_HEIGHT + spacing.xs, left: spacing.md },
});
