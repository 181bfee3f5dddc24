import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { replyInputSchema } from '@vadrouille/domain/replies/reply';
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
    api.sendRequest(CONTRIBUTION_ENDPOINTS.createReply, {
      params: { id: reviewId },
      body: { id, text },
    }),
  getDeletion: ({ id }) => ({ endpoint: CONTRIBUTION_ENDPOINTS.deleteReply, id }),
  getReplacementKey: ({ id }) => id,
  getEditHref: ({ reviewId }) => ({ pathname: '/review/[id]', params: { id: reviewId } }),
});
