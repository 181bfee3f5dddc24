import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Route } from '@vadrouille/domain/routing/route';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapLine } from '@/components/map/MapLine';
import { PointPicker } from '@/components/map/PointPicker';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { TrackLayer } from '@/features/trails/TrackLayer';
import { MAP_COLORS } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';

const PLACE_ZOOM = 14;
const TRACK_INSETS = { top: 24, right: 64, bottom: 32, left: 24 };

interface DangerPickerProps {
  /** With `trail` or `route`, it frames the map while `value` is null. */
  place: Coordinates;
  trail?: Trail;
  route?: Route;
  value: Coordinates | null;
  onChange: (position: Coordinates) => void;
}

export function DangerPicker({
  place,
  trail,
  route,
  ...pickerProps
}: DangerPickerProps): ReactElement {
  const { t } = useTranslation('dangers');
  const geometry = trail?.track ?? route?.geometry;
  const routeSegments = useMemo(
    () => route && [route.geometry.coordinates.map(getCoordinates)],
    [route],
  );
  const [initialTarget] = useState(() =>
    geometry
      ? { bbox: computeTrackBounds(geometry), insets: TRACK_INSETS }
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
      {routeSegments && <MapLine segments={routeSegments} color={MAP_COLORS.route} />}
    </PointPicker>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radii.lg } });
