import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PointPicker } from '@/components/map/PointPicker';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { TrackLayer } from '@/features/trails/TrackLayer';
import { MAP_COLORS } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';

const PLACE_ZOOM = 14;
const TRACK_INSETS = { top: 24, right: 64, bottom: 32, left: 24 };

interface DangerPickerProps {
  /** With `trail`, it frames the map while `value` is null. */
  place: Coordinates;
  trail?: Trail;
  value: Coordinates | null;
  onChange: (position: Coordinates) => void;
}

export function DangerPicker({ place, trail, ...pickerProps }: DangerPickerProps): ReactElement {
  const { t } = useTranslation('dangers');
  const [initialTarget] = useState(() =>
    trail
      ? { bbox: computeTrackBounds(trail.track), insets: TRACK_INSETS }
      : { center: place, zoom: PLACE_ZOOM },
  );
  return (
    <PointPicker
      {...pickerProps}
      label={t('form.map')}
      initialTarget={initialTarget}
      pinIcon="warning"
      pinColor={MAP_COLORS.danger}
      style={styles.map}
    >
      {trail && <TrackLayer trail={trail} />}
    </PointPicker>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radii.lg } });
