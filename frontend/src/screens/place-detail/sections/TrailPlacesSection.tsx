import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { openPlace } from '@/features/places/placeNavigation';
import { useTrailPlacesQuery } from '@/features/trails/trailQueries';
import { useFormatters } from '@/i18n/useFormatters';
import { CATEGORY_ICONS } from '@/theme/categories';
import { radii } from '@/theme/metrics';

const COLLAPSED_PLACE_COUNT = 5;
const START_RADIUS_KM = 0.1;

export function TrailPlacesSection({ placeId }: { placeId: string }): ReactElement | null {
  const { t } = useTranslation(['trails', 'common']);
  const { formatTrackDistance } = useFormatters();
  const { data: page, isError, refetch } = useTrailPlacesQuery(placeId);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!page) {
    return (
      <Section title={t('places.title')}>
        {isError ? (
          <RetryBanner message={t('places.loadFailed')} onRetry={() => void refetch()} />
        ) : (
          <Skeleton height={66} radius={radii.lg} />
        )}
      </Section>
    );
  }
  if (page.items.length === 0) return null;

  const places = isExpanded ? page.items : page.items.slice(0, COLLAPSED_PLACE_COUNT);
  return (
    <Section title={t('places.title')}>
      <ListGroup>
        {places.map(({ id, name, category, trackDistanceKm }) => (
          <ListRow
            key={id}
            icon={CATEGORY_ICONS[category]}
            label={name}
            description={t(
              trackDistanceKm < START_RADIUS_KM ? 'places.atStart' : 'places.position',
              {
                category: t(`common:category.${category}`),
                distance: formatTrackDistance(trackDistanceKm),
              },
            )}
            onPress={() => openPlace(id)}
          />
        ))}
        {places.length < page.items.length && (
          <Button
            variant="text"
            label={t('places.showAll', { placeCount: page.items.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
