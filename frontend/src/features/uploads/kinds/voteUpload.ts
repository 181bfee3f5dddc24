import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { type VoteResult, voteKindSchema, voteTargetSchema } from '@vadrouille/domain/votes/vote';
import { z } from 'zod';

import { ApiError } from '@/services/api/ApiError';
import { invalidateAfterWrite } from '@/services/api/invalidation';

import { applyVote, updateCachedContent } from '../contributionCache';
import { defineUploadKind, type SendContext } from '../uploadKind';

const payloadSchema = voteTargetSchema.extend({
  /** Null withdraws the vote. */
  kind: voteKindSchema.nullable(),
  authorName: z.string().nullable(),
});

/** The state of the target after the vote. A withdrawal's response has no counts. */
type TargetState = Partial<VoteResult>;

async function sendVote(
  { targetType, targetId, kind }: z.infer<typeof payloadSchema>,
  { api }: SendContext,
): Promise<TargetState> {
  if (kind === null) {
    await api.sendRequest(CONTRIBUTION_ENDPOINTS.withdrawVote, {
      params: { targetType, targetId },
    });
    return {};
  }
  try {
    return await api.sendRequest(CONTRIBUTION_ENDPOINTS.castVote, {
      body: { targetType, targetId, kind },
    });
  } catch (error) {
    // The target was hidden or deleted, which leaves the user nothing to correct.
    if (error instanceof ApiError && error.code === 'not_found') return { isHidden: true };
    throw error;
  }
}

export const voteUpload = defineUploadKind({
  payloadSchema,
  writeKind: 'vote',
  icon: 'thumb-up',
  describePayload: ({ targetType, kind, authorName }, t) => ({
    label: t(`upload.${kind ?? 'withdrawal'}`, { ns: 'votes' }),
    subject: t(`byline.${targetType}`, {
      ns: 'votes',
      name: authorName ?? t('unnamedAuthor', { ns: 'community' }),
    }),
  }),
  sendPayload: sendVote,
  handleSent: ({ isHidden, ...summary }, { targetId, kind }, queryClient) => {
    updateCachedContent(queryClient, targetId, (content) =>
      isHidden ? null : { ...applyVote(content, kind), ...summary },
    );
    if (isHidden) void invalidateAfterWrite(queryClient, 'hiding');
  },
  getReplacementKey: ({ targetType, targetId }) => `${targetType}/${targetId}`,
});
