import { z } from 'zod';

export const checkVerdictSchema = z.enum(['approve', 'reject', 'review']);
export type CheckVerdict = z.infer<typeof checkVerdictSchema>;

export const checkReasonSchema = z.enum([
  'duplicate',
  'spam_link',
  'gibberish',
  'previously_removed',
  'possible_duplicate',
  'profanity',
  'unsafe_photo',
  'blank_photo',
  'reused_photo',
  'check_failed',
]);
export type CheckReason = z.infer<typeof checkReasonSchema>;

/** Every other reason sends the content to the moderators. */
const REJECTION_REASONS: readonly CheckReason[] = ['duplicate', 'spam_link', 'gibberish'];

export interface CheckResult {
  verdict: CheckVerdict;
  /** Distinct, and most severe first. */
  reasons: CheckReason[];
}

export function createCheckResult(foundReasons: readonly CheckReason[]): CheckResult {
  const reasons = checkReasonSchema.options.filter((reason) => foundReasons.includes(reason));
  if (reasons.some((reason) => REJECTION_REASONS.includes(reason))) {
    return { verdict: 'reject', reasons };
  }
  return { verdict: reasons.length > 0 ? 'review' : 'approve', reasons };
}
