import { placeReferenceSchema } from '@vadrouille/domain/contributions/contribution';
import { type Review, reviewInputSchema, reviewSchema } from '@vadrouille/domain/reviews/review';
import { z } from 'zod';

import { defineUploadKind, type SendContext } from '@/features/uploads/uploadKind';

export type ReviewValues = Pick<Review, 'rating' | 'text' | 'visitMonth'>;

const payloadSchema = reviewInputSchema.extend({ id: z.uuid(), place: placeReferenceSchema });

export function hasSameValues(first: ReviewValues, second: ReviewValues): boolean {
  return (
    first.rating === second.rating &&
    first.text === second.text &&
    first.visitMonth === second.visitMonth
  );
}

/**
 * POST returns the stored review when `id` exists. That covers an edit, and a queued review that was
 * changed after an attempt whose response was lost.
 */
async function upsertReview(
  { id, place, ...values }: z.infer<typeof payloadSchema>,
  { api }: SendContext,
): Promise<Review> {
  const review = await api.post(`/places/${place.id}/reviews`, reviewSchema, { id, ...values });
  return hasSameValues(review, values) ? review : api.patch(`/reviews/${id}`, reviewSchema, values);
}

/** A new or edited review. */
export const reviewUpload = defineUploadKind({
  payloadSchema,
  writeKind: 'review',
  icon: 'rate-review',
  describePayload: ({ place }, t) => ({
    label: t('action', { ns: 'reviews' }),
    subject: place.name,
  }),
  sendPayload: upsertReview,
  getReplacementKey: ({ place }) => place.id,
  getEditHref: ({ place }) => ({
    pathname: '/place/[id]',
    params: { id: place.id, sheet: 'review' },
  }),
});
