import { z } from 'zod';

/** Flags from this many users hide a photo, review or reply until a moderator decides. */
export const HIDING_FLAG_COUNT = 3;

export const voteKindSchema = z.enum(['helpful', 'flag']);
export type VoteKind = z.infer<typeof voteKindSchema>;

export const voteTargetSchema = z.object({
  targetType: z.enum(['photo', 'review', 'reply']),
  targetId: z.guid().toLowerCase(),
});
export type VoteTarget = z.infer<typeof voteTargetSchema>;
export type VoteTargetType = VoteTarget['targetType'];

export const voteInputSchema = voteTargetSchema.extend({ kind: voteKindSchema });
export type VoteInput = z.infer<typeof voteInputSchema>;

export const voteSummarySchema = z.object({
  helpful: z.int(),
  flags: z.int().describe('Without the flags that a moderator dismissed.'),
  viewerVote: voteKindSchema.nullable().describe("The signed-in user's own vote."),
});
export type VoteSummary = z.infer<typeof voteSummarySchema>;

export const voteResultSchema = voteSummarySchema.extend({ isHidden: z.boolean() });
export type VoteResult = z.infer<typeof voteResultSchema>;
