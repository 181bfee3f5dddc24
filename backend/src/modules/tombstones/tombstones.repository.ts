import type { Database } from '../../infrastructure/database/database';

export async function insertTombstone(database: Database, id: string): Promise<void> {
  await database
    .insertInto('tombstones')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasTombstone(database: Database, id: string): Promise<boolean> {
  const selection = database.selectFrom('tombstones').select('id').where('id', '=', id);
  return (await selection.executeTakeFirst()) !== undefined;
}
