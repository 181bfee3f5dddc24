import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { createDestination } from '@/features/directions/createDestination';
import { useTrailAmenitiesQuery, useTrailQuery } from '@/features/trails/trailQueries';
import { useIsOnline } from '@/services/connectivity';

import { RecordGuidanceSwitch } from './RecordGuidanceSwitch';
import { StartNotice } from './StartNotice';
import { TrailDirectionList } from './TrailDirectionList';
import { useNavigationStart } from './useNavigationStart';

interface StartTrailSheetProps {
  place: PlaceSummary;
  onClose: () => void;
}

export function StartTrailSheet({ place, onClose }: StartTrailSheetProps): ReactElement {
  const { t } = useTranslation(['navigation', 'directions', 'trails']);
  const isOnline = useIsOnline();
  const { data: trail, isPending, isLoadingError, refetch } = useTrailQuery(place.id);
  // The walk can start without them, once a first request has failed.
  const { data: amenities, isLoading, failureCount } = useTrailAmenitiesQuery(place.id);
  const [isReversed, setIsReversed] = useState(false);
  const { startNavigation, isStarting, failure } = useNavigationStart(() => {
    onClose();
    router.push('/navigation');
  });
  const destination = createDestination(place, trail);

  const footer = (
    <>
      <StartNotice failure={failure} />
      <Button
        icon="navigation"
        label={t('directions:start')}
        disabled={!trail || (isLoading && failureCount === 0)}
        loading={isStarting}
        onPress={() =>
          trail &&
          startNavigation({
            kind: 'trail',
            destination,
            trail,
            isReversed,
            amenities: amenities?.items,
          })
        }
      />
    </>
  );
  return (
    <Sheet visible title={t('trail.direction')} onClose={onClose} footer={footer}>
      {trail && (
        <TrailDirectionList trail={trail} isReversed={isReversed} onChange={setIsReversed} />
      )}
      {trail && <RecordGuidanceSwitch />}
      {trail?.isDemo && <Banner tone="warning" icon="science" message={t('trails:notes.demo')} />}
      {isPending && <Skeleton height={120} />}
      {isLoadingError && (
        <RetryBanner
          message={t(isOnline ? 'trails:loadFailed' : 'trails:unavailableOffline')}
          onRetry={() => void refetch()}
        />
      )}
    </Sheet>
  );
}
