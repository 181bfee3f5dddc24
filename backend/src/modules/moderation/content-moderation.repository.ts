import type { Database } from '../../infrastructure/database/database';
import { TARGET_TABLES } from '../votes/votes.repository';

export interface TextTarget {
  targetType: 'review' | 'reply';
  targetId: string;
}

/** Returns the previous text. The caller holds the target's lock. */
export async function replaceText(
  transaction: Database,
  { targetType, targetId }: TextTarget,
  text: string,
): Promise<string> {
  const table = TARGET_TABLES[targetType];
  const original = await transaction
    .selectFrom(table)
    .select('text')
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow();
  await transaction.updateTable(table).set({ text }).where('id', '=', targetId).execute();
  return original.text;
}

export async function movePhoto(database: Database, id: string, placeId: string): Promise<void> {
  await database.updateTable('photos').set({ placeId }).where('id', '=', id).execute();
}
