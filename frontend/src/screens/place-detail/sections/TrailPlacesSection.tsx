import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryBanner } from '@/components/ui/RetryBanner';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWaypoints } from '@/features/trail-guide/useWaypoints';
import { START_RADIUS_KM, WaypointList } from '@/features/trail-guide/WaypointList';
import { useTrailAmenitiesQuery, useTrailPlacesQuery } from '@/features/trails/trailQueries';
import { useIsOnline } from '@/services/connectivity';
import { radii } from '@/theme/metrics';

export function TrailPlacesSection({ placeId }: { placeId: string }): ReactElement | null {
  const { t } = useTranslation('trails');
  const isOnline = useIsOnline();
  const places = useTrailPlacesQuery(placeId);
  const amenities = useTrailAmenitiesQuery(placeId);
  // Good to know lists the amenities of the start.
  const waypoints = useWaypoints(
    places.data?.items,
    amenities.data?.items.filter(({ trackDistanceKm }) => trackDistanceKm >= START_RADIUS_KM),
  );
  const isLoading = places.isPending || amenities.isPending;
  // A region that an older release saved has no amenities.
  const hasFailed =
    (places.isError && !places.data) || (amenities.isError && !amenities.data && isOnline);

  if (!isLoading && !hasFailed && waypoints.length === 0) return null;
  return (
    <Section title={t('places.title')}>
      {waypoints.length > 0 && <WaypointList waypoints={waypoints} />}
      {waypoints.length === 0 && !hasFailed && <Skeleton height={66} radius={radii.lg} />}
      {hasFailed && (
        <RetryBanner
          message={t('places.loadFailed')}
          onRetry={() => void Promise.all([places.refetch(), amenities.refetch()])}
        />
      )}
    </Section>
  );
}
