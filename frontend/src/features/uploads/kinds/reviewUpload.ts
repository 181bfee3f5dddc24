import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { placeReferenceSchema } from '@vadrouille/domain/contributions/contribution';
import { type Review, reviewInputSchema, reviewSchema } from '@vadrouille/domain/reviews/review';
import { z } from 'zod';

import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';

import { defineUploadKind, type SendContext } from '../uploadKind';

export type ReviewValues = Pick<Review, 'rating' | 'text' | 'visitMonth'>;

const payloadSchema = reviewInputSchema.extend({
  id: z.uuid(),
  place: placeReferenceSchema,
  /** The server's version from which an edit started. Absent from a new review. */
  previousValues: reviewSchema.pick({ rating: true, text: true, visitMonth: true }).optional(),
});
type Payload = z.infer<typeof payloadSchema>;

export function hasSameValues(first: ReviewValues, second: ReviewValues): boolean {
  return (
    first.rating === second.rating &&
    first.text === second.text &&
    first.visitMonth === second.visitMonth
  );
}

export async function fetchOwnReview(
  api: ApiClient,
  placeId: string,
  signal?: AbortSignal,
): Promise<Review | null> {
  const page = await api.sendRequest(CONTRIBUTION_ENDPOINTS.listOwnReviews, {
    query: { placeId },
    signal,
  });
  return page.items[0] ?? null;
}

/**
 * POST returns the stored review when `id` exists, which differs from a new review that was changed
 * after an attempt whose response was lost. An edit never creates, so it cannot undo a deletion.
 */
async function sendReview(
  { id, place, previousValues, ...values }: Payload,
  { api }: SendContext,
): Promise<Review> {
  if (!previousValues) {
    const review = await api.sendRequest(CONTRIBUTION_ENDPOINTS.createReview, {
      params: { id: place.id },
      body: { id, ...values },
    });
    if (hasSameValues(review, values)) return review;
  }
  return api
    .sendRequest(CONTRIBUTION_ENDPOINTS.editReview, { params: { id }, body: values })
    .catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
      throw new ApiError(`review (${id}) was deleted`, { status: 409, code: 'already_deleted' });
    });
}

/** Leaves a version that differs from the edit, such as one written on another device. */
async function revertEdit(edit: Payload, { api }: SendContext): Promise<void> {
  const review = await fetchOwnReview(api, edit.place.id);
  if (review?.id !== edit.id || !hasSameValues(review, edit)) return;
  await api.sendRequest(CONTRIBUTION_ENDPOINTS.editReview, {
    params: { id: edit.id },
    body: { ...edit.previousValues },
  });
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
  sendPayload: sendReview,
  getDeletion: ({ id, previousValues }) =>
    previousValues ? undefined : { endpoint: CONTRIBUTION_ENDPOINTS.deleteReview, id },
  revertPayload: revertEdit,
  getReplacementKey: ({ place }) => place.id,
  getEditHref: ({ place }) => ({
    pathname: '/place/[id]',
    params: { id: place.id, sheet: 'review' },
  }),
});
