import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Destination } from '@vadrouille/domain/navigation/navigation-plan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PointPicker } from '@/components/map/PointPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RouteLayer } from '@/features/directions/RouteLayer';
import { usePermissionAction } from '@/features/location/usePermissionAction';
import { useUserLocation } from '@/features/location/useUserLocation';
import { MAP_COLORS } from '@/theme/mapColors';

const INITIAL_ZOOM = 12;

interface OriginPickerProps {
  destination: Destination;
  initialValue: Coordinates | null;
  /** Null selects the user's position. */
  onConfirm: (origin: Coordinates | null) => void;
  onClose: () => void;
}

export function OriginPicker({
  destination,
  initialValue,
  onConfirm,
  onClose,
}: OriginPickerProps): ReactElement {
  const { t } = useTranslation(['directions', 'common']);
  const { status, requestLocation } = useUserLocation();
  const [point, setPoint] = useState(initialValue);

  function selectUserPosition(): void {
    void requestLocation();
    onConfirm(null);
  }

  const recoveryActions = {
    denied: usePermissionAction(selectUserPosition),
    unavailable: { label: t('common:actions.retry'), onPress: selectUserPosition },
  };
  const footer = (
    <>
      {status === 'denied' || status === 'unavailable' ? (
        <Banner
          icon="location-off"
          message={t(`origin.${status}`)}
          action={recoveryActions[status]}
        />
      ) : (
        <Button
          variant="secondary"
          icon="my-location"
          label={t('origin.usePosition')}
          onPress={selectUserPosition}
        />
      )}
      <Button label={t('origin.confirm')} disabled={!point} onPress={() => onConfirm(point)} />
    </>
  );
  return (
    <Screen
      title={t('origin.title')}
      fullWidth
      header={
        <ScreenHeader title={t('origin.title')} subtitle={t('origin.hint')} onClose={onClose} />
      }
      footer={footer}
    >
      <PointPicker
        label={t('origin.mapLabel')}
        value={point}
        onChange={setPoint}
        initialTarget={{ center: destination, zoom: INITIAL_ZOOM }}
        pinIcon="trip-origin"
        pinColor={MAP_COLORS.route}
        style={styles.picker}
      >
        <RouteLayer destination={destination} />
      </PointPicker>
    </Screen>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
