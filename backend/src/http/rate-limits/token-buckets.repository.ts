// A bucket is a row of rate_limits with no hit times. Its `expires_at` is when it is full again.
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export interface TokenBucket {
  keyHash: Buffer;
  refillIntervalMs: number;
}

interface TokenRequest extends TokenBucket {
  now: Date;
  /** A bucket that is full only after this time has no token. */
  latestFullTime: Date;
}

function buildInterval(durationMs: number): RawBuilder<unknown> {
  return sql`${durationMs}::integer * interval '1 millisecond'`;
}

/** Atomically takes a token. Returns false when the bucket is empty. */
export async function takeToken(
  database: Database,
  { keyHash, refillIntervalMs, now, latestFullTime }: TokenRequest,
): Promise<boolean> {
  const refillInterval = buildInterval(refillIntervalMs);
  const { rows } = await sql`
    INSERT INTO rate_limits AS existing (key_hash, hit_times, expires_at)
    VALUES (${keyHash}, '{}', ${now}::timestamptz + ${refillInterval})
    ON CONFLICT (key_hash) DO UPDATE
      SET expires_at = greatest(existing.expires_at + ${refillInterval}, excluded.expires_at)
      WHERE existing.expires_at <= ${latestFullTime}
    RETURNING 1
  `.execute(database);
  return rows.length > 0;
}

export async function returnToken(
  database: Database,
  { keyHash, refillIntervalMs }: TokenBucket,
): Promise<void> {
  await sql`
    UPDATE rate_limits SET expires_at = expires_at - ${buildInterval(refillIntervalMs)}
    WHERE key_hash = ${keyHash}
  `.execute(database);
}

export async function findBucketFullTime(
  database: Database,
  keyHash: Buffer,
): Promise<Date | undefined> {
  const { rows } = await sql<{ expiresAt: Date }>`
    SELECT expires_at FROM rate_limits WHERE key_hash = ${keyHash}
  `.execute(database);
  return rows[0]?.expiresAt;
}
