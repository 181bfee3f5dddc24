import { newPlaceSchema } from '@vadrouille/domain/community/community';
import { type PublicProfile, winSchema } from '@vadrouille/domain/explorers/public-profile';
import { photoWithPlaceSchema } from '@vadrouille/domain/photos/photo';
import { reviewWithPlaceSchema } from '@vadrouille/domain/reviews/review';
import type { ReactElement } from 'react';
import type { z } from 'zod';

import { QueuePhotoCard } from '@/features/photos/QueuePhotoCard';
import { PlaceCard } from '@/features/places/PlaceCard';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import type { IconName } from '@/theme/icons';

import { WinCard } from './WinCard';

interface Segment<Item> {
  /** The last segment of the list's API path. */
  name: 'reviews' | 'photos' | 'places' | 'wins';
  countName: keyof PublicProfile & `${string}Count`;
  icon: IconName;
  itemSchema: z.ZodType<Item>;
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
    itemSchema: reviewWithPlaceSchema,
    renderItem: (review) => <ReviewCard review={review} place={review.place} />,
  }),
  defineSegment({
    name: 'photos',
    countName: 'photoCount',
    icon: 'photo-library',
    itemSchema: photoWithPlaceSchema,
    renderItem: (photo) => <QueuePhotoCard photo={photo} />,
  }),
  defineSegment({
    name: 'places',
    countName: 'placeCount',
    icon: 'add-location-alt',
    itemSchema: newPlaceSchema,
    renderItem: (place) => <PlaceCard place={place} />,
  }),
  defineSegment({
    name: 'wins',
    countName: 'winCount',
    icon: 'emoji-events',
    itemSchema: winSchema,
    renderItem: (win) => <WinCard win={win} />,
  }),
] as const;
