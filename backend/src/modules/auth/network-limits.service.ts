import {
  CODE_REQUESTS_PER_IP,
  FAILED_ATTEMPTS_PER_IP,
  SIGN_IN_LIMIT_WINDOW_S,
  UNUSED_CODES_PER_IP,
} from '@vadrouille/domain/accounts/limits';
import type { Session } from '@vadrouille/domain/accounts/sign-in';

import type { RequestOrigin } from '../../http/client-network';
import { InvalidInputError } from '../../http/http-error';
import { consumeNetworkLimit, refundNetworkLimit } from '../../http/rate-limits/network-limit';
import type { RateLimitCounter } from '../../http/rate-limits/rate-limit';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'authSecret'>;

export function createCounter(key: string, maxCount: number): RateLimitCounter {
  return { key, maxCount, windowS: SIGN_IN_LIMIT_WINDOW_S };
}

const UNUSED_CODE_COUNTER = createCounter('unused code', UNUSED_CODES_PER_IP);
const CODE_REQUEST_COUNTER = createCounter('code request', CODE_REQUESTS_PER_IP);
const FAILED_ATTEMPT_COUNTER = createCounter('failed attempt', FAILED_ATTEMPTS_PER_IP);

/** Counts a request that mails a code, or that probes the mail server with an unknown recipient. */
export async function limitCodeRequest(
  dependencies: Dependencies,
  origin: RequestOrigin,
  requestCode: () => Promise<void>,
): Promise<void> {
  const consumedCounters: RateLimitCounter[] = [];
  try {
    for (const counter of [UNUSED_CODE_COUNTER, CODE_REQUEST_COUNTER]) {
      await consumeNetworkLimit(dependencies, origin, counter);
      consumedCounters.push(counter);
    }
    await requestCode();
  } catch (error) {
    if (error instanceof InvalidInputError) throw error;
    for (const counter of consumedCounters) await refundNetworkLimit(dependencies, origin, counter);
    throw error;
  }
}

/**
 * A completed sign-in is neither a guess nor unsolicited mail, so it returns both tokens. The users
 * of a shared address then consume its limits only with the sign-ins that they abandon.
 */
export async function limitVerification(
  dependencies: Dependencies,
  origin: RequestOrigin,
  verifyCode: () => Promise<Session>,
): Promise<Session> {
  await consumeNetworkLimit(dependencies, origin, FAILED_ATTEMPT_COUNTER);
  const session = await verifyCode();
  for (const counter of [FAILED_ATTEMPT_COUNTER, UNUSED_CODE_COUNTER]) {
    await refundNetworkLimit(dependencies, origin, counter);
  }
  return session;
}
