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

/** Triggers on `places` maintain `published_place_counts`. */
export async function countPublishedPlaces(database: Database): Promise<number> {
  const { rows } = await sql<{ placeCount: number | null }>`
    SELECT sum(place_count) AS place_count FROM published_place_counts`.execute(database);
  return rows[0]?.placeCount ?? 0;
}
