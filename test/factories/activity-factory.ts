import { randomUUID } from 'node:crypto';

import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { refreshPlaceStatistics } from '@vadrouille/backend/modules/places/place-statistics.service';
import type { PlacesTable } from '@vadrouille/backend/modules/places/places.tables';
import type { ReviewsTable } from '@vadrouille/backend/modules/reviews/reviews.tables';
import type { HiddenReason } from '@vadrouille/domain/contributions/contribution';
import type { Insertable } from 'kysely';

import { insertPhoto } from './photo-factory';
import { insertPlace } from './place-factory';

interface ActivityOptions {
  place?: Partial<Insertable<PlacesTable>>;
  review?: Partial<Insertable<ReviewsTable>>;
  /** Hides the photo, the review and its reply. */
  hiddenReason?: HiddenReason;
}

/** Inserts a place that `userId` submitted, photographed and reviewed. A pending one is flagged. */
export async function insertActivity(
  dependencies: Pick<ServerDependencies, 'database' | 'objectStorage'>,
  userId: string,
  { hiddenReason, ...overrides }: ActivityOptions = {},
) {
  const { database } = dependencies;
  const place = await insertPlace(database, { source: 'community', ...overrides.place });
  const ids = { placeId: place.id, userId };
  await database
    .insertInto('submissions')
    .values(
      place.status === 'published'
        ? { ...ids, verdict: 'approve', publishedAt: place.createdAt }
        : { ...ids, verdict: 'review', reasons: ['profanity'] },
    )
    .execute();

  const content = { ...ids, hiddenReason, status: hiddenReason ? 'hidden' : 'visible' } as const;
  const photo = await insertPhoto(dependencies, content);
  const review = await database
    .insertInto('reviews')
    .values({ id: randomUUID(), rating: 4, text: 'A quiet spot.', ...content, ...overrides.review })
    .returningAll()
    .executeTakeFirstOrThrow();
  const reply = await database
    .insertInto('replies')
    .values({ id: randomUUID(), reviewId: review.id, text: review.text || 'Thanks.', ...content })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshPlaceStatistics(database, [place.id]);
  return { place, photo, review, reply };
}
