import { replyInputSchema, replySchema } from '@vadrouille/domain/replies/reply';
import { z } from 'zod';

import { defineUploadKind } from '../uploadKind';

export const replyUpload = defineUploadKind({
  payloadSchema: replyInputSchema.extend({
    id: z.uuid(),
    reviewId: z.uuid(),
    placeName: z.string(),
  }),
  writeKind: 'reply',
  icon: 'reply',
  describePayload: ({ placeName, text }, t) => ({
    label: `${t('uploadLabel', { ns: 'replies' })} · ${placeName}`,
    subject: text,
  }),
  sendPayload: ({ id, reviewId, text }, { api }) =>
    api.post(`/reviews/${reviewId}/replies`, replySchema, { id, text }),
  getDeletionPath: ({ id }) => `/replies/${id}`,
  getReplacementKey: ({ id }) => id,
  getEditHref: ({ reviewId }) => ({ pathname: '/review/[id]', params: { id: reviewId } }),
});
