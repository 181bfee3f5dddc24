import { useInfiniteQuery } from '@tanstack/react-query';
import type { Cluster } from '@vadrouille/domain/map/clusters';
import { placePageSchema } from '@vadrouille/domain/places/place-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Sheet } from '@/components/ui/Sheet';
import { buildPlaceQueryParams } from '@/features/filters/placeQueryParams';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { PlaceCard } from '@/features/places/PlaceCard';
import { PlaceCardSkeleton } from '@/features/places/PlaceCardSkeleton';
import { useApi } from '@/services/api/useApi';

/** About 1 cm. The API refuses a box without area. */
const BBOX_MARGIN_DEGREES = 1e-7;

interface ClusterSheetProps {
  cluster: Cluster;
  visible: boolean;
  onClose: () => void;
}

/** Lists the places of a cluster that no zoom separates. */
export function ClusterSheet({ cluster, visible, onClose }: ClusterSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const api = useApi();
  const params = {
    ...buildPlaceQueryParams(useResolvedSearch()),
    bbox: cluster.bbox
      .map((degrees, index) => degrees + (index < 2 ? -BBOX_MARGIN_DEGREES : BBOX_MARGIN_DEGREES))
      .join(),
  };
  const query = useInfiniteQuery({
    queryKey: ['places', 'list', params],
    queryFn: ({ pageParam, signal }) =>
      api.get('/places', placePageSchema, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    staleTime: 0,
  });

  return (
    <Sheet visible={visible} title={t('samePosition.title')} onClose={onClose}>
      {query.isPending && <PlaceCardSkeleton />}
      {query.data?.pages
        .flatMap((page) => page.items)
        .map((place) => (
          <PlaceCard key={place.id} place={place} />
        ))}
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
