import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { IconName } from '@/theme/icons';
import { MAP_COLORS } from '@/theme/mapColors';
import { spacing } from '@/theme/metrics';

import { MapMarker } from './MapMarker';
import type { CameraTarget, MapHandle } from './mapTypes';
import { MapView } from './MapView';
import { Pin } from './Pin';
import { ZoomButtons } from './ZoomButtons';

const POINT_ZOOM = 15;

interface PointPickerProps {
  label: string;
  /** The camera moves to a value that was not picked on the map, such as the user's position. */
  value: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
  /** The camera target while `value` is null. */
  initialTarget?: CameraTarget;
  pinIcon?: IconName;
  pinColor?: string;
  /** Must give the picker a size. */
  style?: StyleProp<ViewStyle>;
  /** Other markers and lines. */
  children?: ReactNode;
}

/** A press places the pin. With a keyboard or a screen reader, a button places it at the center. */
export function PointPicker({
  label,
  value,
  onChange,
  initialTarget,
  pinIcon = 'place',
  pinColor = MAP_COLORS.cluster,
  style,
  children,
}: PointPickerProps): ReactElement {
  const { t } = useTranslation('map');
  const mapRef = useRef<MapHandle>(null);
  const centerRef = useRef<Coordinates>(null);
  const pickedRef = useRef(value);

  useEffect(() => {
    const picked = pickedRef.current;
    if (!value || (value.lon === picked?.lon && value.lat === picked.lat)) return;
    pickedRef.current = value;
    mapRef.current?.moveCamera({ center: value, zoom: POINT_ZOOM });
  }, [value]);

  function pickPoint(coordinates: Coordinates): void {
    pickedRef.current = coordinates;
    onChange(coordinates);
  }

  return (
    <View style={[styles.container, style]}>
      <MapView
        ref={mapRef}
        label={label}
        initialTarget={value ? { center: value, zoom: POINT_ZOOM } : initialTarget}
        onViewportChange={({ camera }) => (centerRef.current = camera.center)}
        onPress={pickPoint}
        style={StyleSheet.absoluteFill}
      >
        {children}
        {value && (
          <MapMarker
            coordinates={value}
            label={t('picker.pin')}
            appearanceKey={`${pinIcon} ${pinColor}`}
            zIndex={2}
          >
            <Pin color={pinColor}>
              <Icon name={pinIcon} size={18} tint={MAP_COLORS.outline} />
            </Pin>
          </MapMarker>
        )}
      </MapView>
      <View style={styles.buttons}>
        <ZoomButtons mapRef={mapRef} />
        <IconButton
          variant="surface"
          icon="pin-drop"
          label={t('picker.pickCenter')}
          onPress={() => centerRef.current && pickPoint(centerRef.current)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 220, overflow: 'hidden' },
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.xs },
});
