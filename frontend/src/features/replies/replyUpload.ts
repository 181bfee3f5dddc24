import type { QueryClient } from '@tanstack/react-query';
import { replyInputSchema, replySchema } from '@vadrouille/domain/replies/reply';
import { z } from 'zod';

import { defineUploadKind } from '@/features/uploads/uploadKind';

/** The key prefixes of the lists whose reviews show a reply count. */
const REVIEW_LIST_KEYS = [['reviews'], ['reviewQueue'], ['explorerContent'], ['me', 'reviews']];

/** Refetches the replies to `reviewId` and their count. Resolves once the replies have loaded. */
export function invalidateReplies(queryClient: QueryClient, reviewId: string): Promise<void> {
  for (const queryKey of REVIEW_LIST_KEYS) void queryClient.invalidateQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey: ['replies', reviewId] });
}

export const replyUpload = defineUploadKind({
  payloadSchema: replyInputSchema.extend({
    id: z.uuid(),
    reviewId: z.uuid(),
    placeName: z.string(),
  }),
  icon: 'reply',
  describePayload: ({ placeName, text }, t) => ({
    label: `${t('uploadLabel', { ns: 'replies' })} · ${placeName}`,
    subject: text,
  }),
  sendPayload: ({ id, reviewId, text }, { api }) =>
    api.post(`/reviews/${reviewId}/replies`, replySchema, { id, text }),
  handleSent: (_reply, { reviewId }, queryClient) => invalidateReplies(queryClient, reviewId),
  getReplacementKey: ({ id }) => id,
  getEditHref: ({ reviewId }) => ({ pathname: '/review/[id]', params: { id: reviewId } }),
});
