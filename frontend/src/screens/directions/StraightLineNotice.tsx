import { useQuery } from '@tanstack/react-query';
import { computeBearingDeg } from '@vadrouille/domain/geo/bearing';
import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import type { TravelMode } from '@vadrouille/domain/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { getCompassPoint } from '@/features/location/compassPoint';
import { useUserLocation } from '@/features/location/useUserLocation';
import { useFormatters } from '@/i18n/useFormatters';
import { findRecentRoute, type RouteEnds } from '@/services/offline/recentRoutes';

interface StraightLineNoticeProps extends RouteEnds {
  mode: TravelMode;
  isOriginPicked: boolean;
  onModeChange: (mode: TravelMode) => void;
}

/** The distance and bearing of `to`, for when neither the server nor the device has a route. */
export function StraightLineNotice({
  from,
  to,
  mode,
  isOriginPicked,
  onModeChange,
}: StraightLineNoticeProps): ReactElement {
  const { t } = useTranslation(['directions', 'navigation']);
  const { formatDistance } = useFormatters();
  const { requestLocation } = useUserLocation();
  const otherMode = mode === 'car' ? 'walk' : 'car';
  const { data: otherRoute } = useQuery({
    queryKey: ['recentRoute', from, to, otherMode],
    queryFn: () => findRecentRoute({ from, to }, otherMode),
    staleTime: 0,
  });
  const bearingDeg = computeBearingDeg(from, to);
  return (
    <>
      <Banner
        tone="warning"
        icon="explore"
        title={t('straightLine.title', {
          distance: formatDistance(computeDistanceM(from, to) / 1000),
          direction: t(`navigation:compass.${getCompassPoint(bearingDeg)}`),
          bearing: Math.round(bearingDeg) % 360,
        })}
        message={t('straightLine.message')}
      />
      {otherRoute && (
        <Button
          variant="secondary"
          icon="history"
          label={t(`reused.${otherMode}`)}
          onPress={() => onModeChange(otherMode)}
        />
      )}
      {!isOriginPicked && (
        <Button
          variant="text"
          icon="my-location"
          label={t('straightLine.refresh')}
          onPress={() => void requestLocation()}
        />
      )}
    </>
  );
}
