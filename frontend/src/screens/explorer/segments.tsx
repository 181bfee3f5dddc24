import type { idParamsSchema } from '@vadrouille/domain/api/endpoint';
import { EXPLORER_ENDPOINTS } from '@vadrouille/domain/api/explorers';
import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import type { ReactElement } from 'react';

import { QueuePhotoCard } from '@/features/photos/QueuePhotoCard';
import { PlaceCard } from '@/features/places/PlaceCard';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import type { PagedEndpoint } from '@/services/api/usePagedQuery';
import type { IconName } from '@/theme/icons';

import { WinCard } from './WinCard';

interface Segment<Item> {
  name: 'reviews' | 'photos' | 'places' | 'wins';
  countName: keyof PublicProfile & `${string}Count`;
  icon: IconName;
  endpoint: PagedEndpoint<Item> & { params: typeof idParamsSchema };
  renderItem(item: Item): ReactElement;
}

function defineSegment<Item extends { id: string }>(
  segment: Segment<Item>,
): Segment<{ id: string }> {
  return segment;
}

export const SEGMENTS = [
  defineSegment({
    name: 'reviews',
    countName: 'reviewCount',
    icon: 'rate-review',
    endpoint: EXPLORER_ENDPOINTS.listExplorerReviews,
    renderItem: (review) => <ReviewCard review={review} place={review.place} />,
  }),
  defineSegment({
    name: 'photos',
    countName: 'photoCount',
    icon: 'photo-library',
    endpoint: EXPLORER_ENDPOINTS.listExplorerPhotos,
    renderItem: (photo) => <QueuePhotoCard photo={photo} />,
  }),
  defineSegment({
    name: 'places',
    countName: 'placeCount',
    icon: 'add-location-alt',
    endpoint: EXPLORER_ENDPOINTS.listExplorerPlaces,
    renderItem: (place) => <PlaceCard place={place} />,
  }),
  defineSegment({
    name: 'wins',
    countName: 'winCount',
    icon: 'emoji-events',
    endpoint: EXPLORER_ENDPOINTS.listExplorerWins,
    renderItem: (win) => <WinCard win={win} />,
  }),
] as const;
