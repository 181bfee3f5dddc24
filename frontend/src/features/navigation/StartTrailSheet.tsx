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
import { useTrailQuery } from '@/features/trails/trailQueries';
import { useIsOnline } from '@/services/connectivity';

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
        disabled={!trail}
        loading={isStarting}
        onPress={() => trail && startNavigation({ kind: 'trail', destination, trail, isReversed })}
      />
    </>
  );
  return (
    <Sheet visible title={t('trail.direction')} onClose={onClose} footer={footer}>
      {trail && (
        <TrailDirectionList trail={trail} isReversed={isReversed} onChange={setIsReversed} />
      )}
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
