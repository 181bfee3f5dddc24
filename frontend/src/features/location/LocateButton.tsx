import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { MAP_BBOX } from '@vadrouille/domain/tiles/limits';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { showToast } from '@/services/toasts';

import { usePreciseLocationAction } from './PreciseLocationBanner';
import { usePermissionAction } from './usePermissionAction';
import { useUserLocation } from './useUserLocation';

interface LocateButtonProps {
  onLocate: (coordinates: Coordinates) => void;
}

/** Requests the permission if needed, then reports a fresh position or explains its absence. */
export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation(['map', 'location']);
  const { status, latestCoordinates: coordinates, requestLocation } = useUserLocation();
  const { isApproximate } = useLocationAccess();
  const permissionAction = usePermissionAction(locateUser);
  const preciseLocationAction = usePreciseLocationAction();
  const [isRequesting, setIsRequesting] = useState(false);
  const isResultExpectedRef = useRef(false);
  const isBusy = isRequesting || status === 'locating';

  const reportResult = useEffectEvent(() => {
    if (isApproximate)
      showToast({ message: t('location:approximate.title'), action: preciseLocationAction });
    if (coordinates && isInBoundingBox(coordinates, MAP_BBOX)) onLocate(coordinates);
    else if (coordinates) showToast({ message: t('locate.outside') });
    else if (status === 'unavailable') showToast({ message: t('locate.unavailable') });
    else if (status === 'denied') {
      showToast({
        message: t('locate.denied'),
        action: permissionAction,
      });
    }
  });

  useEffect(() => {
    if (isBusy || !isResultExpectedRef.current) return;
    isResultExpectedRef.current = false;
    reportResult();
  });

  async function locateUser(): Promise<void> {
    if (isRequesting) return;
    setIsRequesting(true);
    await requestLocation();
    isResultExpectedRef.current = true;
    setIsRequesting(false);
  }

  return (
    <IconButton
      variant="surface"
      icon={isBusy ? 'location-searching' : 'my-location'}
      label={t('locate.label')}
      aria-busy={isBusy}
      onPress={() => void locateUser()}
    />
  );
}
