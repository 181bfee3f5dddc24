import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export async function listAttributions(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('importedFiles')
    .select(sql<string>`unnest(string_to_array(attribution, chr(10)))`.as('line'))
    .distinct()
    .orderBy('line')
    .execute();
  return rows.map((row) => row.line);
}

export async function countPublishedPlaces(database: Database): Promise<number> {
  const { placeCount } = await database
    .selectFrom('places')
    .select(database.fn.countAll<number>().as('placeCount'))
    .where('status', '=', 'published')
    .executeTakeFirstOrThrow();
  return placeCount;
}
