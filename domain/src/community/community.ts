import { z } from 'zod';

import { authorSchema } from '../contributions/author';
import { photoWithPlaceSchema } from '../photos/photo';
import { placeSummarySchema } from '../places/place';
import { reviewWithPlaceSchema } from '../reviews/review';

export const reviewQueueItemSchema = z.discriminatedUnion('targetType', [
  photoWithPlaceSchema.extend({ targetType: z.literal('photo') }),
  reviewWithPlaceSchema.extend({ targetType: z.literal('review') }),
]);
export type ReviewQueueItem = z.infer<typeof reviewQueueItemSchema>;

export const newPlaceSchema = placeSummarySchema.extend({
  author: authorSchema.nullable().describe('Null once the author has deleted their account.'),
  publishedAt: z.iso.datetime(),
});
export type NewPlace = z.infer<typeof newPlaceSchema>;
