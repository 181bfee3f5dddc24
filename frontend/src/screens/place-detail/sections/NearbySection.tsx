import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryBanner } from '@/components/ui/RetryBanner';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PlaceCardList } from '@/features/places/PlaceCardList';
import { PlaceCardSkeleton } from '@/features/places/PlaceCardSkeleton';
import { useNearbyQuery } from '@/features/places/placeQueries';

export function NearbySection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const { data: page, isError, refetch } = useNearbyQuery(place.id);

  if (!page) {
    return (
      <Section title={t('nearby.title')}>
        {isError ? (
          <RetryBanner message={t('errors.nearby')} onRetry={() => void refetch()} />
        ) : (
          <PlaceCardSkeleton />
        )}
      </Section>
    );
  }
  if (page.items.length === 0) return null;

  // The server ranks by popularity and distance combined.
  const nearestFirst = [...page.items].sort(
    (left, right) => (left.distanceKm ?? 0) - (right.distanceKm ?? 0),
  );
  return (
    <Section title={t('nearby.title')}>
      <PlaceCardList places={nearestFirst} />
      <Text variant="caption" color="textSecondary">
        {t('nearby.subtitle')}
      </Text>
    </Section>
  );
}
