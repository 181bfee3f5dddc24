import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

interface Hit {
  keyHash: Buffer;
  time: Date;
  windowStart: Date;
  expiresAt: Date;
  maxCount: number;
}

/** Atomically records a hit. Returns false, recording nothing, when the window has `maxCount`. */
export async function insertHit(
  database: Database,
  { keyHash, time, windowStart, expiresAt, maxCount }: Hit,
): Promise<boolean> {
  const recentHitTimes = sql`
    ARRAY(SELECT hit_time FROM unnest(existing.hit_times) AS hit_time WHERE hit_time > ${windowStart})
  `;
  const { rows } = await sql`
    INSERT INTO rate_limits AS existing (key_hash, hit_times, expires_at)
    VALUES (${keyHash}, ARRAY[${time}::timestamptz], ${expiresAt})
    ON CONFLICT (key_hash) DO UPDATE
      SET hit_times = ${recentHitTimes} || excluded.hit_times, expires_at = excluded.expires_at
      WHERE cardinality(${recentHitTimes}) < ${maxCount}
    RETURNING 1
  `.execute(database);
  return rows.length > 0;
}

export async function findOldestHitTime(
  database: Database,
  keyHash: Buffer,
): Promise<Date | undefined> {
  const { rows } = await sql<{ hitTime: Date | null }>`
    SELECT hit_times[1] AS hit_time FROM rate_limits WHERE key_hash = ${keyHash}
  `.execute(database);
  return rows[0]?.hitTime ?? undefined;
}

export async function deleteNewestHit(database: Database, keyHash: Buffer): Promise<void> {
  await sql`
    UPDATE rate_limits SET hit_times = hit_times[:cardinality(hit_times) - 1]
    WHERE key_hash = ${keyHash}
  `.execute(database);
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await sql`DELETE FROM rate_limits WHERE expires_at <= ${now}`.execute(database);
}
