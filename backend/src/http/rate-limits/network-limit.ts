import { computeHmac } from '../../infrastructure/hmac';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { RequestOrigin } from '../client-network';
import { RateLimitError } from '../http-error';
import type { RateLimitCounter } from './rate-limit';
import {
  findBucketFullTime,
  returnToken,
  takeToken,
  type TokenBucket,
} from './token-buckets.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'authSecret'>;

/**
 * All the visitors of an inferred proxy share this many times the limit of one network. That bounds
 * forged addresses, should the peer pass on its clients' own X-Forwarded-For.
 */
export const INFERRED_PROXY_LIMIT_FACTOR = 10;

function listBuckets(
  authSecret: string,
  { network, inferredProxyNetwork }: RequestOrigin,
  { key, maxCount, windowS }: RateLimitCounter,
): TokenBucket[] {
  const createBucket = (subject: string, tokenCount: number): TokenBucket => ({
    keyHash: computeHmac(authSecret, 'token bucket', key, subject),
    refillIntervalMs: Math.floor((windowS * 1000) / tokenCount),
  });
  const networkBucket = createBucket(network, maxCount);
  if (!inferredProxyNetwork) return [networkBucket];
  const proxyTokenCount = maxCount * INFERRED_PROXY_LIMIT_FACTOR;
  return [networkBucket, createBucket(`proxy ${inferredProxyNetwork}`, proxyTokenCount)];
}

/**
 * Counts one hit of `origin`, or throws a `RateLimitError`. Many users can share a network, so this
 * is a token bucket: it allows `maxCount` hits at once, then one every `windowS / maxCount` seconds.
 */
export async function consumeNetworkLimit(
  { database, clock, authSecret }: Dependencies,
  origin: RequestOrigin,
  counter: RateLimitCounter,
): Promise<void> {
  const now = clock.getNow();
  const buckets = listBuckets(authSecret, origin, counter);
  for (const [index, bucket] of buckets.entries()) {
    const latestFullTime = new Date(
      now.getTime() + counter.windowS * 1000 - bucket.refillIntervalMs,
    );
    if (await takeToken(database, { ...bucket, now, latestFullTime })) continue;

    for (const takenBucket of buckets.slice(0, index)) await returnToken(database, takenBucket);
    const fullTime = (await findBucketFullTime(database, bucket.keyHash)) ?? latestFullTime;
    const retryAfterS = Math.ceil((fullTime.getTime() - latestFullTime.getTime()) / 1000);
    throw new RateLimitError(Math.max(1, retryAfterS));
  }
}

/** Reverts one `consumeNetworkLimit`. */
export async function refundNetworkLimit(
  { database, authSecret }: Dependencies,
  origin: RequestOrigin,
  counter: RateLimitCounter,
): Promise<void> {
  for (const bucket of listBuckets(authSecret, origin, counter))
    await returnToken(database, bucket);
}
