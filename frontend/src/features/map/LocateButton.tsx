import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { MAP_BBOX } from '@vadrouille/domain/tiles/limits';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUserLocation } from '@/features/location/useUserLocation';
import { openAppSettings } from '@/services/openAppSettings';
import { showToast } from '@/services/toasts';

interface LocateButtonProps {
  onLocate: (coordinates: Coordinates) => void;
}

/** Asks for the permission if needed, then reports a fresh position or explains its absence. */
export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { status, coordinates, requestLocation } = useUserLocation();
  const [isRequesting, setIsRequesting] = useState(false);
  const isResultExpectedRef = useRef(false);
  const isBusy = isRequesting || status === 'locating';

  const reportResult = useEffectEvent(() => {
    if (coordinates && isInBoundingBox(coordinates, MAP_BBOX)) onLocate(coordinates);
    else if (coordinates) showToast({ message: t('locate.outside') });
    else if (status === 'unavailable') showToast({ message: t('locate.unavailable') });
    else if (status === 'denied') {
      showToast({
        message: t('locate.denied'),
        action: { label: t('common:actions.openSettings'), onPress: () => void openAppSettings() },
      });
    }
  });

  useEffect(() => {
    if (isBusy || !isResultExpectedRef.current) return;
    isResultExpectedRef.current = false;
    reportResult();
  });

  async function locateUser(): Promise<void> {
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
