import type { Database } from '../../infrastructure/database/database';

export async function isPlacePublished(database: Database, placeId: string): Promise<boolean> {
  const row = await database
    .selectFrom('places')
    .select('id')
    .where('id', '=', placeId)
    .where('status', '=', 'published')
    .executeTakeFirst();
  return row !== undefined;
}
