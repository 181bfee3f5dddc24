import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export interface TombstoneKey {
  userId: string;
  /** The client-made id of the contribution. */
  id: string;
}

function hashKey({ userId, id }: TombstoneKey): RawBuilder<string> {
  return sql`md5(${userId}::uuid::text || ${id}::uuid::text)::uuid`;
}

/** Holds the lock of `key` until `transaction` ends, whether or not its tombstone exists. */
export async function lockTombstone(transaction: Database, key: TombstoneKey): Promise<void> {
  const lockId = sql`hashtextextended(${hashKey(key)}::text, 0)`;
  await sql`SELECT pg_advisory_xact_lock(${lockId})`.execute(transaction);
}

export async function insertTombstone(database: Database, key: TombstoneKey): Promise<void> {
  await database
    .insertInto('tombstones')
    .values({ id: hashKey(key) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasTombstone(database: Database, key: TombstoneKey): Promise<boolean> {
  const selection = database.selectFrom('tombstones').select('id').where('id', '=', hashKey(key));
  return (await selection.executeTakeFirst()) !== undefined;
}
