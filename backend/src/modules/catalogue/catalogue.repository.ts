import type { NotNull } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export async function listAttributions(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('importedFiles')
    .select('attribution')
    .distinct()
    .where('attribution', 'is not', null)
    .orderBy('attribution')
    .$narrowType<{ attribution: NotNull }>()
    .execute();
  return rows.map((row) => row.attribution);
}

export async function countPublishedPlaces(database: Database): Promise<number> {
  const { placeCount } = await database
    .selectFrom('places')
    .select(database.fn.countAll<number>().as('placeCount'))
    .where('status', '=', 'published')
    .executeTakeFirstOrThrow();
  return placeCount;
}
