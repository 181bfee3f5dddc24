import { z } from 'zod';

import { authorSchema } from '../contributions/author';
import { clientIdSchema, placeReferenceSchema } from '../contributions/contribution';
import { multilineTextSchema } from '../contributions/user-text';
import { placeStatusSchema } from '../places/place';

const REPORT_NOTE_MAX_LENGTH = 500;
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

export interface ReportInput<Problem> {
  id?: string;
  problem: Problem;
  note: string;
}

export function createReportInputSchema<Problem extends string>(
  problems: readonly Problem[],
): z.ZodType<ReportInput<Problem>> {
  const problemSchema: z.ZodType<Problem> = z.literal(problems);
  return z
    .object({
      id: clientIdSchema,
      problem: problemSchema,
      note: multilineTextSchema.max(REPORT_NOTE_MAX_LENGTH).default(''),
    })
    .refine(({ problem, note }) => problem !== 'other' || note !== '', {
      path: ['note'],
      error: 'is required when problem is "other"',
      params: { code: 'required' },
    });
}

export const listingReportInputSchema = createReportInputSchema(listingProblemSchema.options);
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
