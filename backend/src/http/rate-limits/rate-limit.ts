import { computeHmac } from '../../infrastructure/hmac';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { RateLimitError } from '../http-error';
import { deleteNewestHit, findOldestHitTime, insertHit } from './rate-limits.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'authSecret'>;

/** Allows `maxCount` hits in any period of `windowS` seconds. */
export interface RateLimit {
  maxCount: number;
  windowS: number;
}

/** A limit applied to one action of one subject. `key` names both, and is stored only as an HMAC. */
export interface RateLimitCounter extends RateLimit {
  key: string;
}

/** Counts one hit, or throws a `RateLimitError`. In a transaction, it locks the counter. */
export async function consumeRateLimit(
  { database, clock, authSecret }: Dependencies,
  { key, maxCount, windowS }: RateLimitCounter,
): Promise<void> {
  const keyHash = computeHmac(authSecret, 'rate limit', key);
  const time = clock.getNow();
  const windowStart = new Date(time.getTime() - windowS * 1000);
  const expiresAt = new Date(time.getTime() + windowS * 1000);
  if (await insertHit(database, { keyHash, time, windowStart, expiresAt, maxCount })) return;

  const oldestHitTime = (await findOldestHitTime(database, keyHash)) ?? windowStart;
  const retryAfterS = Math.ceil((oldestHitTime.getTime() - windowStart.getTime()) / 1000);
  throw new RateLimitError(Math.max(1, retryAfterS));
}

/** Reverts one `consumeRateLimit`. */
export function refundRateLimit(
  { database, authSecret }: Dependencies,
  { key }: RateLimitCounter,
): Promise<void> {
  return deleteNewestHit(database, computeHmac(authSecret, 'rate limit', key));
}
