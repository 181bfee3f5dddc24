import { z } from 'zod';

import { authorSchema } from '../contributions/author';
import { createReportInputSchema, listingReportSchema } from './listing-report';

export const userProblemSchema = z.enum([
  'harassment',
  'spam',
  'inappropriate',
  'impersonation',
  'other',
]);
export type UserProblem = z.infer<typeof userProblemSchema>;

export const userReportInputSchema = createReportInputSchema(userProblemSchema.options);
export type UserReportInput = z.infer<typeof userReportInputSchema>;

export const userReportSchema = listingReportSchema.omit({ place: true }).extend({
  problem: userProblemSchema,
  reportedUser: authorSchema,
  isReportedUserSuspended: z.boolean(),
});
export type UserReport = z.infer<typeof userReportSchema>;

/** The response to the reporter. Only moderators learn of a suspension. */
export const userReportReceiptSchema = userReportSchema.pick({ id: true, createdAt: true });
