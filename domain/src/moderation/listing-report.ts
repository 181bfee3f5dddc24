import { z } from 'zod';

import { authorSchema } from '../contributions/author';
import { clientIdSchema, placeReferenceSchema } from '../contributions/contribution';
import { multilineTextSchema } from '../contributions/user-text';
import { placeStatusSchema } from '../places/place';

export const REPORT_NOTE_MAX_LENGTH = 500;
export const REPORTS_PER_HOUR = 20;

export const listingProblemSchema = z.enum([
  'wrong_position',
  'wrong_information',
  'closed',
  'private_or_protected',
  'duplicate',
  'inappropriate',
  'other',
]);
export type ListingProblem = z.infer<typeof listingProblemSchema>;

export const listingReportInputSchema = z
  .object({
    id: clientIdSchema,
    problem: listingProblemSchema,
    note: multilineTextSchema.max(REPORT_NOTE_MAX_LENGTH).default(''),
  })
  .refine(({ problem, note }) => problem !== 'other' || note !== '', {
    path: ['note'],
    error: 'is required when problem is "other"',
    params: { code: 'required' },
  });
export type ListingReportInput = z.infer<typeof listingReportInputSchema>;

export const listingReportSchema = z.object({
  id: z.uuid(),
  place: placeReferenceSchema.extend({ status: placeStatusSchema }),
  author: authorSchema.nullable(),
  problem: listingProblemSchema,
  note: z.string(),
  status: z.enum(['open', 'approved', 'rejected']),
  createdAt: z.iso.datetime(),
});
export type ListingReport = z.infer<typeof listingReportSchema>;
