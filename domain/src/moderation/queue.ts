import { z } from 'zod';

import { authorSchema } from '../contributions/author';

/** The number of items that await a decision in each queue. */
export const queueCountsSchema = z.object({
  submissionCount: z.int(),
  dangerCount: z.int(),
  photoCount: z.int(),
  reviewCount: z.int(),
  replyCount: z.int(),
  reportCount: z.int(),
  userReportCount: z.int(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

export const suspendedUserSchema = authorSchema.extend({ suspensionReason: z.string() });
export type SuspendedUser = z.infer<typeof suspendedUserSchema>;
