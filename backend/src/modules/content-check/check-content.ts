import { type CheckResult, createCheckResult } from '@vadrouille/domain/contributions/check-reason';

import { StorageUnavailableError } from '../../infrastructure/object-storage/object-storage';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { CheckedContent } from '../../infrastructure/submission-checker';

export type CheckDependencies = Pick<ServerDependencies, 'submissionChecker' | 'logger'>;

/**
 * Never fails open: when `content` or the checker rejects, the verdict is `review`.
 * A `StorageUnavailableError` propagates instead, so that the caller retries.
 */
export async function checkContent(
  { submissionChecker, logger }: CheckDependencies,
  content: CheckedContent | Promise<CheckedContent>,
): Promise<CheckResult> {
  try {
    return await submissionChecker.checkContent(await content);
  } catch (error) {
    if (error instanceof StorageUnavailableError) throw error;
    logger.error({ err: error }, 'Content check failed');
    return createCheckResult(['check_failed']);
  }
}
