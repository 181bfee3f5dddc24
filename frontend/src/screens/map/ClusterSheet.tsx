import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { Cluster } from '@vadrouille/domain/map/clusters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Sheet } from '@/components/ui/Sheet';
import { buildPlaceQueryParams } from '@/features/filters/placeQueryParams';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { PlaceCardList } from '@/features/places/PlaceCardList';
import { PlaceCardSkeleton } from '@/features/places/PlaceCardSkeleton';
import { usePagedQuery } from '@/services/api/usePagedQuery';

/** About 1 cm. The API rejects a box without area. */
const BBOX_MARGIN_DEGREES = 1e-7;

interface ClusterSheetProps {
  cluster: Cluster;
  /** True when the map that shows `cluster` includes unlisted places. */
  includeUnlisted: boolean;
  visible: boolean;
  onClose: () => void;
}

/** Lists the places of a cluster that no zoom separates. */
export function ClusterSheet({
  cluster,
  includeUnlisted,
  visible,
  onClose,
}: ClusterSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const params = {
    ...buildPlaceQueryParams(useResolvedSearch()),
    includeUnlisted: includeUnlisted || undefined,
    bbox: cluster.bbox
      .map((degrees, index) => degrees + (index < 2 ? -BBOX_MARGIN_DEGREES : BBOX_MARGIN_DEGREES))
      .join(),
  };
  const query = usePagedQuery(PLACE_ENDPOINTS.searchPlaces, { query: params });

  return (
    <Sheet visible={visible} title={t('samePosition.title')} onClose={onClose}>
      {query.isPending && <PlaceCardSkeleton />}
      <PlaceCardList places={query.data ?? []} />
      {query.error && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.hasNextPage && !query.error && (
        <Button
          variant="secondary"
          label={t('samePosition.showMore')}
          onPress={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </Sheet>
  );
}
