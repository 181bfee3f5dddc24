import { TRAIL_ENDPOINTS } from '@vadrouille/domain/api/trails';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Section } from '@/components/ui/Section';
import { PlaceCard } from '@/features/places/PlaceCard';
import { useApiQuery } from '@/services/api/useApiQuery';
import { useIsOnline } from '@/services/connectivity';

const COLLAPSED_HIKE_COUNT = 2;

/** Most places have no hike, so the section takes no room until it has one. */
export function PlaceHikesSection({ placeId }: { placeId: string }): ReactElement | null {
  const { t } = useTranslation('trails');
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data, isError, refetch } = useApiQuery(TRAIL_ENDPOINTS.listPlaceHikes, {
    params: { id: placeId },
  });

  if (!data && isError && isOnline) {
    return <RetryBanner message={t('placeHikes.loadFailed')} onRetry={() => void refetch()} />;
  }
  if (!data?.items.length) return null;
  const hikes = isExpanded ? data.items : data.items.slice(0, COLLAPSED_HIKE_COUNT);
  return (
    <Section title={t('placeHikes.title')}>
      {hikes.map((hike) => (
        <PlaceCard key={hike.id} place={hike} />
      ))}
      {hikes.length < data.items.length && (
        <Button
          variant="text"
          label={t('showMore', { count: data.items.length - hikes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
